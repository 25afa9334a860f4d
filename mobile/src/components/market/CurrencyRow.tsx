import { CURRENCIES, type Currency } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MenuField } from '@/components/ui/MenuField';
import { SPACE } from '@/theme/metrics';

const CURRENCY_FIELD_WIDTH = 104;

interface CurrencyRowProps {
  value: Currency;
  onChange: (currency: Currency) => void;
  /** The field for the amount. */
  children: ReactNode;
}

export function CurrencyRow({ value, onChange, children }: CurrencyRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const items = CURRENCIES.map((currency) => ({
    label: currency,
    description: t(`market.currencies.${currency}`),
    isSelected: currency === value,
    onPress: () => onChange(currency),
  }));
  return (
    <View style={styles.row}>
      <View style={styles.amount}>{children}</View>
      <View style={{ width: CURRENCY_FIELD_WIDTH * Math.max(1, fontScale) }}>
        <MenuField label={t('market.currency')} value={value} items={items} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.x2 },
  amount: { flex: 1 },
});
