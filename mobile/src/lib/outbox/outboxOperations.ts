import { chatOperations } from '@/lib/chat/chatOperations';
import { listingOperations } from '@/lib/market/listingOperations';
import { moderationOperations } from '@/lib/moderation/moderationOperations';
import { notificationOperations } from '@/lib/notifications/notificationOperations';
import { relationshipOperations } from '@/lib/riders/relationshipOperations';
import { rideOperations } from '@/lib/rides/rideOperations';

import type { OutboxOperation } from './outboxEntry';

export const OUTBOX_OPERATIONS: readonly OutboxOperation[] = [
  ...chatOperations,
  ...listingOperations,
  ...moderationOperations,
  ...notificationOperations,
  ...relationshipOperations,
  ...rideOperations,
];
