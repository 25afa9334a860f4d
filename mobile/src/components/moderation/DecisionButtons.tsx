import {
  SANCTION_TYPES,
  type ModerationDecision,
  type ReportCase,
  type SanctionType,
} from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/RequestError';
import { ActionButton } from '@/components/ui/ActionButton';
import { useDecisionMutation } from '@/hooks/queries/useModeration';
import { useErrorToast } from '@/hooks/useErrorText';
import { showToast } from '@/store/toastStore';
import { SPACE } from '@/theme/metrics';

import { SanctionSheet } from './SanctionSheet';

export function DecisionButtons({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const mutation = useDecisionMutation();
  const [sanctionType, setSanctionType] = useState<SanctionType | null>(null);

  function handleFailure(error: unknown): void {
    // An open sheet shows the error itself, but a closed case leaves the list with its sheet.
    if (!sanctionType || hasErrorCode(error, 'case_closed', 'not_found')) showError(error);
  }

  function submitDecision(decision: ModerationDecision): void {
    mutation
      .mutateAsync({ caseId: reportCase.id, decision })
      .then(() => showToast(t('moderation.decided')), handleFailure);
  }

  function openSheet(type: SanctionType): void {
    mutation.reset();
    setSanctionType(type);
  }

  return (
    <View style={styles.buttons}>
      <ActionButton
        label={t('moderation.actions.dismiss')}
        appearance="outlined"
        size="compact"
        isDisabled={mutation.isPending}
        onPress={() => submitDecision({ type: 'dismiss' })}
        style={styles.button}
      />
      {SANCTION_TYPES.map((type) => (
        <ActionButton
          key={type}
          label={t(`moderation.actions.${type}`)}
          appearance={type === 'ban' ? 'destructive' : 'filled'}
          size="compact"
          isDisabled={mutation.isPending}
          onPress={() => openSheet(type)}
          style={styles.button}
        />
      ))}
      {sanctionType && (
        <SanctionSheet
          type={sanctionType}
          reportCase={reportCase}
          mutation={mutation}
          onConfirm={(reason) => submitDecision({ type: sanctionType, reason })}
          onClose={() => setSanctionType(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  // Two to a row in every language; a wrapped Ban would otherwise be the largest target.
  button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACE.x2 },
});
