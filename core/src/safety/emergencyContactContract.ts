import { z } from 'zod';

import { languageSchema } from '../account/language';
import type { Endpoint } from '../contract/endpoint';
import { createTextSchema, idSchema } from '../contract/primitives';
import { isLandlineNumber, normalizePhoneNumber } from './phoneNumber';

export const MAX_EMERGENCY_CONTACT_COUNT = 5;

export const emergencyContactFieldsSchema = z.object({
  name: createTextSchema(1, 60),
  phoneE164: z
    .string()
    .refine((text) => normalizePhoneNumber(text) === text, 'is not a valid E.164 number')
    .refine((text) => !isLandlineNumber(text), 'is a landline, which cannot receive SMS'),
  language: languageSchema,
});

/** Looser than the fields, so that a stored contact stays readable when numbering plans change. */
export const emergencyContactSchema = z.object({
  id: idSchema,
  name: z.string(),
  phoneE164: z.string(),
  language: languageSchema,
});
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

const contactParamsSchema = z.object({ contactId: idSchema });

export const emergencyContactEndpoints = {
  list: {
    method: 'get',
    path: '/emergency-contacts',
    summary: 'List all own emergency contacts',
    response: z.object({ items: z.array(emergencyContactSchema) }),
  },
  save: {
    method: 'put',
    path: '/emergency-contacts/:contactId',
    summary: 'Create or replace an emergency contact',
    params: contactParamsSchema,
    body: emergencyContactFieldsSchema,
    response: emergencyContactSchema,
  },
  delete: {
    method: 'delete',
    path: '/emergency-contacts/:contactId',
    summary: 'Delete an emergency contact',
    params: contactParamsSchema,
  },
} satisfies Record<string, Endpoint>;
