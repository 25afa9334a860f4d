import { CURRENCIES, type Currency } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuField } from '@/components/ui/MenuField';

interface CurrencyFieldProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation();
  const items = CURRENCIES.map((currency) => ({
    label: currency,
    description: t(`market.currencies.${currency}`),
    isSelected: currency === value,
    onPress: () => onChange(currency),
  }));
  return <MenuField label={t('market.currency')} value={value} items={items} />;
}
