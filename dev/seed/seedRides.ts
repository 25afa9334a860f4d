import { randomUUID } from 'node:crypto';

import type { RideFields } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { createPrivacyZone } from '@kelok/server/features/rides/privacyZoneService';
import { createRide } from '@kelok/server/features/rides/rideService';
import { subHours } from 'date-fns';

import { createRoadFixes } from '../tracks/createRoadFixes';
import { ROADS, type Road } from '../tracks/roads';
import { createRideUpload } from './factories/rides';
import type { SeededRiders, SeededUsername } from './seedRiders';

type SeedRide = [rider: SeededUsername, road: Road, ageDays: number, fields: Partial<RideFields>];

const RIDES: SeedRide[] = [
  ['an_tren_deo', ROADS.haiVan, 0, {}],
  ['an_tren_deo', ROADS.lagoon, 2, { difficulty: 'easy', visibility: 'followers' }],
  ['an_tren_deo', ROADS.sonTra, 5, { difficulty: 'hard', visibility: 'private' }],
  ['an_tren_deo', ROADS.hoiAn, 13, { difficulty: 'easy' }],
  ['an_tren_deo', ROADS.lagoon, 34, { title: 'Oysters at Lang Co', difficulty: 'easy' }],
  ['an_tren_deo', ROADS.haiVan, 62, { title: 'First time over the pass' }],
  ['an_tren_deo', ROADS.samoeng, 96, { title: 'Holiday on a rented bike' }],
  ['linh_danang', ROADS.haiVan, 0, {}],
  ['linh_danang', ROADS.sonTra, 8, { title: 'Vòng Sơn Trà', difficulty: 'hard', terrain: 'mixed' }],
  ['minh_cb500', ROADS.lagoon, 3, { title: 'Phá Tam Giang', difficulty: 'easy' }],
  ['minh_cb500', ROADS.hoiAn, 10, { title: 'Đi Hội An ăn cao lầu', difficulty: 'easy' }],
  ['minh_cb500', ROADS.baNa, 17, { title: 'Leo dốc Bà Nà', difficulty: 'hard' }],
  ['linh_danang', ROADS.hoaBac, 21, { title: 'Đường đất Hòa Bắc', terrain: 'offroad' }],
  ['ploy_cnx', ROADS.samoeng, 1, { title: 'วนสะเมิงเช้าวันเสาร์' }],
  ['budi_minang', ROADS.kelok44, 4, { difficulty: 'hard' }],
  ['sari_vespa', ROADS.kelok44, 4, { title: 'Maninjau ke Bukittinggi', difficulty: 'hard' }],
  ['jun_rizal', ROADS.marilaque, 6, {}],
  ['aina_kl', ROADS.fraser, 7, {}],
];

export async function seedRides(context: ServerContext, riders: SeededRiders): Promise<void> {
  await createPrivacyZone(context, riders.an_tren_deo, {
    id: randomUUID(),
    name: 'Home',
    lat: 16.06,
    lng: 108.245,
  });
  for (const [rider, road, ageDays, fields] of RIDES) {
    const startTimeMs = subHours(context.clock.now(), ageDays * 24 + 3).getTime();
    const upload = createRideUpload(
      { title: road.name, visibility: 'public', ...fields },
      createRoadFixes(road, startTimeMs),
    );
    await createRide(context, riders[rider], upload);
  }
}
