import { randomUUID } from 'node:crypto';

import {
  accountEndpoints,
  authEndpoints,
  chatEndpoints,
  platformAuthEndpoints,
  postEndpoints,
  profileEndpoints,
  SOCKET_CLOSE_CODES,
} from '@kelok/core';
import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { createLiveRide } from '../../../../../dev/seed/factories/events';
import { createGroup } from '../../../../../dev/seed/factories/groups';
import { createListing } from '../../../../../dev/seed/factories/listings';
import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createPushToken } from '../../../../../dev/seed/factories/pushTokens';
import { createFollow } from '../../../../../dev/seed/factories/relationships';
import { createReport } from '../../../../../dev/seed/factories/reports';
import {
  createDirectThread,
  createListingThread,
  createMessage,
} from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../../../../dev/seed/testLogins';
import { createAlertScenario, waitForDispatcher } from '../../../../test/alertScenario';
import { createCheckInScenario } from '../../../../test/checkInScenario';
import { startTestServer } from '../../../../test/startTestServer';
import { updateProfile } from '../../account/accountService';
import { answerOffer } from '../../chat/offerService';
import { createTrackingLink } from '../../checkIn/trackingLinkService';
import { setMembershipState } from '../../groups/membershipChanges';
import { runWithGroupLock } from '../../groups/runWithGroupLock';
import { transitionMembership } from '../../groups/transitionMembership';
import { findOpenCase } from '../../moderation/reportQueries';
import { deleteAccountJob } from '../deleteAccount';
import { purgeAccountsJob } from '../purgeAccountsJob';

const server = await startTestServer();
const { callApi, context, fakes, url, openSocket } = server;
const { db } = context;

async function deleteAccount(user) {
  expect((await callApi(user, accountEndpoints.delete)).status).toBe(204);
}

async function signInWithApple(sub, email = `${sub}@kelok.test`) {
  const { body: challenge } = await callApi(null, platformAuthEndpoints.createAppleChallenge);
  const claims = { sub, email, nonce: challenge.nonceHash };
  const body = {
    ...(await fakes.identity.issueTokens('apple', claims)),
    provider: 'apple',
    nonce: challenge.nonce,
    consent: { birthDate: '1994-03-12', legalAccepted: true, language: 'en' },
  };
  return (await callApi(null, platformAuthEndpoints.signIn, { body })).body;
}

async function createOffer(buyer, listing) {
  const threadId = await createListingThread(context, buyer, listing);
  return createMessage(context, buyer, threadId, { offer: { amountMinor: 1000, currency: 'VND' } });
}

describe('the account', () => {
  test('gets a 401 that names the deletion', async () => {
    const user = await createUser(context);

    await deleteAccount(user);

    expect(await callApi(user, accountEndpoints.get)).toMatchObject({
      status: 401,
      body: { details: { isAccountDeleted: true } },
    });
  });

  test('cannot sign in', async () => {
    const user = await createUser(context);

    await deleteAccount(user);

    const body = { email: user.email, password: TEST_PASSWORD };
    expect((await callApi(null, authEndpoints.signIn, { body })).body.code).toBe(
      'invalid_credentials',
    );
  });

  test('loses its sockets', async () => {
    const user = await createUser(context);
    const socket = await openSocket(user);

    await deleteAccount(user);

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.reauthenticate);
  });

  test('loses its push tokens', async () => {
    const user = await createUser(context);
    const token = await createPushToken(context, user);

    await deleteAccount(user);

    expect(await db('push_tokens').where({ token })).toEqual([]);
  });

  test('can be deleted while suspended', async () => {
    const user = await createUser(context, {
      status: 'suspended',
      suspendedUntil: addDays(new Date(), 1),
    });

    expect((await callApi(user, accountEndpoints.delete)).status).toBe(204);
  });

  test('frees its username', async () => {
    const [user, other] = await createUsers(context, 2);

    await deleteAccount(user);

    const body = { username: user.username };
    expect((await callApi(other, accountEndpoints.update, { body })).body).toMatchObject(body);
  });

  test('frees its identity for a new account', async () => {
    const sub = randomUUID();
    const session = await signInWithApple(sub);

    await deleteAccount(session);

    expect((await signInWithApple(sub)).account.id).not.toBe(session.account.id);
  });

  test.each([
    ['subject with another address', (sub) => signInWithApple(sub, `relay.${sub}@kelok.test`)],
    ['address with another subject', (sub) => signInWithApple(randomUUID(), `${sub}@kelok.test`)],
  ])('leaves its ban on the same %s', async (_title, signInAgain) => {
    const sub = randomUUID();
    const { id } = (await signInWithApple(sub)).account;
    await db('users').where({ id }).update({ status: 'banned' });

    await deleteAccountJob.handleJob(context, { userId: id });
    server.advanceMinutes(11);
    await purgeAccountsJob.handleJob(context);
    fakes.clock.resetTime();

    expect((await signInAgain(sub)).code).toBe('account_banned');
  });

  test('has its Apple token revoked', async () => {
    const sub = randomUUID();

    await deleteAccount(await signInWithApple(sub));

    await expect.poll(() => fakes.identity.revokedSubjects).toContain(sub);
  });
});

