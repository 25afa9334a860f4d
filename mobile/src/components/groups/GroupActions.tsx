import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { changeMembershipOperation, updateGroupOperation } from '@/lib/groups/groupOperations';
import type { GroupDetail } from '@/lib/groups/pendingGroups';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { InvitationButtons } from './MembershipButtons';
import { UnsentChangeNotice } from './UnsentChangeNotice';

function MemberActions({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      {group.hidden && group.membership?.role === 'admin' && (
        <Notice tone="warning" icon="eye-off" message={t('groups.hiddenNotice')} />
      )}
      <View style={styles.buttons}>
        <ActionButton
          label={t('feed.composer.title')}
          icon={isNarrow ? undefined : 'plus'}
          size="compact"
          onPress={() => router.push(`/group/${group.id}/compose`)}
          style={styles.button}
        />
        <ActionButton
          label={t('chat.chat')}
          icon={isNarrow ? undefined : 'message-circle'}
          appearance="outlined"
          size="compact"
          onPress={() => router.push(`/messages/${group.threadId}`)}
          style={styles.button}
        />
      </View>
      {group.requestCount > 0 && (
        <ActionButton
          label={t('groups.requests.count', { count: group.requestCount })}
          icon="user-plus"
          appearance="highlighted"
          size="compact"
          onPress={() => router.push(`/group/${group.id}/requests`)}
        />
      )}
    </>
  );
}

/** What the rider can do next, by the state of their membership. */
export function GroupActions({ group }: { group: GroupDetail }): ReactNode {
  const { id: groupId, membership, visibility } = group;
  const { t } = useTranslation();
  const entry = useFirstOutboxEntry(groupId);
  const { mutate: changeMembership } = useOutboxMutation(changeMembershipOperation, groupId);

  function joinGroup(): void {
    void selectionAsync();
    changeMembership({ groupId, action: 'join' });
  }

  if (entry) {
    return (
      <>
        <UnsentChangeNotice entry={entry} />
        {entry.type === updateGroupOperation.type && !!group.threadId && (
          <MemberActions group={group} />
        )}
      </>
    );
  }
  switch (membership?.state) {
    case 'active':
      return <MemberActions group={group} />;
    case 'invited':
      return (
        <>
          <Notice tone="warning" icon="mail" message={t('groups.invitedNotice')} />
          <InvitationButtons groupId={groupId} />
        </>
      );
    case 'requested':
      return (
        <Notice tone="info" icon="clock" message={t('groups.requestedNotice')}>
          <ActionButton
            label={t('groups.cancelRequest')}
            appearance="link"
            size="compact"
            onPress={() => changeMembership({ groupId, action: 'withdraw' })}
          />
        </Notice>
      );
    case 'removed':
      return (
        <Notice tone="neutral" icon="user-x" message={t('groups.errors.removed_from_group')} />
      );
    case undefined:
      return (
        <ActionButton
          label={t(visibility === 'public' ? 'groups.join' : 'groups.requestToJoin')}
          icon="user-plus"
          onPress={joinGroup}
        />
      );
  }
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  button: { flexGrow: 1, paddingHorizontal: SPACE.x2 },
});
