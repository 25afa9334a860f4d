import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createTextSchema, idSchema } from '../contract/primitives';

export const SUPPORT_TOPICS = ['problem', 'question', 'idea'] as const;
const MAX_SUPPORT_MESSAGE_LENGTH = 4000;

export const supportFieldsSchema = z.object({
  topic: z.enum(SUPPORT_TOPICS),
  message: createTextSchema(1, MAX_SUPPORT_MESSAGE_LENGTH),
});

const supportRequestSchema = supportFieldsSchema.extend({
  id: idSchema,
  /** The versions of the app and of the phone's system. */
  clientDescription: createTextSchema(0, 100),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportEndpoints = {
  getAddress: {
    method: 'get',
    path: '/support',
    summary: "Get the operator's support address",
    response: z.object({ email: z.string() }),
  },
  createRequest: {
    method: 'post',
    path: '/support/requests',
    summary: "Send a message to the operator's support address",
    body: supportRequestSchema,
  },
} satisfies Record<string, Endpoint>;
