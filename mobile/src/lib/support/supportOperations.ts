import { supportEndpoints, type SupportRequest } from '@kelok/core';

import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

export const createSupportRequestOperation: OutboxOperation<SupportRequest> = {
  type: 'support.createRequest',
  send: (body, { api }) => api.call(supportEndpoints.createRequest, { body }),
};
