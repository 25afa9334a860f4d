import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerButtons, type AnswerButtonsProps } from '@/components/ui/AnswerButtons';
import { useMemberChange } from '@/hooks/queries/useGroupMembers';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { changeMembershipOperation } from '@/lib/groups/groupOperations';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

import { UnsentChangeNotice } from './UnsentChangeNotice';

interface MembershipAnswerProps extends AnswerButtonsProps {
  /** An unsent or refused answer, which is shown in place of the buttons. */
  entry: OutboxEntry | undefined;
}

function MembershipAnswer({ acceptLabel, entry, onAnswer }: MembershipAnswerProps): ReactNode {
  function sendAnswer(isAccepted: boolean): void {
    void selectionAsync();
    onAnswer(isAccepted);
  }

  if (!entry) return <AnswerButtons acceptLabel={acceptLabel} onAnswer={sendAnswer} />;
  return (
    <View style={styles.container}>
      <UnsentChangeNotice entry={entry} />
    </View>
  );
}

/** The invited rider's answer. */
export function InvitationButtons({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useOutboxMutation(changeMembershipOperation, groupId);
  return (
    <MembershipAnswer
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
    <MembershipAnswer
      acceptLabel={t('common.approve')}
      entry={entry}
      onAnswer={(isAccepted) => changeMember(isAccepted ? 'approve' : 'decline')}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
});
