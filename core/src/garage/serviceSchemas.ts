import { z } from 'zod';

import { createTextSchema, idSchema } from '../contract/primitives';
import { currencySchema, MAX_PRICE_MINOR } from '../market/money';

export const SERVICE_KINDS = ['oil', 'chain', 'tyres', 'road_tax', 'other'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

const MAX_ODOMETER_KM = 9_999_999;
export const MAX_INTERVAL_KM = 200_000;
export const MAX_INTERVAL_MONTHS = 120;

export const odometerKmSchema = z.int().min(0).max(MAX_ODOMETER_KM);

/** What was done, and when. In a reminder it is the last time known when it was saved. */
const serviceSchema = z.object({
  kind: z.enum(SERVICE_KINDS),
  /** The name of the work when `kind` is `other`; otherwise optional details. */
  description: createTextSchema(0, 80),
  date: z.iso.date().regex(/^(19|20)/),
  odometerKm: odometerKmSchema,
});
export type Service = z.infer<typeof serviceSchema>;

const namedServiceSchema = serviceSchema.refine(
  ({ kind, description }) => kind !== 'other' || description !== '',
  { path: ['description'], message: 'is required when kind is other' },
);

export const serviceEntryFieldsSchema = namedServiceSchema.safeExtend({
  costMinor: z.int().min(0).max(MAX_PRICE_MINOR).nullable(),
  currency: currencySchema,
});

export const serviceEntrySchema = serviceEntryFieldsSchema.safeExtend({ id: idSchema });
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;

export const reminderFieldsSchema = namedServiceSchema
  .safeExtend({
    intervalKm: z.int().min(1).max(MAX_INTERVAL_KM).nullable(),
    intervalMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS).nullable(),
  })
  .refine(({ intervalKm, intervalMonths }) => intervalKm !== null || intervalMonths !== null, {
    path: ['intervalKm'],
    message: 'is required when intervalMonths is null',
  });
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

export const reminderSchema = reminderFieldsSchema.safeExtend({ id: idSchema });
export type Reminder = z.infer<typeof reminderSchema>;

/** Starting values for the small motorcycles that are common in the region. */
export const REMINDER_PRESETS: Record<
  ServiceKind,
  Pick<Reminder, 'intervalKm' | 'intervalMonths'>
> = {
  oil: { intervalKm: 3000, intervalMonths: 6 },
  chain: { intervalKm: 500, intervalMonths: null },
  tyres: { intervalKm: 12_000, intervalMonths: 36 },
  road_tax: { intervalKm: null, intervalMonths: 12 },
  other: { intervalKm: null, intervalMonths: null },
};
