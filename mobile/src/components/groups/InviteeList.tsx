import type { GroupRider } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useInviteeSearch } from '@/hooks/queries/useGroupMembers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { GroupDetail } from '@/lib/groups/pendingGroups';
import { GUTTER, SPACE } from '@/theme/metrics';

import { InviteCodeCard } from './InviteCodeCard';
import { MemberRow } from './MemberRow';

function InviteeRow({ groupId, rider }: { groupId: string; rider: GroupRider }): ReactNode {
  const { t } = useTranslation();
  const state = rider.membership?.state;
  return (
    <MemberRow
      groupId={groupId}
      rider={rider}
      renderControls={(changeMember) =>
        state && state !== 'requested' ? (
          <View>
            <Badge
              tone={state === 'invited' ? 'warning' : 'neutral'}
              label={t(`groups.states.${state}`)}
            />
          </View>
        ) : (
          <ActionButton
            label={t(state === 'requested' ? 'common.approve' : 'groups.actions.invite')}
            appearance="outlined"
            size="compact"
            onPress={() => changeMember('invite')}
          />
        )
      }
    />
  );
}

export function InviteeList({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const { riders, query } = useInviteeSearch(group.id, searchText);
  return (
    <>
      <SearchField
        label={t('chat.searchRiders')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <PagedList
        items={riders}
        query={query}
        renderItem={({ item }) => <InviteeRow groupId={group.id} rider={item} />}
        // The card would push the results under the keyboard.
        ListHeaderComponent={text === '' ? <InviteCodeCard group={group} /> : null}
        skeleton={<SkeletonRows isRound pictureSize={RIDER_ROW_AVATAR_SIZE} />}
        emptyState={
          <StatusMessage
            icon="search"
            title={t(searchText ? 'chat.noRidersTitle' : 'groups.invite.emptyTitle')}
            message={t('groups.invite.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginTop: SPACE.x4 },
});
