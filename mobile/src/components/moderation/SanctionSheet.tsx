import {
  SUSPENSION_DAYS,
  type ReportCase,
  type ReportReason,
  type SanctionType,
} from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReasonOptions } from '@/components/reports/ReasonOptions';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { SPACE } from '@/theme/metrics';

interface SanctionSheetProps {
  type: SanctionType;
  reportCase: ReportCase;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: (reason: ReportReason) => void;
  onClose: () => void;
}

/** Confirms a sanction with the reason that its rider is given, by default the most reported one. */
export function SanctionSheet(props: SanctionSheetProps): ReactNode {
  const { type, reportCase, mutation, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const defaultReason = reportCase.reasons[0]?.reason ?? 'other';
  const [reason, setReason] = useState(defaultReason);
  const title = t(`moderation.confirm.${type}`, { username: reportCase.author.username });
  const footer = (
    <View style={styles.footer}>
      <SubmitButton label={title} mutation={mutation} onPress={() => onConfirm(reason)} />
    </View>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Typography variant="caption" color="textSubtle">
        {t(`moderation.effects.${type}`, { days: SUSPENSION_DAYS })}
      </Typography>
      <ReasonOptions firstReason={defaultReason} value={reason} onChange={setReason} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: SPACE.x2 },
});
