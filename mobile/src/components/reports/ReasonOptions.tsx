import { REPORT_REASONS, type ReportReason } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';

interface ReasonOptionsProps {
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

export function ReasonOptions({ value, onChange }: ReasonOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reports.reason')}>
      {REPORT_REASONS.map((reason) => (
        <ListRow
          key={reason}
          label={t(`reports.reasons.${reason}`)}
          isSelected={reason === value}
          trailingIcon={reason === value ? 'check-circle' : 'circle'}
          onPress={() => onChange(reason)}
        />
      ))}
    </View>
  );
}
