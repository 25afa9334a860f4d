import { REPORT_REASONS, type ReportReason } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';

interface ReasonOptionsProps {
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

/** Denser than `ListRow`, so that the sheet's button is in view on a small phone. */
export function ReasonOptions({ value, onChange }: ReasonOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reports.reason')} style={styles.options}>
      {REPORT_REASONS.map((reason) => {
        const label = t(`reports.reasons.${reason}`);
        const isSelected = reason === value;
        return (
          <Touchable
            key={reason}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            style={styles.option}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              size={20}
              color={isSelected ? 'accent' : 'textSubtle'}
            />
            <Typography variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: SPACE.x2 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: TARGET_SIZE.finger,
  },
  label: { flex: 1 },
});
