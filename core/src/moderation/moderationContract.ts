import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../contract/primitives';
import { photoUrlSchema } from '../media/mediaContract';
import { riderSummarySchema } from '../riders/riderContract';
import { reportReasonSchema, reportTargetSchema } from './reportContract';
import { SANCTION_TYPES } from './sanctions';

const snapshotSchema = z.object({ text: z.string(), photoUrls: z.array(photoUrlSchema) });
export type ReportSnapshot = z.infer<typeof snapshotSchema>;

const reportedContentSchema = reportTargetSchema.extend({
  author: riderSummarySchema,
  /** Each version of the target that was reported, oldest first. */
  snapshots: z.array(snapshotSchema),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

const actionSummarySchema = z.object({
  id: idSchema,
  type: z.enum(['dismiss', ...SANCTION_TYPES]),
  /** Null for a dismissal. */
  reason: reportReasonSchema.nullable(),
  createdAt: timestampSchema,
  isLifted: z.boolean(),
});
export type ModerationActionSummary = z.infer<typeof actionSummarySchema>;

const reportCaseSchema = reportedContentSchema.extend({
  id: idSchema,
  /** Of the first report. */
  createdAt: timestampSchema,
  isAutoHidden: z.boolean(),
  /** The most frequent first. */
  reasons: z.array(z.object({ reason: reportReasonSchema, reportCount: z.int() })),
  /** The latest decisions about the author, sanctions before dismissals. */
  authorHistory: z.array(actionSummarySchema),
});
/** All open reports on one target. */
export type ReportCase = z.infer<typeof reportCaseSchema>;

const loggedActionSchema = actionSummarySchema.extend({
  ...reportedContentSchema.shape,
  /** Null once that moderator's account is deleted. */
  moderatorUsername: z.string().nullable(),
  liftedByUsername: z.string().nullable(),
});
export type LoggedModerationAction = z.infer<typeof loggedActionSchema>;

const decisionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('dismiss') }),
  z.object({ type: z.enum(SANCTION_TYPES), reason: reportReasonSchema }),
]);
export type ModerationDecision = z.infer<typeof decisionSchema>;

const ownSanctionSchema = reportedContentSchema.extend({
  id: idSchema,
  type: z.enum(SANCTION_TYPES),
  reason: reportReasonSchema,
  expiresAt: timestampSchema.nullable(),
  isAcknowledged: z.boolean(),
});
/** What a rider is told. It names neither the moderator nor the reporters. */
export type OwnSanction = z.infer<typeof ownSanctionSchema>;

const actionParamsSchema = z.object({ actionId: idSchema });

export const moderationEndpoints = {
  listQueue: {
    method: 'get',
    path: '/moderation/cases',
    summary: 'List the open reports, grouped by target, oldest first',
    query: pageQuerySchema,
    response: createPageSchema(reportCaseSchema),
  },
  decide: {
    method: 'post',
    path: '/moderation/cases/:caseId/decision',
    summary: 'Close a case; repeating the own decision succeeds',
    params: z.object({ caseId: idSchema }),
    body: decisionSchema,
  },
  listActions: {
    method: 'get',
    path: '/moderation/actions',
    summary: 'List all decisions, newest first',
    query: pageQuerySchema,
    response: createPageSchema(loggedActionSchema),
  },
  lift: {
    method: 'post',
    path: '/moderation/actions/:actionId/lift',
    summary: 'End a sanction and restore its content, or reopen a dismissed case',
    params: actionParamsSchema,
  },
  listOwnSanctions: {
    method: 'get',
    path: '/me/sanctions',
    summary: 'List own current suspensions and unacknowledged warnings',
    response: z.object({ items: z.array(ownSanctionSchema) }),
  },
  acknowledge: {
    method: 'post',
    path: '/me/sanctions/:actionId/acknowledgement',
    summary: 'Record that the rider has seen a sanction',
    params: actionParamsSchema,
  },
} satisfies Record<string, Endpoint>;
