import {
  currencySchema,
  motorcycleFieldsSchema,
  odometerKmSchema,
  parsePriceInput,
  parseWholeNumberInput,
  parseYearInput,
  reminderFieldsSchema,
  SERVICE_KINDS,
  serviceEntryFieldsSchema,
} from '@kelok/core';
import { z } from 'zod';

import { photoSchema } from '@/lib/media/photo';

// These only convert text. Unreadable text becomes NaN, which the contract's schemas refuse.
const numberTextSchema = z.string().transform(parseWholeNumberInput);
const optionalNumberTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : parseWholeNumberInput(text)));

export const odometerFormSchema = z.object({ odometerKm: numberTextSchema.pipe(odometerKmSchema) });

export const motorcycleFormSchema = motorcycleFieldsSchema.extend({
  year: z.string().transform(parseYearInput).pipe(motorcycleFieldsSchema.shape.year),
  odometerKm: optionalNumberTextSchema.pipe(odometerKmSchema.nullable()),
  photos: z.array(photoSchema),
});

const serviceFormSchema = z.object({
  kind: z.enum(SERVICE_KINDS),
  description: z.string(),
  date: z.string(),
  odometerKm: numberTextSchema,
});
export type ServiceFormValues = z.input<typeof serviceFormSchema>;

export const reminderFormSchema = serviceFormSchema
  .extend({ intervalKm: optionalNumberTextSchema, intervalMonths: optionalNumberTextSchema })
  .pipe(reminderFieldsSchema);

export const serviceEntryFormSchema = serviceFormSchema
  .extend({ costMinor: z.string().trim(), currency: currencySchema })
  .transform(({ costMinor: text, ...fields }) => ({
    ...fields,
    costMinor: text === '' ? null : (parsePriceInput(text, fields.currency) ?? NaN),
  }))
  .pipe(serviceEntryFieldsSchema);
