import {
  findCountryByTimeZone,
  linkEndReasonSchema,
  trackingEndpoints,
  type LinkEndReason,
  type SupportedCountry,
  type TrackingLink,
} from '@kelok/core';
import { getCalendars } from 'expo-localization';
import { z } from 'zod';

import type { SafetyContext } from '@/lib/safety/SafetyRuntime';
import { FileBackedStore } from '@/storage/FileBackedStore';

import type { RepeatedRequest } from './RequestRepeater';

const localLinkSchema = z.object({
  id: z.string(),
  url: z.string(),
  expiresAtMs: z.number(),
  /** The ride with which the link ends. Null until one starts. */
  rideId: z.string().nullable(),
  /** Set from the link's end until the server has confirmed it. */
  endReason: linkEndReasonSchema.nullable(),
});
export type LocalLink = z.infer<typeof localLinkSchema>;

export type LinkStatus = 'off' | 'on' | 'ending';

export function getLinkStatus(link: LocalLink | null): LinkStatus {
  if (!link) return 'off';
  return link.endReason ? 'ending' : 'on';
}

export function getCurrentCountry(): SupportedCountry | null {
  return findCountryByTimeZone(getCalendars()[0].timeZone);
}

/** The rider's one tracking link. */
export class TrackingLinkManager extends FileBackedStore<LocalLink | null> {
  constructor(private readonly context: SafetyContext) {
    super(context.files, 'tracking-link.json', localLinkSchema.nullable(), null);
  }

  /** Returns the address to share. Only the server can make one, so this fails with no signal. */
  async createLink(): Promise<string> {
    const body = { country: getCurrentCountry() };
    const link = await this.context.api.call(trackingEndpoints.createLink, { body });
    this.adoptServerState(link);
    return link.url;
  }

  endLink(endReason: LinkEndReason): void {
    const link = this.getValue();
    if (link && !link.endReason) this.setValue({ ...link, endReason });
  }

  adoptServerState(serverLink: TrackingLink | null): void {
    if (serverLink?.id === this.getValue()?.id) return;
    if (!serverLink) return this.setValue(null);
    const { id, url, remainingMs } = serverLink;
    const expiresAtMs = this.context.services.clock.now() + remainingMs;
    this.setValue({ id, url, expiresAtMs, rideId: null, endReason: null });
  }

  /** Binds the link to the current ride, and ends it when that ride or its lifetime is over. */
  checkExpiry(): void {
    const link = this.getValue();
    if (!link || link.endReason) return;
    const rideId = this.context.recorder.store.getState().ride?.rideId ?? null;
    const isRideOver = link.rideId !== null && link.rideId !== rideId;
    const isExpired = this.context.services.clock.now() >= link.expiresAtMs;
    if (isRideOver || isExpired) this.endLink('rideEnded');
    else if (link.rideId !== rideId) this.setValue({ ...link, rideId });
  }

  getRequest(): RepeatedRequest | null {
    const link = this.getValue();
    if (!link?.endReason) return null;
    const { id, endReason } = link;
    return { key: id, send: () => this.submitEnd(id, endReason) };
  }

  private async submitEnd(linkId: string, reason: LinkEndReason): Promise<void> {
    await this.context.api.call(trackingEndpoints.endLink, {
      params: { linkId },
      body: { reason },
    });
    if (this.getValue()?.id === linkId) this.setValue(null);
  }
}
