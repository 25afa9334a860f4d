import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupContent } from '@/components/groups/GroupContent';
import { GroupHeaderSkeleton } from '@/components/groups/GroupHeader';
import { GroupMenuButton } from '@/components/groups/GroupMenuButton';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useGroup } from '@/hooks/queries/useGroups';
import { navigateBack } from '@/lib/navigateBack';
import { SPACE } from '@/theme/metrics';

export default function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { group, isUnsent, query } = useGroup(groupId);
  return (
    <Page>
      <View style={styles.bar}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />
        <View style={styles.actions}>
          {group?.invite && (
            <IconButton
              icon="user-plus"
              label={t('groups.invite.title')}
              onPress={() => router.push(`/group/${groupId}/invite`)}
            />
          )}
          {group && !isUnsent && <GroupMenuButton group={group} />}
        </View>
      </View>
      {group ? (
        <>
          <OfflineNotice />
          <GroupContent group={group} isUnsent={isUnsent} onRefresh={query.refetch} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<GroupHeaderSkeleton />} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.x2,
    paddingVertical: SPACE.x1,
  },
  actions: { flexDirection: 'row' },
});
