import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { idSchema, timestampSchema } from '../contract/primitives';

/** Content is hidden once this many different riders have reported it. */
export const AUTO_HIDE_REPORTER_COUNT = 3;

export const REPORT_REASONS = [
  'spam',
  'scam',
  'harassment',
  'hate',
  'sexual',
  'violence',
  'dangerous',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'user', 'listing', 'message', 'group']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportTargetType = ReportTarget['targetType'];

const newReportSchema = reportTargetSchema.extend({ id: idSchema, reason: reportReasonSchema });
export type NewReport = z.infer<typeof newReportSchema>;

const reportSchema = newReportSchema.extend({
  reporterId: idSchema,
  state: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportEndpoints = {
  create: {
    method: 'post',
    path: '/reports',
    summary: 'Report content or a rider; a repeated report returns the stored one',
    body: newReportSchema,
    response: reportSchema,
  },
} satisfies Record<string, Endpoint>;