describe('a request in flight', () => {
  function listWaitingLocks() {
    return db('pg_stat_activity')
      .whereRaw('datname = current_database()')
      .where({ wait_event: 'advisory' });
  }

  test.each([
    ['create a tracking link', ({ id }) => createTrackingLink(context, id, null)],
    ['take a username', ({ id, username }) => updateProfile(context, id, { username })],
  ])('cannot %s after the deletion', async (_title, finishRequest) => {
    const user = await createUser(context);

    await deleteAccount(user);

    await expect(finishRequest(user)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('that notifies the rider does not deadlock with the deletion', async () => {
    const [admin, user] = await createUsers(context, 2);
    const { id: groupId } = await createGroup(context, admin, { members: [user] });
    const promotion = { state: 'active', role: 'admin' };
    let deletion;

    await runWithGroupLock(db, groupId, async (transaction) => {
      deletion = callApi(user, accountEndpoints.delete);
      await expect.poll(listWaitingLocks).toHaveLength(1);
      await transitionMembership(context, transaction, { groupId, userId: user.id }, promotion);
    });

    expect((await deletion).status).toBe(204);
  });
});

describe('safety', () => {
  test('emergency contacts are erased', async () => {
    const { user, contact } = await createAlertScenario(server);

    await deleteAccount(user);

    expect(await db('emergency_contacts').where({ id: contact.id })).toEqual([]);
  });

  test('a counting alert is never sent', async () => {
    const { user, submitAlert, listAttempts } = await createAlertScenario(server);
    await submitAlert({ kind: 'crash', state: 'counting' });

    await deleteAccount(user);

    fakes.clock.advanceTime(180_000);
    await waitForDispatcher(server);
    expect(listAttempts()).toEqual([]);
  });

  test('an armed check-in never becomes overdue', async () => {
    const { user, submitCheckIn, listAttempts } = await createCheckInScenario(server);
    await submitCheckIn();

    await deleteAccount(user);

    fakes.clock.advanceTime(2 * 3_600_000);
    await waitForDispatcher(server);
    expect(listAttempts()).toEqual([]);
  });

  test('a tracking link gives the page of an unknown link', async () => {
    const { user, createLink, sendReport } = await createCheckInScenario(server);
    const link = await createLink();
    await sendReport();

    await deleteAccount(user);

    expect(await (await fetch(link.url)).text()).toBe(
      await (await fetch(`${url}/t/unknown`)).text(),
    );
  });

  test('the rider leaves a live group ride', async () => {
    const [admin, user] = await createUsers(context, 2);
    await createLiveRide(context, admin, { participants: [user] });

    await deleteAccount(user);

    expect(await db('participants').where({ userId: user.id })).toEqual([]);
  });
});

describe('other riders', () => {
  test("get 404 for the rider's post", async () => {
    const [user, other] = await createUsers(context, 2);
    const params = { postId: (await createPost(context, user)).id };

    await deleteAccount(user);

    expect((await callApi(other, postEndpoints.get, { params })).status).toBe(404);
  });

  test("no longer count the rider's like and comment", async () => {
    const [user, author] = await createUsers(context, 2);
    const post = await createPost(context, author);
    const params = { postId: post.id };
    await callApi(user, postEndpoints.like, { params });
    await createComment(context, user, post);

    await deleteAccount(user);

    expect((await callApi(author, postEndpoints.get, { params })).body).toMatchObject({
      likeCount: 0,
      commentCount: 0,
    });
  });

  test('no longer count the rider as a follower', async () => {
    const [user, followee] = await createUsers(context, 2);
    await createFollow(context, user, followee);

    await deleteAccount(user);

    const params = { userId: followee.id };
    expect((await callApi(followee, profileEndpoints.get, { params })).body.followerCount).toBe(0);
  });

  test("lose a notification that leads to the rider's post", async () => {
    const [user, commenter, mentioned] = await createUsers(context, 3);
    await createComment(
      context,
      commenter,
      await createPost(context, user),
      `@${mentioned.username}`,
    );

    await deleteAccount(user);

    expect(await db('notifications').where({ userId: mentioned.id, withdrawn: false })).toEqual([]);
  });

  test('lose the unread badge of a direct thread while connected', async () => {
    const [user, peer] = await createUsers(context, 2);
    const threadId = await createDirectThread(context, user, peer);
    await createMessage(context, user, threadId);
    const socket = await openSocket(peer);

    await deleteAccount(user);

    expect(await socket.waitForEvents('thread_changed')).toMatchObject([{ threadId }]);
    expect((await callApi(peer, chatEndpoints.countUnreadThreads)).body.threadCount).toBe(0);
  });

  test('take over the group of its last admin', async () => {
    const [admin, member] = await createUsers(context, 2);
    const { id: groupId } = await createGroup(context, admin, { members: [member] });

    await deleteAccount(admin);

    expect(await db('group_members').where({ groupId })).toMatchObject([
      { userId: member.id, role: 'admin' },
    ]);
    expect(await db('groups').where({ id: groupId }).pluck('memberCount')).toEqual([1]);
  });

  test('keep a group with a banned admin that the rider only asked to join', async () => {
    const [admin, user] = await createUsers(context, 2);
    const { id: groupId } = await createGroup(context, admin);
    await setMembershipState(context, db, { groupId, userId: user.id }, 'requested');
    await db('users').where({ id: admin.id }).update({ status: 'banned' });

    await deleteAccount(user);

    expect(await db('groups').where({ id: groupId })).toHaveLength(1);
  });

  test("keep their open report of the rider's group in the queue", async () => {
    const [admin, member, reporter] = await createUsers(context, 3);
    const group = await createGroup(context, admin, { members: [member] });
    const target = { targetType: 'group', targetId: group.id };
    await createReport(context, reporter, target);

    await deleteAccount(admin);

    expect((await findOpenCase(db, target)).authorId).toBe(member.id);
  });

  test.each([
    ['the buyer who holds it', 0, 'active'],
    ['another buyer', 1, 'reserved'],
  ])(
    'keep a correct reservation after the deletion of %s',
    async (_buyer, buyerIndex, expectedState) => {
      const [seller, ...buyers] = await createUsers(context, 3);
      const listing = await createListing(context, seller);
      const offer = await createOffer(buyers[0], listing);
      await createOffer(buyers[1], listing);
      await answerOffer(context, seller.id, offer.id, 'accepted');

      await deleteAccount(buyers[buyerIndex]);

      expect(await db('listings').where({ id: listing.id }).pluck('state')).toEqual([
        expectedState,
      ]);
    },
  );
});
