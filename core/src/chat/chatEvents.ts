import { z } from 'zod';

import { idSchema } from '../contract';

const typingSchema = z.object({ type: z.literal('typing'), threadId: idSchema });

export const chatClientEventSchemas = [typingSchema] as const;

export const chatServerEventSchemas = [typingSchema.extend({ userId: idSchema })] as const;
