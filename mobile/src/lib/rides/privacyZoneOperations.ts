import { privacyZoneEndpoints, type NewPrivacyZone, type PrivacyZone } from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { rideQueryKeys } from './rideQueryKeys';

function applyZoneChange(
  queryClient: QueryClient,
  updateZones: (zones: PrivacyZone[]) => PrivacyZone[],
): void {
  queryClient.setQueryData<PrivacyZone[]>(
    rideQueryKeys.privacyZones,
    (zones) => zones && updateZones(zones),
  );
  void queryClient.invalidateQueries({ queryKey: rideQueryKeys.privacyZones });
  // A stale copy would still be shown, and shared, with the old trimming.
  void queryClient.resetQueries({ queryKey: rideQueryKeys.details });
}

export const createZoneOperation: OutboxOperation<PrivacyZone & NewPrivacyZone> = {
  type: 'privacyZone.create',
  async send(zone, { api, queryClient }) {
    await api.call(privacyZoneEndpoints.create, { body: zone });
    applyZoneChange(queryClient, (zones) => [zone, ...zones.filter(({ id }) => id !== zone.id)]);
  },
};

export const deleteZoneOperation: OutboxOperation<{ zoneId: string }> = {
  type: 'privacyZone.delete',
  async send(params, { api, queryClient }) {
    await api.call(privacyZoneEndpoints.delete, { params });
    applyZoneChange(queryClient, (zones) => zones.filter(({ id }) => id !== params.zoneId));
  },
};
