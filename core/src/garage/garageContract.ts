import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../contract/primitives';
import { photoUrlSchema } from '../media/mediaContract';
import { rideParamsSchema } from '../rides/rideContract';
import {
  odometerKmSchema,
  reminderFieldsSchema,
  reminderSchema,
  serviceEntryFieldsSchema,
  serviceEntrySchema,
} from './serviceSchemas';

export const MAX_MOTORCYCLE_COUNT = 20;
export const MAX_REMINDER_COUNT = 20;

export const motorcycleFieldsSchema = z.object({
  make: createTextSchema(1, 30),
  model: createTextSchema(1, 40),
  year: z.int().min(1900).max(2099),
});
export type MotorcycleFields = z.infer<typeof motorcycleFieldsSchema>;

/** All that other riders see of a motorcycle. */
export const motorcycleSchema = motorcycleFieldsSchema.extend({
  id: idSchema,
  photoUrl: photoUrlSchema.nullable(),
});
export type Motorcycle = z.infer<typeof motorcycleSchema>;

const ownMotorcycleSchema = motorcycleSchema.extend({
  /** The last reading, plus the rides that ended after it. */
  odometerKm: z.number(),
  reminders: z.array(reminderSchema),
  /** The newest entry of each kind of work. */
  latestEntries: z.array(serviceEntrySchema),
});
export type OwnMotorcycle = z.infer<typeof ownMotorcycleSchema>;

const odometerReadingSchema = z.object({
  odometerKm: odometerKmSchema,
  /** By the phone's clock, like the times of rides. */
  readAt: timestampSchema,
});
export type OdometerReading = z.infer<typeof odometerReadingSchema>;

const motorcycleParamsSchema = z.object({ motorcycleId: idSchema });
const entryParamsSchema = motorcycleParamsSchema.extend({ entryId: idSchema });
const reminderParamsSchema = motorcycleParamsSchema.extend({ reminderId: idSchema });
/** Null for a motorcycle that is not in the garage. */
const rideMotorcycleSchema = z.object({ motorcycleId: idSchema.nullable() });

export const garageEndpoints = {
  list: {
    method: 'get',
    path: '/me/motorcycles',
    summary: 'List own motorcycles, the last one ridden first',
    response: z.array(ownMotorcycleSchema),
  },
  save: {
    method: 'put',
    path: '/me/motorcycles/:motorcycleId',
    summary: 'Add or edit a motorcycle',
    params: motorcycleParamsSchema,
    body: motorcycleFieldsSchema.extend({ photoId: idSchema.nullable() }),
    response: ownMotorcycleSchema,
  },
  delete: {
    method: 'delete',
    path: '/me/motorcycles/:motorcycleId',
    summary: 'Delete a motorcycle with its service log; its rides stay',
    params: motorcycleParamsSchema,
  },
  setOdometer: {
    method: 'put',
    path: '/me/motorcycles/:motorcycleId/odometer',
    summary: 'Correct the odometer',
    params: motorcycleParamsSchema,
    body: odometerReadingSchema,
    response: ownMotorcycleSchema,
  },
  listEntries: {
    method: 'get',
    path: '/me/motorcycles/:motorcycleId/service-entries',
    summary: 'List service entries, newest first',
    params: motorcycleParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(serviceEntrySchema),
  },
  saveEntry: {
    method: 'put',
    path: '/me/motorcycles/:motorcycleId/service-entries/:entryId',
    summary: 'Add or edit a service entry',
    params: entryParamsSchema,
    body: serviceEntryFieldsSchema,
    response: ownMotorcycleSchema,
  },
  deleteEntry: {
    method: 'delete',
    path: '/me/motorcycles/:motorcycleId/service-entries/:entryId',
    summary: 'Delete a service entry',
    params: entryParamsSchema,
    response: ownMotorcycleSchema,
  },
  saveReminder: {
    method: 'put',
    path: '/me/motorcycles/:motorcycleId/reminders/:reminderId',
    summary: 'Add or edit a reminder',
    params: reminderParamsSchema,
    body: reminderFieldsSchema,
    response: ownMotorcycleSchema,
  },
  deleteReminder: {
    method: 'delete',
    path: '/me/motorcycles/:motorcycleId/reminders/:reminderId',
    summary: 'Delete a reminder',
    params: reminderParamsSchema,
    response: ownMotorcycleSchema,
  },
  getRideMotorcycle: {
    method: 'get',
    path: '/rides/:rideId/motorcycle',
    summary: 'Get the motorcycle of an own ride',
    params: rideParamsSchema,
    response: rideMotorcycleSchema,
  },
  setRideMotorcycle: {
    method: 'put',
    path: '/rides/:rideId/motorcycle',
    summary: 'Set the motorcycle of an own ride, which by default is the last one ridden',
    params: rideParamsSchema,
    body: rideMotorcycleSchema,
  },
} satisfies Record<string, Endpoint>;
