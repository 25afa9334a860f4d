import { CURRENCIES, type Currency } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { PickerField } from '@/components/ui/PickerField';

interface CurrencyFieldProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('market.currency')}
        value={value}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('market.currency')}
          onClose={() => setIsOpen(false)}
          items={CURRENCIES.map((currency) => ({
            label: currency,
            description: t(`market.currencies.${currency}`),
            isSelected: currency === value,
            onPress: () => onChange(currency),
          }))}
        />
      )}
    </>
  );
}
