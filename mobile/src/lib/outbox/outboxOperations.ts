import { chatOperations } from '@/lib/chat/chatOperations';
import { eventOperations } from '@/lib/events/eventOperations';
import { commentOperations } from '@/lib/feed/commentOperations';
import { postOperations } from '@/lib/feed/postOperations';
import { garageOperations } from '@/lib/garage/garageOperations';
import { groupOperations } from '@/lib/groups/groupOperations';
import { listingOperations } from '@/lib/market/listingOperations';
import { moderationOperations } from '@/lib/moderation/moderationOperations';
import { notificationOperations } from '@/lib/notifications/notificationOperations';
import { relationshipOperations } from '@/lib/riders/relationshipOperations';
import { rideOperations } from '@/lib/rides/rideOperations';
import { safetyOperations } from '@/lib/safety/safetyOperations';
import { createSupportRequestOperation } from '@/lib/support/supportOperations';

import type { OutboxOperation } from './outboxEntry';

export const OUTBOX_OPERATIONS: readonly OutboxOperation[] = [
  ...chatOperations,
  ...commentOperations,
  ...eventOperations,
  ...listingOperations,
  ...garageOperations,
  ...groupOperations,
  ...moderationOperations,
  ...notificationOperations,
  ...postOperations,
  ...relationshipOperations,
  ...rideOperations,
  ...safetyOperations,
  createSupportRequestOperation,
];
