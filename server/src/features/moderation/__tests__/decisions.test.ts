import { randomUUID } from 'node:crypto';

import {
  accountEndpoints,
  authEndpoints,
  moderationEndpoints,
  postEndpoints,
  postListEndpoints,
  relationshipEndpoints,
  reportEndpoints,
  SANCTION_TYPES,
} from '@kelok/core';
import { millisecondsInDay } from 'date-fns/constants';
import { beforeEach, expect, test } from 'vitest';

import { createPost } from '../../../../../dev/seed/factories/posts';
import { createReport } from '../../../../../dev/seed/factories/reports';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../../../../dev/seed/testLogins';
import { startTestServer } from '../../../../test/startTestServer';
import { findOpenCase } from '../reportQueries';
import { setRole } from '../setRole';

const { callApi, context, fakes, openSocket } = await startTestServer();
const moderator = await createUser(context, { role: 'moderator' });

let author, reporter;
beforeEach(async () => {
  await context.db('report_cases').delete();
  [author, reporter] = await createUsers(context, 2);
});

async function createCase() {
  const target = { targetType: 'post', targetId: (await createPost(context, author)).id };
  await createReport(context, reporter, target);
  return { id: (await findOpenCase(context.db, target)).id, target };
}

function sendDecision({ id: caseId }, type, user = moderator) {
  const body = { type, reason: 'spam' };
  return callApi(user, moderationEndpoints.decide, { params: { caseId }, body });
}

async function listItems(name, user = moderator) {
  const endpoint = moderationEndpoints[name];
  return endpoint.response.parse((await callApi(user, endpoint, {})).body).items;
}

async function liftAction(type) {
  const action = (await listItems('listActions')).find((item) => item.type === type);
  await callApi(moderator, moderationEndpoints.lift, { params: { actionId: action.id } });
}

async function getAuthorStatus() {
  return (await context.db('users').where({ id: author.id }).first()).status;
}

function getReportedPost(user, { target }) {
  return callApi(user, postEndpoints.get, { params: { postId: target.targetId } });
}

function sendPost() {
  return callApi(author, postEndpoints.create, { body: { id: randomUUID(), text: 'Hello' } });
}

function signInAuthor() {
  const body = { email: author.email, password: TEST_PASSWORD };
  return callApi(null, authEndpoints.signIn, { body });
}

test.each(['listQueue', 'listActions', 'decide', 'lift'])('%s refuses a rider', async (name) => {
  const params = { caseId: randomUUID(), actionId: randomUUID() };

  expect((await callApi(reporter, moderationEndpoints[name], { params })).status).toBe(403);
});

test('setRole opens the queue to a rider', async () => {
  await setRole(context.db, `@${reporter.username.toUpperCase()}`, 'moderator');

  expect(await listItems('listQueue', reporter)).toEqual([]);
});

test('the queue groups reports by target, oldest first', async () => {
  const [first, second] = [await createCase(), await createCase()];

  await createReport(context, await createUser(context), first.target);

  expect(await listItems('listQueue')).toMatchObject([
    { id: first.id, reasons: [{ reason: 'spam', reportCount: 2 }] },
    { id: second.id, reasons: [{ reason: 'spam', reportCount: 1 }] },
  ]);
});

test("a case shows its author's history", async () => {
  await sendDecision(await createCase(), 'warn');

  await createCase();

  expect(await listItems('listQueue')).toMatchObject([{ authorHistory: [{ type: 'warn' }] }]);
});

test.each(SANCTION_TYPES)('%s hides the content and moves the case to the log', async (type) => {
  const reportCase = await createCase();

  await sendDecision(reportCase, type);

  expect((await getReportedPost(reporter, reportCase)).status).toBe(404);
  expect(await listItems('listQueue')).toEqual([]);
  expect(await listItems('listActions')).toMatchObject([
    { type, moderatorUsername: moderator.username },
  ]);
});

test('a repeated decision is logged once', async () => {
  const reportCase = await createCase();

  const responses = await Promise.all([1, 2].map(() => sendDecision(reportCase, 'warn')));

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect(await listItems('listActions')).toHaveLength(1);
});

