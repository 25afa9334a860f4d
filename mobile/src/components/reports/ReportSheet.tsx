import { type ReportReason, type ReportTarget } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useReportMutation } from '@/hooks/queries/useReports';
import { useErrorToast } from '@/hooks/useErrorText';
import { showToast } from '@/store/toastStore';

import { ReasonOptions } from './ReasonOptions';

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

  const sendButton = (
    <ActionButton
      label={t('reports.send')}
      isDisabled={!reason}
      isBusy={report.isPending}
      onPress={() => reason && report.mutateAsync(reason).then(closeWithThanks, showError)}
      style={styles.button}
    />
  );
  return (
    <Sheet title={t(`reports.titles.${targetType}`)} footer={sendButton} onClose={onClose}>
      <Typography variant="caption" color="textSubtle">
        {t('reports.explanation')}
      </Typography>
      <ReasonOptions value={reason} onChange={setReason} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
