import { CURRENCIES, type Currency } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MenuField } from '@/components/ui/MenuField';
import { SPACE } from '@/theme/metrics';

import { PriceColumn } from './PriceColumn';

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
      <PriceColumn>{children}</PriceColumn>
      <View style={{ width: CURRENCY_FIELD_WIDTH * Math.max(1, fontScale) }}>
        <MenuField label={t('market.currency')} value={value} items={items} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x2, rowGap: SPACE.x4 },
});
