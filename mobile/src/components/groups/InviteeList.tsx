import type { GroupRider } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiderSearchList } from '@/components/chat/RiderSearchList';
import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { useInviteeSearch } from '@/hooks/queries/useGroupMembers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { GroupDetail } from '@/lib/groups/pendingGroups';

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
  const { riders, query } = useInviteeSearch(group.id, useDebouncedValue(text.trim()));
  return (
    <RiderSearchList
      text={text}
      onChangeText={setText}
      riders={riders}
      query={query}
      renderRider={(rider) => <InviteeRow groupId={group.id} rider={rider} />}
      promptTitle={t('groups.invite.emptyTitle')}
      header={<InviteCodeCard group={group} />}
    />
  );
}
