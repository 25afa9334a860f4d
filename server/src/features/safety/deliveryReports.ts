import {
  buildEndpointPath,
  createUrlNumberSchema,
  idSchema,
  type Endpoint,
  type EndpointRequest,
} from '@kelok/core';
import { z } from 'zod';

import { KANNEL_REPORT_STATES } from '../../adapters/KannelSmsSender';
import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { createSignature, isSameSignature } from '../../cryptography';
import { ApiError } from '../../http/ApiError';
import { recordAttemptResult, type Attempt } from './attemptResults';

export const deliveryReportEndpoint = {
  // Kannel can call a report address only with GET.
  method: 'get',
  path: '/sms-reports/:alertId/:messageId/:attemptNumber',
  summary: 'Receive a delivery report from the SMS gateway, at a signed address',
  params: z.object({
    alertId: idSchema,
    messageId: idSchema,
    attemptNumber: createUrlNumberSchema(z.int().min(1)),
  }),
  query: z.object({ signature: z.hash('sha256'), status: z.enum(['1', '2', '8', '16']) }),
} satisfies Endpoint;

function signAttempt(config: Config, { alertId, messageId, attemptNumber }: Attempt): Buffer {
  return createSignature(config, `sms-report:${alertId}:${messageId}:${attemptNumber}`);
}

export function createReportUrl(config: Config, attempt: Attempt): string {
  const path = buildEndpointPath(deliveryReportEndpoint, { ...attempt });
  return `${config.PUBLIC_URL}${path}?signature=${signAttempt(config, attempt).toString('hex')}`;
}

export async function receiveDeliveryReport(
  context: ServerContext,
  { params, query }: EndpointRequest<typeof deliveryReportEndpoint>,
): Promise<void> {
  if (!isSameSignature(Buffer.from(query.signature, 'hex'), signAttempt(context.config, params))) {
    throw new ApiError('forbidden', 'signature does not match the report address');
  }
  const state = KANNEL_REPORT_STATES[query.status];
  await recordAttemptResult(context, { ...params, state, source: 'report' });
}
