import type { GroupRider } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderSearchList } from '@/components/chat/RiderSearchList';
import { ActionButton } from '@/components/ui/ActionButton';
import type { Tone } from '@/components/ui/Notice';
import { useInviteeSearch } from '@/hooks/queries/useGroupMembers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { GroupDetail } from '@/lib/groups/pendingGroups';

import { InviteCodeCard } from './InviteCodeCard';
import { MemberRow } from './MemberRow';

function InviteeRow({ groupId, rider }: { groupId: string; rider: GroupRider }): ReactNode {
  const { t } = useTranslation();
  const state = rider.membership?.state;
  const tone: Tone = state === 'invited' ? 'warning' : 'neutral';
  const status =
    state && state !== 'requested' ? { label: t(`groups.states.${state}`), tone } : undefined;
  return (
    <MemberRow
      groupId={groupId}
      rider={rider}
      status={status}
      renderControls={(changeMember) =>
        !status && (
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
    <RiderSearchList
      text={text}
      onChangeText={setText}
      searchText={searchText}
      riders={riders}
      query={query}
      renderRider={(rider) => <InviteeRow groupId={group.id} rider={rider} />}
      promptTitle={t('groups.invite.emptyTitle')}
      header={<InviteCodeCard group={group} />}
    />
  );
}
