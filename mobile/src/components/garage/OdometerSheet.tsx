import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useGarageMutation } from '@/hooks/queries/useGarage';
import { useServices } from '@/hooks/useAppRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createOdometerChange, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { odometerFormSchema } from '@/lib/garage/garageFormSchemas';
import { SPACE } from '@/theme/metrics';

import { NumberField } from './NumberField';

interface OdometerSheetProps {
  motorcycle: GarageMotorcycle;
  onClose: () => void;
}

export function OdometerSheet({ motorcycle, onClose }: OdometerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const mutation = useGarageMutation(motorcycle.id);
  const { control, handleSubmit } = useSchemaForm(odometerFormSchema, {
    odometerKm: String(Math.floor(motorcycle.odometerKm)),
  });
  const submitForm = handleSubmit(({ odometerKm }) =>
    mutation.mutate([createOdometerChange(odometerKm, clock.now())], { onSuccess: onClose }),
  );
  return (
    <Sheet title={t('garage.correctOdometer')} onClose={onClose}>
      <View style={styles.form}>
        <NumberField
          control={control}
          name="odometerKm"
          label={t('garage.form.odometer')}
          hint={t('garage.form.odometerHint')}
          errorText={t('garage.form.odometerError')}
        />
        <SubmitButton label={t('common.save')} mutation={mutation} onPress={submitForm} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.x4, paddingTop: SPACE.x2 },
});
