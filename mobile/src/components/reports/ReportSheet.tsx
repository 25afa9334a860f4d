import { REPORT_REASONS, type ReportReason, type ReportTarget } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useReportMutation } from '@/hooks/queries/useReports';
import { useErrorToast } from '@/hooks/useErrorText';
import { showToast } from '@/store/toastStore';
import { SPACE } from '@/theme/metrics';

interface ReportSheetProps extends ReportTarget {
  onClose: () => void;
}

/** Asks for a reason and files the report. Open for as long as it is mounted. */
export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const report = useReportMutation({ targetType, targetId });
  const [reason, setReason] = useState<ReportReason | null>(null);

  function closeWithThanks(): void {
    showToast(t('reports.sent'));
    onClose();
  }

  return (
    <Sheet title={t(`reports.titles.${targetType}`)} onClose={onClose}>
      <Typography variant="caption" color="textSubtle">
        {t('reports.explanation')}
      </Typography>
      <View role="radiogroup" aria-label={t('reports.reason')}>
        {REPORT_REASONS.map((option) => (
          <ListRow
            key={option}
            label={t(`reports.reasons.${option}`)}
            isSelected={option === reason}
            trailingIcon={option === reason ? 'check-circle' : 'circle'}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <ActionButton
        label={t('reports.send')}
        isDisabled={!reason}
        isBusy={report.isPending}
        onPress={() => reason && report.mutateAsync(reason).then(closeWithThanks, showError)}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACE.x4 },
});
