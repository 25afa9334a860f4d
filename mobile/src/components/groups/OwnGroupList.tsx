import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useOwnGroups } from '@/hooks/queries/useGroups';
import type { GroupItem } from '@/lib/groups/pendingGroups';
import { GUTTER } from '@/theme/metrics';

import { InvitationButtons } from './AnswerButtons';
import { GROUP_PICTURE_SIZE, GroupRow } from './GroupRow';

function isInvitation({ membership }: GroupItem): boolean {
  return membership?.state === 'invited';
}

export function OwnGroupList({ onDiscover }: { onDiscover: () => void }): ReactNode {
  const { t } = useTranslation();
  const { groups, query } = useOwnGroups();
  return (
    <PagedList
      items={[...groups.filter(isInvitation), ...groups.filter((group) => !isInvitation(group))]}
      query={query}
      renderItem={({ item }) => (
        <GroupRow group={item}>
          {isInvitation(item) && <InvitationButtons groupId={item.id} />}
        </GroupRow>
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListRow
            icon="key"
            label={t('groups.code.enter')}
            onPress={() => router.push('/group/join')}
          />
        </View>
      }
      skeleton={<SkeletonRows pictureSize={GROUP_PICTURE_SIZE} />}
      emptyState={
        <StatusMessage
          icon="users"
          title={t('groups.own.emptyTitle')}
          message={t('groups.own.emptyMessage')}
          action={{ label: t('groups.find'), onPress: onDiscover }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingHorizontal: GUTTER },
});
