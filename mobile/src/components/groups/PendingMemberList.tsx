import type { GroupRider, MemberAction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestButtons } from '@/components/riders/RequestButtons';
import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useGroupMembers } from '@/hooks/queries/useGroupMembers';

import { MemberRow } from './MemberRow';

export const PENDING_STATES = ['requested', 'invited', 'removed'] as const;
export type PendingState = (typeof PENDING_STATES)[number];

export function PendingMemberList({
  groupId,
  state,
}: {
  groupId: string;
  state: PendingState;
}): ReactNode {
  const { t } = useTranslation();
  const { riders, query } = useGroupMembers(groupId, state);

  function renderControls(
    rider: GroupRider,
    changeMember: (action: MemberAction) => void,
  ): ReactNode {
    if (state === 'invited') {
      return (
        <IconButton
          icon="x"
          label={t('groups.actions.cancelInvitation', { username: rider.username })}
          onPress={() => changeMember('cancelInvitation')}
        />
      );
    }
    if (state === 'removed') {
      return (
        <ActionButton
          label={t('groups.actions.readmit')}
          appearance="outlined"
          size="compact"
          onPress={() => changeMember('readmit')}
        />
      );
    }
    return (
      <RequestButtons
        username={rider.username}
        onAnswer={(isApproved) => changeMember(isApproved ? 'approve' : 'decline')}
      />
    );
  }

  return (
    <PagedList
      items={riders}
      query={query}
      renderItem={({ item }) => (
        <MemberRow
          groupId={groupId}
          rider={item}
          renderControls={(changeMember) => renderControls(item, changeMember)}
        />
      )}
      skeleton={<SkeletonRows isRound pictureSize={RIDER_ROW_AVATAR_SIZE} />}
      emptyState={
        <StatusMessage
          icon="user-check"
          title={t('groups.members.emptyTitle')}
          message={t(`groups.requests.empty.${state}`)}
        />
      }
    />
  );
}
