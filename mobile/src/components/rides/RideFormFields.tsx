import { DIFFICULTIES, TERRAINS, VISIBILITIES, type RideFields } from '@kelok/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormTextField } from '@/components/ui/FormTextField';

export function RideFormFields({ control }: { control: Control<RideFields> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('rides.form.title')}
        returnKeyType="done"
        selectTextOnFocus
      />
      <FormChoiceField
        control={control}
        name="difficulty"
        label={t('rides.form.difficulty')}
        options={DIFFICULTIES}
        getOptionLabel={(option) => t(`rides.difficulty.${option}`)}
      />
      <FormChoiceField
        control={control}
        name="terrain"
        label={t('rides.form.terrain')}
        options={TERRAINS}
        getOptionLabel={(option) => t(`rides.terrain.${option}`)}
      />
      <FormChoiceField
        control={control}
        name="visibility"
        label={t('rides.form.visibility')}
        options={VISIBILITIES}
        getOptionLabel={(option) => t(`rides.visibility.${option}`)}
        getOptionHint={(option) => t(`rides.visibilityHint.${option}`)}
      />
    </>
  );
}
