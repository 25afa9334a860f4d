import { REPORT_REASONS, type ReportReason } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Typography } from '@/components/ui/Typography';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';

interface ReasonOptionsProps {
  /** Moves to the top of the list. */
  firstReason?: ReportReason;
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

/** Denser than `ListRow`, so that every reason is in view on a small phone. */
export function ReasonOptions({
  firstReason = REPORT_REASONS[0],
  value,
  onChange,
}: ReasonOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RadioGroup
      label={t('reports.reason')}
      options={[...new Set([firstReason, ...REPORT_REASONS])]}
      getOptionLabel={(reason) => t(`reports.reasons.${reason}`)}
      value={value}
      onChange={onChange}
      style={styles.options}
      optionStyle={styles.option}
      renderOption={(optionLabel, isSelected) => (
        <>
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            size={20}
            color={isSelected ? 'accent' : 'textSubtle'}
          />
          <Typography variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
            {optionLabel}
          </Typography>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  options: { marginTop: SPACE.x2 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: TARGET_SIZE.finger,
    paddingVertical: SPACE.x2,
  },
  label: { flex: 1 },
});