test('a different decision on a closed case returns case_closed', async () => {
  const reportCase = await createCase();
  await sendDecision(reportCase, 'ban');

  expect((await sendDecision(reportCase, 'dismiss')).body.code).toBe('case_closed');
});

test('a moderator cannot decide a case about their own content', async () => {
  await setRole(context.db, author.username, 'moderator');

  expect((await sendDecision(await createCase(), 'dismiss', author)).status).toBe(403);
});

test('a warning is listed with its reason until it is acknowledged', async () => {
  await sendDecision(await createCase(), 'warn');
  const [warning] = await listItems('listOwnSanctions', author);

  await callApi(author, moderationEndpoints.acknowledge, { params: { actionId: warning.id } });

  expect(warning).toMatchObject({ type: 'warn', reason: 'spam' });
  expect(await listItems('listOwnSanctions', author)).toEqual([]);
});

test.each([
  [403, 7 * millisecondsInDay - 60_000],
  [200, 7 * millisecondsInDay],
])('a post returns %i at %i ms after a suspension', async (expected, elapsedMs) => {
  await sendDecision(await createCase(), 'suspend');

  fakes.clock.advanceTime(elapsedMs);

  expect((await sendPost()).status).toBe(expected);
});

test('a suspended rider can read, report, block and delete', async () => {
  const post = await createPost(context, author);
  await sendDecision(await createCase(), 'suspend');
  const body = { id: randomUUID(), targetType: 'user', targetId: reporter.id, reason: 'spam' };

  const responses = [
    await callApi(author, postListEndpoints.listFeed, {}),
    await callApi(author, reportEndpoints.create, { body }),
    await callApi(author, relationshipEndpoints.block, { params: { userId: reporter.id } }),
    await callApi(author, postEndpoints.delete, { params: { postId: post.id } }),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 204, 204]);
});

test('a ban refuses open sessions and sign-in', async () => {
  await sendDecision(await createCase(), 'ban');

  expect((await callApi(author, accountEndpoints.get, {})).body.code).toBe('account_banned');
  expect((await signInAuthor()).body.code).toBe('account_banned');
});

test('a ban tells an open socket, then closes it', async () => {
  const socket = await openSocket(author);

  await sendDecision(await createCase(), 'ban');

  await socket.closeCode;
  expect(socket.listEvents('account_status')).toHaveLength(1);
});

test('a lifted ban allows sign-in, and revives no session', async () => {
  await sendDecision(await createCase(), 'ban');

  await liftAction('ban');

  expect((await callApi(author, accountEndpoints.get, {})).status).toBe(401);
  expect((await signInAuthor()).status).toBe(200);
});

test.each([
  ['warn', 'suspend', 'suspended'],
  ['dismiss', 'suspend', 'suspended'],
  ['suspend', 'ban', 'banned'],
])('%s after %s leaves the rider %s', async (lighterType, heavierType, expected) => {
  const [first, second] = [await createCase(), await createCase()];
  await sendDecision(first, heavierType);

  await sendDecision(second, lighterType);

  expect(await getAuthorStatus()).toBe(expected);
});

test.each([
  ['ban', 'suspended'],
  ['suspend', 'banned'],
])('lifting the %s of a suspended and banned rider leaves them %s', async (type, expected) => {
  const [first, second] = [await createCase(), await createCase()];
  await sendDecision(first, 'suspend');
  await sendDecision(second, 'ban');

  await liftAction(type);

  expect(await getAuthorStatus()).toBe(expected);
});

test('lifting a suspension restores the content and the right to post', async () => {
  const reportCase = await createCase();
  await sendDecision(reportCase, 'suspend');

  await liftAction('suspend');

  expect((await getReportedPost(reporter, reportCase)).status).toBe(200);
  expect((await sendPost()).status).toBe(200);
});

test('lifting a dismissal reopens the case', async () => {
  const reportCase = await createCase();
  await sendDecision(reportCase, 'dismiss');

  await liftAction('dismiss');

  expect(await listItems('listQueue')).toMatchObject([{ id: reportCase.id }]);
});
