import type { RiderNotification } from '@kelok/core';
import type { ReactNode } from 'react';

import { InvitationButtons, JoinRequestButtons } from './MembershipButtons';

/** Either answer makes the server withdraw the notification. */
export function GroupNotificationActions({
  notification: { type, refId, actor },
}: {
  notification: RiderNotification;
}): ReactNode {
  if (type === 'group_invite') return <InvitationButtons groupId={refId} />;
  return actor && <JoinRequestButtons groupId={refId} userId={actor.id} />;
}
