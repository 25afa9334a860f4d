import {
  emergencyContactFieldsSchema,
  isLandlineNumber,
  normalizePhoneNumber,
  SUPPORTED_COUNTRIES,
  type EmergencyContact,
} from '@kelok/core';
import { z } from 'zod';

export const contactFormSchema = emergencyContactFieldsSchema
  .omit({ phoneE164: true })
  .extend({ country: z.enum(SUPPORTED_COUNTRIES), phoneText: z.string().trim().min(1) });

type PhoneResult = { phoneE164: string } | { problem: 'invalid' | 'landline' | 'duplicate' };

export function parseContactNumber(
  { phoneText, country }: Pick<z.infer<typeof contactFormSchema>, 'phoneText' | 'country'>,
  otherContacts: readonly EmergencyContact[],
): PhoneResult {
  const phoneE164 = normalizePhoneNumber(phoneText, country);
  if (!phoneE164) return { problem: 'invalid' };
  if (isLandlineNumber(phoneE164)) return { problem: 'landline' };
  const isDuplicate = otherContacts.some((contact) => contact.phoneE164 === phoneE164);
  return isDuplicate ? { problem: 'duplicate' } : { phoneE164 };
}
