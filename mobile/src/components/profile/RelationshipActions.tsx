import type { Profile } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { useFollowAction } from '@/components/riders/useFollowAction';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { usePendingRelationships, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { setFollowerOperation } from '@/lib/riders/relationshipOperations';
import { showToast } from '@/store/toastStore';
import { SPACE } from '@/theme/metrics';

/** What the viewer can do on another rider's profile. */
export function RelationshipActions({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { id: userId, username } = profile;
  const followAction = useFollowAction(profile);
  const outboxEntry = useFirstOutboxEntry(userId);
  const isAnswered = usePendingRelationships(setFollowerOperation).has(userId);
  const { mutate: answerRequest } = useRelationshipMutation(setFollowerOperation);

  function openThread(): void {
    if (profile.canMessage) router.push(`/messages/with/${userId}`);
    else showToast(t('chat.restrictions.followers_only', { username }));
  }

  return (
    <>
      {profile.followerState === 'requested' && !isAnswered && (
        <Notice tone="info" icon="user-plus" message={t('riders.requests.received', { username })}>
          <ActionButton
            label={t('common.approve')}
            appearance="link"
            size="compact"
            onPress={() => answerRequest({ userId, isFollower: true })}
          />
          <ActionButton
            label={t('common.decline')}
            appearance="link"
            size="compact"
            onPress={() => answerRequest({ userId, isFollower: false })}
          />
        </Notice>
      )}
      {outboxEntry && <OutboxFailureNotice entry={outboxEntry} />}
      <View style={styles.buttons}>
        <ActionButton
          label={followAction.label}
          appearance={followAction.appearance}
          size="compact"
          onPress={followAction.onPress}
          style={styles.button}
        />
        <ActionButton
          label={t('profile.message')}
          appearance="outlined"
          size="compact"
          onPress={openThread}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: SPACE.x2 },
});
