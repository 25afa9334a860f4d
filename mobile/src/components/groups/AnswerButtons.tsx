import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useMemberChange } from '@/hooks/queries/useGroupMembers';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { changeMembershipOperation } from '@/lib/groups/groupOperations';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { SPACE } from '@/theme/metrics';

import { UnsentChangeNotice } from './UnsentChangeNotice';

interface AnswerButtonsProps {
  acceptLabel: string;
  /** An unsent or refused answer, which is shown in place of the buttons. */
  entry: OutboxEntry | undefined;
  onAnswer: (isAccepted: boolean) => void;
}

function AnswerButtons({ acceptLabel, entry, onAnswer }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();

  function sendAnswer(isAccepted: boolean): void {
    void selectionAsync();
    onAnswer(isAccepted);
  }

  return (
    <View style={styles.container}>
      {entry ? (
        <UnsentChangeNotice entry={entry} />
      ) : (
        <View style={styles.buttons}>
          <ActionButton
            label={t('common.decline')}
            appearance="outlined"
            size="compact"
            onPress={() => sendAnswer(false)}
            style={styles.button}
          />
          <ActionButton
            label={acceptLabel}
            size="compact"
            onPress={() => sendAnswer(true)}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

/** The invited rider's answer. */
export function InvitationButtons({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useOutboxMutation(changeMembershipOperation, groupId);
  return (
    <AnswerButtons
      acceptLabel={t('common.accept')}
      entry={useFirstOutboxEntry(groupId)}
      onAnswer={(isAccepted) => mutate({ groupId, action: isAccepted ? 'join' : 'withdraw' })}
    />
  );
}

/** An admin's answer to the request of `userId`. */
export function JoinRequestButtons({
  groupId,
  userId,
}: {
  groupId: string;
  userId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { entry, changeMember } = useMemberChange(groupId, userId);
  return (
    <AnswerButtons
      acceptLabel={t('common.approve')}
      entry={entry}
      onAnswer={(isAccepted) => changeMember(isAccepted ? 'approve' : 'decline')}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  buttons: { flexDirection: 'row', gap: SPACE.x2 },
  button: { flex: 1, paddingHorizontal: 0 },
});
