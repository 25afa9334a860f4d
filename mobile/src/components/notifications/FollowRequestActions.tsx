import type { RiderNotification } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { usePendingRelationships, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { setFollowerOperation } from '@/lib/riders/relationshipOperations';

/** Either answer makes the server withdraw the notification. */
export function FollowRequestActions({
  notification: { refId: userId },
}: {
  notification: RiderNotification;
}): ReactNode {
  const { t } = useTranslation();
  const isAnswered = usePendingRelationships(setFollowerOperation).has(userId);
  const { mutate: answerRequest } = useRelationshipMutation(setFollowerOperation);
  return (
    <>
      <ActionButton
        label={t('common.decline')}
        appearance="outlined"
        size="compact"
        isDisabled={isAnswered}
        onPress={() => answerRequest({ userId, isFollower: false })}
        style={styles.button}
      />
      <ActionButton
        label={t('common.approve')}
        size="compact"
        isDisabled={isAnswered}
        onPress={() => answerRequest({ userId, isFollower: true })}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0 },
});
