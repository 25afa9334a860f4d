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
  const [reason, setReason] = useState(reportCase.reasons[0]?.reason ?? 'other');
  const title = t(`moderation.confirm.${type}`, { username: reportCase.author.username });
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography variant="caption" color="textSubtle">
        {t(`moderation.effects.${type}`, { days: SUSPENSION_DAYS })}
      </Typography>
      <View style={styles.form}>
        <ReasonOptions value={reason} onChange={setReason} />
        <SubmitButton label={title} mutation={mutation} onPress={() => onConfirm(reason)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.x4 },
});
