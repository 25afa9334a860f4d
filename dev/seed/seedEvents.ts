import type { EventFields } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { setEventState } from '@kelok/server/features/events/eventService';
import { awardAchievements } from '@kelok/server/features/profiles/achievementService';
import { addDays, differenceInHours, roundToNearestHours } from 'date-fns';

import { createPastContext } from './createPastContext';
import { createLiveRide, createPlannedEvent } from './factories/events';
import type { SeededRiders, SeededUsername } from './seedRiders';

const ANNOUNCEMENT_AGE_HOURS = 30;

interface SampleEvent extends Omit<EventFields, 'startsAt'> {
  groupName: string;
  leadDays: number;
  /** At UTC+7, the offset of every sample town. */
  time: string;
  usernames: [admin: SeededUsername, ...participants: SeededUsername[]];
}

const SAMPLE_EVENTS: SampleEvent[] = [
  {
    groupName: 'Da Nang Riders',
    title: 'Over the pass for Lang Co oysters',
    leadDays: 3,
    time: '05:30',
    meetLat: 16.1213,
    meetLng: 108.1246,
    meetText: 'Petrol station before Nam O bridge. Full tank and a rain jacket; we leave on time.',
    isGroupRide: true,
    usernames: ['an_tren_deo', 'minh_cb500', 'ploy_cnx', 'budi_minang'],
  },
  {
    groupName: 'Da Nang Riders',
    title: 'Chain care and salt coffee',
    leadDays: 8,
    time: '18:30',
    meetLat: 16.0612,
    meetLng: 108.2297,
    meetText: 'The café under the east end of Dragon Bridge. Bring a rag; we have the lube.',
    isGroupRide: false,
    usernames: ['an_tren_deo', 'linh_danang'],
  },
  {
    groupName: 'Sunmori Ranah Minang',
    title: 'Sunmori ke Kelok 44',
    leadDays: 4,
    time: '06:00',
    meetLat: -0.3052,
    meetLng: 100.3694,
    meetText: 'Kumpul di Jam Gadang. Bensin penuh, sarapan di Maninjau.',
    isGroupRide: true,
    usernames: ['budi_minang', 'sari_vespa', 'aina_kl'],
  },
];

async function getGroupId({ db }: ServerContext, name: string): Promise<string> {
  return (await db('groups').where({ name }).first<{ id: string }>('id')).id;
}

/** Makes the first test login's latest ride part of a group ride that has ended. */
async function seedEndedRide(context: ServerContext, riders: SeededRiders): Promise<void> {
  const { db, clock } = context;
  const admin = riders.an_tren_deo;
  const ride = await db('rides')
    .where({ userId: admin.id })
    .orderBy('startedAt', 'desc')
    .first<{ id: string; title: string; startedAt: Date }>();
  const pastContext = createPastContext(context, differenceInHours(clock.now(), ride.startedAt));
  const { id: eventId } = await createLiveRide(pastContext, admin, {
    groupId: await getGroupId(context, 'Da Nang Riders'),
    title: ride.title,
    startsAt: roundToNearestHours(ride.startedAt).toISOString(),
    participants: [riders.minh_cb500, riders.linh_danang],
  });
  await setEventState(pastContext, { eventId, userId: admin.id }, 'ended');
  await db('rides').where({ id: ride.id }).update({ groupRideId: eventId });
  await db.transaction((transaction) => awardAchievements(pastContext, transaction, admin.id));
}

export async function seedEvents(context: ServerContext, riders: SeededRiders): Promise<void> {
  await seedEndedRide(context, riders);
  for (const {
    groupName,
    leadDays,
    time,
    usernames: [admin, ...participants],
    ...fields
  } of SAMPLE_EVENTS) {
    const date = addDays(context.clock.now(), leadDays).toISOString().slice(0, 10);
    await createPlannedEvent(createPastContext(context, ANNOUNCEMENT_AGE_HOURS), riders[admin], {
      ...fields,
      groupId: await getGroupId(context, groupName),
      startsAt: new Date(`${date}T${time}+07:00`).toISOString(),
      participants: participants.map((username) => riders[username]),
    });
  }
}
