import { reportEndpoints, type NewReport } from '@kelok/core';

import { hasErrorCode } from '@/api/RequestError';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

export const createReportOperation: OutboxOperation<NewReport> = {
  type: 'report.create',
  async send(body, { api }) {
    try {
      await api.call(reportEndpoints.create, { body });
    } catch (error) {
      // The target was deleted or hidden first, so there is nothing left to report.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  },
};

export const moderationOperations = [createReportOperation];
