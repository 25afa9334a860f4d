import {
  moderationEndpoints,
  reportEndpoints,
  type NewReport,
  type OwnSanction,
} from '@kelok/core';

import { ignoreNotFound } from '@/api/RequestError';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { moderationQueryKeys } from './moderationQueryKeys';

export const createReportOperation: OutboxOperation<NewReport> = {
  type: 'report.create',
  async send(body, { api }) {
    await api.call(reportEndpoints.create, { body }).catch(ignoreNotFound);
  },
};

export const acknowledgeSanctionOperation: OutboxOperation<{ actionId: string }> = {
  type: 'sanction.acknowledge',
  async send(params, { api, queryClient }) {
    await api.call(moderationEndpoints.acknowledge, { params });
    queryClient.setQueryData<OwnSanction[]>(moderationQueryKeys.ownSanctions, (sanctions) =>
      sanctions?.map((item) =>
        item.id === params.actionId ? { ...item, isAcknowledged: true } : item,
      ),
    );
  },
};

export const moderationOperations = [createReportOperation, acknowledgeSanctionOperation];
