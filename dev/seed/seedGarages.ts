import { REMINDER_PRESETS, type ServiceKind } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { formatISO, subDays } from 'date-fns';

import { createMotorcycle, createReminder, createServiceEntry } from './factories/motorcycles';
import { createSeedPhoto } from './factories/photos';
import type { PictureSubject } from './pictures/pictureSubjects';
import type { SeededRiders, SeededUsername } from './seedRiders';

type SeedMotorcycle = [
  rider: SeededUsername,
  make: string,
  model: string,
  year: number,
  odometerKm: number,
  subject: PictureSubject,
];

const MOTORCYCLES: SeedMotorcycle[] = [
  ['an_tren_deo', 'Kawasaki', 'Z900', 2021, 18_400, 'bike_sport_mountains'],
  ['an_tren_deo', 'Honda', 'Super Cub', 1996, 71_250, 'scooter_cub_coast'],
  ['linh_danang', 'Yamaha', 'XSR155', 2022, 14_100, 'bike_cafe_racer_road'],
  ['minh_cb500', 'Honda', 'CB500X', 2020, 46_800, 'bike_adventure_rocks'],
  ['ploy_cnx', 'Yamaha', 'MT-07', 2023, 9300, 'bike_naked_dusk'],
  ['budi_minang', 'Honda', 'CRF150L', 2019, 33_500, 'bike_dirt_road'],
  ['sari_vespa', 'Vespa', 'Sprint 150', 2018, 21_700, 'scooter_vespa_blue'],
  ['jun_rizal', 'Suzuki', 'V-Strom 250', 2022, 17_900, 'bike_adventure_palms'],
];

const SERVICES: [
  kind: ServiceKind,
  description: string,
  ageDays: number,
  odometerKm: number,
  costVnd: number,
][] = [
  ['chain', '', 40, 18_250, 80_000],
  ['other', 'Front brake pads', 75, 17_600, 950_000],
  ['oil', '10W-40 and a new filter', 110, 15_980, 1_250_000],
  ['road_tax', '', 200, 13_900, 150_000],
];

async function seedServiceLog(context: ServerContext, motorcycle: { id: string }): Promise<void> {
  for (const [kind, description, ageDays, odometerKm, costMinor] of SERVICES) {
    const date = formatISO(subDays(context.clock.now(), ageDays), { representation: 'date' });
    const service = { kind, date, odometerKm };
    await createServiceEntry(context, motorcycle, { ...service, description, costMinor });
    if (kind !== 'other') {
      await createReminder(context, motorcycle, { ...service, ...REMINDER_PRESETS[kind] });
    }
  }
}

/** Runs before the rides are seeded, so that they belong to each rider's first motorcycle. */
export async function seedGarages(context: ServerContext, riders: SeededRiders): Promise<void> {
  for (const [index, seed] of MOTORCYCLES.entries()) {
    const [username, make, model, year, odometerReadingKm, subject] = seed;
    const motorcycle = await createMotorcycle(context, riders[username], {
      make,
      model,
      year,
      odometerReadingKm,
      photo: await createSeedPhoto(context, riders[username], subject),
      createdAt: subDays(context.clock.now(), 210 - index),
    });
    if (index === 0) await seedServiceLog(context, motorcycle);
  }
}
