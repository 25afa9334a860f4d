import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnEvents } from '@/components/events/OwnEvents';
import { ActionButton } from '@/components/ui/ActionButton';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { useOwnGroups } from '@/hooks/queries/useGroups';
import type { GroupItem } from '@/lib/groups/pendingGroups';
import { GUTTER, SPACE } from '@/theme/metrics';

import { GROUP_PICTURE_SIZE, GroupRow } from './GroupRow';
import { InvitationButtons } from './MembershipButtons';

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
        <>
          <OwnEvents />
          <View style={styles.header}>
            <Typography variant="eyebrow" color="accent" role="heading" style={styles.heading}>
              {t('groups.views.own')}
            </Typography>
            <ActionButton
              appearance="link"
              size="compact"
              icon="key"
              label={t('groups.code.enter')}
              onPress={() => router.push('/group/join')}
            />
          </View>
        </>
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER - SPACE.x2,
    paddingTop: SPACE.x2,
  },
  // Equals the link's padding, which aligns the two when the link wraps.
  heading: { paddingHorizontal: SPACE.x2 },
});
