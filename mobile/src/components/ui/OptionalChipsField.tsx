import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField } from './FilterChips';
import type { ChoiceProps } from './RadioGroup';

interface OptionalChoiceProps<Option> extends Omit<ChoiceProps<Option>, 'value' | 'onChange'> {
  value: Option | undefined;
  onChange: (option: Option | undefined) => void;
}

/** Its first chip, All, stands for `undefined`. */
export function OptionalChipsField<Option extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: OptionalChoiceProps<Option>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipsField
      label={label}
      options={[null, ...options]}
      getOptionLabel={(option) => (option ? getOptionLabel(option) : t('filters.all'))}
      value={value ?? null}
      onChange={(option) => onChange(option ?? undefined)}
    />
  );
}
