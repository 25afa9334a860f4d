import type { Conversation, RiderSummary, SendRestriction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';
import { useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { useFormatter } from '@/hooks/useFormatter';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';
import { GUTTER, SPACE } from '@/theme/metrics';

import { MessageComposer } from './MessageComposer';

interface RestrictionNoticeProps {
  restriction: SendRestriction;
  peer: RiderSummary;
}

function RestrictionNotice({ restriction, peer }: RestrictionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const blockMutation = useRelationshipMutation(setBlockedOperation);
  const action = {
    blocked_by_viewer: {
      label: t('riders.unblock'),
      onPress: () => blockMutation.mutate({ userId: peer.id, isBlocked: false }),
    },
    followers_only: { label: t('common.viewProfile'), onPress: () => openRiderProfile(peer.id) },
    unavailable: null,
  }[restriction];

  return (
    <Notice
      tone="neutral"
      icon="lock"
      message={t(`chat.restrictions.${restriction}`, { username: peer.username })}
      style={styles.notice}
    >
      {action && <ActionButton {...action} appearance="link" size="compact" />}
    </Notice>
  );
}

/** The composer, or the reason why the rider cannot send. */
export function ThreadFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const suspensionEnd = useSuspensionEnd();
  const { thread, sendRestriction } = conversation;

  if (sendRestriction && thread.peer)
    return <RestrictionNotice restriction={sendRestriction} peer={thread.peer} />;
  if (suspensionEnd) {
    const suspendedUntil = formatter.formatDate(suspensionEnd, 'long');
    return (
      <Notice
        tone="warning"
        icon="pause-circle"
        message={t('auth.errors.account_suspended', { suspendedUntil })}
        style={styles.notice}
      />
    );
  }
  return <MessageComposer thread={thread} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: SPACE.x3 },
});
