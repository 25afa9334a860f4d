import type { SupportedCountry } from '@kelok/core';
import { subHours } from 'date-fns';
import type { Knex } from 'knex';

import { calculateSha256 } from '../../cryptography';

/** A ride is saved seconds after its arrival, which viewers would otherwise never see. */
const ARRIVAL_DISPLAY_HOURS = 1;

export interface TrackingLinkRow {
  id: string;
  userId: string;
  country: SupportedCountry | null;
  createdAt: Date;
  /** The end of the ride sets it to that time. */
  expiresAt: Date;
  arrivedAt: Date | null;
}

function getRetentionCutoff(now: Date): Date {
  return subHours(now, ARRIVAL_DISPLAY_HOURS);
}

export async function insertLink(db: Knex, link: TrackingLinkRow, token: string): Promise<void> {
  await db('tracking_links').insert({ ...link, tokenHash: calculateSha256(token) });
}

export async function findLiveLink(
  db: Knex,
  userId: string,
  now: Date,
): Promise<TrackingLinkRow | undefined> {
  return db<TrackingLinkRow>('tracking_links')
    .where({ userId })
    .where('expiresAt', '>', now)
    .first();
}

/** Also finds a link that has expired but may still show an arrival. */
export async function findLinkByToken(
  db: Knex,
  token: string,
  now: Date,
): Promise<TrackingLinkRow | undefined> {
  return db<TrackingLinkRow>('tracking_links')
    .where('tokenHash', calculateSha256(token))
    .where('expiresAt', '>', getRetentionCutoff(now))
    .first();
}

export async function updateLink(
  db: Knex,
  linkId: string,
  changes: Partial<TrackingLinkRow>,
): Promise<void> {
  await db('tracking_links').where({ id: linkId }).update(changes);
}

export async function setLinkArrival(
  db: Knex,
  userId: string,
  arrivedAt: Date | null,
  now: Date,
): Promise<void> {
  await db('tracking_links')
    .where({ userId })
    .where('expiresAt', '>', getRetentionCutoff(now))
    .update({ arrivedAt });
}

export async function deleteLink(db: Knex, userId: string, linkId: string): Promise<void> {
  await db('tracking_links').where({ id: linkId, userId }).delete();
}

export async function deleteExpiredLinks(db: Knex, now: Date): Promise<void> {
  await db('tracking_links').where('expiresAt', '<=', getRetentionCutoff(now)).delete();
}
