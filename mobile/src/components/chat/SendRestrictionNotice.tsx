import type { RiderSummary, SendRestriction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';
import { GUTTER, SPACE } from '@/theme/metrics';

interface SendRestrictionNoticeProps {
  restriction: SendRestriction;
  peer: RiderSummary;
}

/** Stands in place of the composer, with the way to lift the restriction if the rider has one. */
export function SendRestrictionNotice({
  restriction,
  peer,
}: SendRestrictionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const blockMutation = useRelationshipMutation(setBlockedOperation);
  const action = {
    blocked_by_viewer: {
      label: t('chat.unblock'),
      onPress: () => blockMutation.mutate({ userId: peer.id, isBlocked: false }),
    },
    followers_only: { label: t('chat.viewProfile'), onPress: () => openRiderProfile(peer.id) },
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

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: SPACE.x3 },
});
