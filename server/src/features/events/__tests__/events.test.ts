import { randomUUID } from 'node:crypto';

import { eventEndpoints, MAX_PARTICIPANT_COUNT } from '@kelok/core';
import { addDays, hoursToMilliseconds, subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';

import {
  createEventFields,
  createLiveRide,
  createPlannedEvent,
} from '../../../../../dev/seed/factories/events';
import { addGroupMember, createGroup } from '../../../../../dev/seed/factories/groups';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { endMembership } from '../../groups/membershipChanges';
import { endExpiredEventsJob, sendEventRemindersJob } from '../eventJobs';

const { context, callApi, fakes, listNotificationTypes } = await startTestServer();

/** `participant` has joined the event; `member` has joined only its group. */
async function createScenario({ visibility = 'public', ...fields } = {}) {
  const [admin, participant, member, stranger] = await createUsers(context, 4);
  const group = await createGroup(context, admin, { visibility, members: [participant, member] });
  const event = await createPlannedEvent(context, admin, {
    groupId: group.id,
    participants: [participant],
    ...fields,
  });
  const params = { eventId: event.id, groupId: group.id };
  const callEvent = (user, name, body) => callApi(user, eventEndpoints[name], { params, body });
  return { admin, participant, member, stranger, group, event, callEvent };
}

describe('planning', () => {
  test('tells members of a new event once, however often it is sent', async () => {
    const { admin, member, event, callEvent } = await createScenario();

    await callEvent(admin, 'create', event);

    expect(await listNotificationTypes(member)).toEqual(['event_planned']);
  });

  test.each(['create', 'update', 'setState'])('refuses %s to a member', async (name) => {
    const { participant, event, callEvent } = await createScenario();

    const { body } = await callEvent(participant, name, {
      ...event,
      id: randomUUID(),
      state: 'live',
    });

    expect(body.code).toBe('not_group_admin');
  });

  test('refuses an event that is already over', async () => {
    const { admin, event, callEvent } = await createScenario();
    const startsAt = subDays(context.clock.now(), 1).toISOString();

    const { body } = await callEvent(admin, 'create', { ...event, id: randomUUID(), startsAt });

    expect(body.code).toBe('event_in_past');
  });

  test('tells a participant of a change, even one who blocked the admin', async () => {
    const { admin, participant, event, callEvent } = await createScenario();
    await createBlock(context, participant, admin);

    await callEvent(admin, 'update', { ...event, meetText: 'The other bridge' });

    expect(await listNotificationTypes(participant)).toEqual(['event_changed']);
  });

  test('does not announce an edit that changes nothing', async () => {
    const { admin, participant, event, callEvent } = await createScenario();

    await callEvent(admin, 'update', event);

    expect(await listNotificationTypes(participant)).toEqual(['event_planned']);
  });

  test('tells participants of a cancellation', async () => {
    const { admin, participant, callEvent } = await createScenario();

    await callEvent(admin, 'setState', { state: 'cancelled' });

    expect(await listNotificationTypes(participant)).toEqual(['event_cancelled']);
  });

  test('refuses to start a meetup', async () => {
    const { admin, callEvent } = await createScenario({ isGroupRide: false });

    const { body } = await callEvent(admin, 'setState', { state: 'live' });

    expect(body.code).toBe('event_state_conflict');
  });

  test('refuses to restart an ended ride', async () => {
    const { admin, callEvent } = await createScenario();
    await callEvent(admin, 'setState', { state: 'live' });
    await callEvent(admin, 'setState', { state: 'ended' });

    const { body } = await callEvent(admin, 'setState', { state: 'live' });

    expect(body.code).toBe('event_state_conflict');
  });
});

describe('deadlines', () => {
  async function runJobAfter(job, hourCount) {
    fakes.clock.advanceTime(hoursToMilliseconds(hourCount));
    await job.handleJob(context, {});
  }

  test.each([
    [22.9, ['event_planned']],
    [23.1, ['event_reminder', 'event_planned']],
  ])('%f of 24 hours after planning, a participant has %j', async (hourCount, expected) => {
    const { participant } = await createScenario();

    await runJobAfter(sendEventRemindersJob, hourCount);

    expect(await listNotificationTypes(participant)).toEqual(expected);
  });

  test('postponing an event postpones its reminder', async () => {
    const { admin, callEvent } = await createScenario();
    await callEvent(
      admin,
      'update',
      createEventFields(context, { startsAt: addDays(context.clock.now(), 2).toISOString() }),
    );

    await runJobAfter(sendEventRemindersJob, 24);

    expect(await listNotificationTypes(admin)).toEqual([]);
  });

  test.each([
    [11.9, 'live'],
    [12, 'ended'],
  ])('%f hours after it was started, a ride is %s', async (hourCount, expected) => {
    const { admin, callEvent } = await createScenario();
    await callEvent(admin, 'setState', { state: 'live' });

    await runJobAfter(endExpiredEventsJob, hourCount);

    expect((await callEvent(admin, 'get')).body.state).toBe(expected);
  });
});

describe('participation', () => {
  test('a member sees the participants before joining', async () => {
    const { admin, participant, member, callEvent } = await createScenario();

    const { body } = await callEvent(member, 'get');

    expect(body.participants).toEqual(
      [admin, participant].map(({ id, username }) => ({ id, username, avatarUrl: null })),
    );
  });

  test('a blocked participant is neither listed nor counted', async () => {
    const { admin, participant, member, callEvent } = await createScenario();
    await createBlock(context, participant, member);

    const { body } = await callEvent(member, 'get');

    expect(body).toMatchObject({ participantCount: 1, participants: [{ id: admin.id }] });
  });

  test.each(['get', 'listByGroup', 'join'])(
    '%s returns 404 outside a private group',
    async (name) => {
      const { stranger, callEvent } = await createScenario({ visibility: 'private' });

      expect((await callEvent(stranger, name)).status).toBe(404);
    },
  );

  test("joining a public group's event requires membership", async () => {
    const { stranger, callEvent } = await createScenario();

    expect((await callEvent(stranger, 'join')).body.code).toBe('not_group_member');
  });

  test('refuses to join a cancelled event', async () => {
    const { admin, member, callEvent } = await createScenario();
    await callEvent(admin, 'setState', { state: 'cancelled' });

    expect((await callEvent(member, 'join')).body.code).toBe('event_state_conflict');
  });

  test('admits one of two riders who take the last slot at once', async () => {
    const { member, stranger, group, event, callEvent } = await createScenario();
    await addGroupMember(context, group, stranger);
    const others = await createUsers(context, MAX_PARTICIPANT_COUNT - 3);
    await context
      .db('participants')
      .insert(others.map(({ id }) => ({ eventId: event.id, userId: id, joinedAt: new Date() })));

    const responses = await Promise.all([callEvent(member, 'join'), callEvent(stranger, 'join')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test("a removed member keeps no notification of the group's events", async () => {
    const { member, group } = await createScenario({ visibility: 'private' });

    await endMembership(context, context.db, { groupId: group.id, userId: member.id }, 'removed');

    expect(await listNotificationTypes(member)).toEqual([]);
  });
});

describe('lists', () => {
  test('lists the joined events, a live ride first', async () => {
    const { admin, participant, event, group } = await createScenario();
    await createPlannedEvent(context, admin, { groupId: group.id });
    const startsAt = addDays(context.clock.now(), 3).toISOString();
    const ride = await createLiveRide(context, admin, { startsAt, participants: [participant] });

    const { body } = await callApi(participant, eventEndpoints.listOwn);

    expect(body.items.map(({ id }) => id)).toEqual([ride.id, event.id]);
  });

  test.each([
    ['upcoming', ['planned']],
    ['past', ['cancelled']],
  ])("lists a group's %s events", async (period, expected) => {
    const { admin, group, callEvent } = await createScenario();
    await createPlannedEvent(context, admin, { groupId: group.id });
    await callEvent(admin, 'setState', { state: 'cancelled' });

    const { body } = await callApi(admin, eventEndpoints.listByGroup, {
      params: { groupId: group.id },
      query: { period },
    });

    expect(body.items.map(({ state }) => state)).toEqual(expected);
  });
});
