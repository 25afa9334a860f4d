import { randomUUID } from 'node:crypto';

import { postEndpoints } from '@kelok/core';

import { createPost } from '../../dev/seed/factories/posts';
import { createDecision, createReport } from '../../dev/seed/factories/reports';
import { createUser } from '../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { expect, test } from './support/fixtures';

const DAY_MS = 24 * 3_600_000;

async function createReportedPost({ context }, reportCount = 1) {
  const author = await createUser(context);
  const post = await createPost(context, author, { text: 'Buy followers here' });
  const target = { targetType: 'post', targetId: post.id };
  for (let index = 0; index < reportCount; index++) {
    await createReport(context, await createUser(context), target);
  }
  return { author, post, target, moderator: await createUser(context, { role: 'moderator' }) };
}

test('a third report, by long-press, puts a post under review', async ({ openPhone, server }) => {
  const { author, post } = await createReportedPost(server, 2);
  const phone = await openPhone(await createUser(server.context), `/post/${post.id}`);

  await phone.getText(post.text).click({ delay: 900 });
  await phone.tapButton('Report');
  await phone.getByRole('radio', 'Spam').click();
  await phone.getByRole('dialog', 'Report this post').getByLabel('Send report').click();

  await expect(phone.getText('A moderator will take a look')).toBeVisible();
  await expect((await openPhone(author)).getText('Under review')).toBeVisible();
});

test('acceptance 12: Suspend hides the post and stops its author for 7 days', async ({
  openPhone,
  server,
}) => {
  const { author, post, moderator } = await createReportedPost(server, 3);
  const phone = await openPhone(moderator, '/settings');
  await phone.tapButton('Moderation queue');
  const reportCase = phone.getByRole('article').filter({ hasText: author.username });

  await reportCase.getByRole('button', { name: 'Suspend' }).click();
  await phone.tapButton(`Suspend ${author.username}`);

  await expect(reportCase).toHaveCount(0);
  const read = await server.callApi(moderator, postEndpoints.get, { params: { postId: post.id } });
  expect(read.status).toBe(404);
  const body = { id: randomUUID(), text: 'Back again' };
  const { details } = (await server.callApi(author, postEndpoints.create, { body })).body;
  expect((Date.parse(details.suspendedUntil) - Date.now()) / DAY_MS).toBeCloseTo(7);

  const authorPhone = await openPhone(author);
  await authorPhone.tapButton('I understand');
  await expect(authorPhone.getText('Removed by a moderator')).toBeVisible();
  await authorPhone.tapButton('New post');
  await expect(authorPhone.getByRole('heading', 'Account suspended')).toBeVisible();
});

test("a suspended rider's write opens the status screen", async ({ openPhone, server }) => {
  const suspension = { status: 'suspended', suspendedUntil: new Date('2099-03-12T05:00:00Z') };
  const rider = await createUser(server.context, suspension);
  const phone = await openPhone(rider, `/post/${(await createReportedPost(server, 0)).post.id}`);

  await phone.tapButton('Like, 0 likes');

  await expect(phone.getText('Until 12 March 2099')).toBeVisible();
});

test('a warned rider is told why, once', async ({ openPhone, server }) => {
  const { author, target, moderator } = await createReportedPost(server);
  const phone = await openPhone(author);

  await createDecision(server.context, moderator, target, { type: 'warn', reason: 'scam' });

  await expect(phone.getText('Scam or stolen goods')).toBeVisible();
  await phone.tapButton('I understand');
  await phone.getText('Removed by a moderator').waitFor();
  await Promise.all([phone.restartApp(), phone.page.waitForResponse('**/me/sanctions')]);
  await phone.tapButton('New post');
  await expect(phone.getField('Your post')).toBeVisible();
});

test('a banned rider gets the support address at once and at sign-in', async ({
  openPhone,
  server,
}) => {
  const { author, target, moderator } = await createReportedPost(server);
  const phone = await openPhone(author);
  await phone.getButton('Like, 0 likes').waitFor();
  const supportAddress = phone.getText(server.context.config.SUPPORT_EMAIL);

  await createDecision(server.context, moderator, target, { type: 'ban', reason: 'spam' });

  await expect(supportAddress).toBeVisible();
  await phone.tapButton('Back to sign-in');
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapButton('Sign in');
  await expect(supportAddress).toBeVisible();
});

test('a moderator lifts a sanction from the log', async ({ openPhone, server }) => {
  const { author, target, moderator } = await createReportedPost(server);
  await createDecision(server.context, moderator, target, { type: 'suspend', reason: 'spam' });
  const phone = await openPhone(moderator, '/moderation');
  await phone.getByRole('radio', 'Decisions').click();
  const action = phone.getByRole('article').filter({ hasText: author.username });

  await action.getByRole('button', { name: 'Lift' }).click();
  await phone.tapDialogButton('Lift');

  await expect(action).toContainText(`lifted by ${moderator.username}`);
});
