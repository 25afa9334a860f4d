import { randomUUID } from 'node:crypto';

import {
  buildEndpointPath,
  type Endpoint,
  type LinkEndReason,
  type SupportedCountry,
  type TrackingLink,
} from '@kelok/core';
import { addHours } from 'date-fns';
import { z } from 'zod';

import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { createSignature } from '../../cryptography';
import { runWithUserLock } from '../account/userQueries';
import { deleteUnwatchedRides } from './trackedRideQueries';
import {
  deleteLink,
  findLiveLink,
  insertLink,
  updateLink,
  type TrackingLinkRow,
} from './trackingLinkQueries';

const LINK_LIFETIME_HOURS = 24;
/** 128 bits in hexadecimal, because chat apps cut a trailing `-` or `_` off a link. */
const TOKEN_LENGTH = 32;

export const trackingPageEndpoint = {
  method: 'get',
  path: '/t/:token',
  summary: 'Get the HTML page of a tracking link',
  rawResponse: { statuses: [200, 404], contentType: 'text/html' },
  params: z.object({ token: z.string() }),
  query: z.object({ lang: z.string().optional() }),
} satisfies Endpoint;

/** Derived from the id, so that the rider can get the address again although only a hash is stored. */
function deriveToken(config: Config, linkId: string): string {
  return createSignature(config, `tracking-link:${linkId}`).toString('hex').slice(0, TOKEN_LENGTH);
}

function serializeLink({ config, clock }: ServerContext, link: TrackingLinkRow): TrackingLink {
  const path = buildEndpointPath(trackingPageEndpoint, { token: deriveToken(config, link.id) });
  return {
    id: link.id,
    url: `${config.PUBLIC_URL}${path}`,
    remainingMs: link.expiresAt.getTime() - clock.now().getTime(),
  };
}

export async function findCurrentLink(
  context: ServerContext,
  userId: string,
): Promise<TrackingLink | null> {
  const link = await findLiveLink(context.db, userId, context.clock.now());
  return link ? serializeLink(context, link) : null;
}

export function createTrackingLink(
  context: ServerContext,
  userId: string,
  country: SupportedCountry | null,
): Promise<TrackingLink> {
  return runWithUserLock(context.db, userId, async (db) => {
    const now = context.clock.now();
    const liveLink = await findLiveLink(db, userId, now);
    if (liveLink) return serializeLink(context, liveLink);

    // The new link must not show the trail of an expired one that the purge has not reached.
    await deleteUnwatchedRides(db, now, { userId });
    const expiresAt = addHours(now, LINK_LIFETIME_HOURS);
    const link = { id: randomUUID(), userId, country, createdAt: now, expiresAt, arrivedAt: null };
    await insertLink(db, link, deriveToken(context.config, link.id));
    return serializeLink(context, link);
  });
}

export function endTrackingLink(
  context: ServerContext,
  userId: string,
  linkId: string,
  reason: LinkEndReason,
): Promise<void> {
  return runWithUserLock(context.db, userId, async (db) => {
    const now = context.clock.now();
    const liveLink = await findLiveLink(db, userId, now);
    if (reason === 'revoked') await deleteLink(db, userId, linkId);
    else if (liveLink?.id === linkId) await updateLink(db, linkId, { expiresAt: now });
    await deleteUnwatchedRides(db, now, { userId });
  });
}
