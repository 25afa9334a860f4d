import { randomUUID } from 'node:crypto';

import { postEndpoints, reportEndpoints } from '@kelok/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { createListing } from '../../../../../dev/seed/factories/listings';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createDecision } from '../../../../../dev/seed/factories/reports';
import { createGroupThread, createMessage } from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { purgeMediaJob } from '../../media/mediaJobs';
import { findOpenCase } from '../reportQueries';

const { callApi, context, fakes } = await startTestServer();
const moderator = await createUser(context, { role: 'moderator' });

let author, reporters;
beforeEach(async () => {
  [author, ...reporters] = await createUsers(context, 4);
});

const CONTENT_FACTORIES = {
  post: (text) => createPost(context, author, { text }),
  comment: async (text) => createComment(context, author, await createPost(context, author), text),
  listing: (title) => createListing(context, author, { title }),
  async message(body) {
    const threadId = await createGroupThread(context, [author, ...reporters]);
    return createMessage(context, author, threadId, { body });
  },
};

async function createTarget(targetType) {
  return { targetType, targetId: (await CONTENT_FACTORIES[targetType]('Buy followers')).id };
}

function sendReport(reporter, target) {
  const body = { ...target, id: randomUUID(), reason: 'spam' };
  return callApi(reporter, reportEndpoints.create, { body });
}

function sendReports(riders, target) {
  return Promise.all(riders.map((rider) => sendReport(rider, target)));
}

async function isHidden({ targetType, targetId }) {
  return (await context.db(`${targetType}s`).where({ id: targetId }).first()).hidden;
}

describe.each(Object.keys(CONTENT_FACTORIES))('a %s', (targetType) => {
  test('is hidden by three concurrent reports', async () => {
    const target = await createTarget(targetType);

    await sendReports(reporters, target);

    expect(await isHidden(target)).toBe(true);
  });

  test('is restored by a dismissal', async () => {
    const target = await createTarget(targetType);
    await sendReports(reporters, target);

    await createDecision(context, moderator, target, { type: 'dismiss' });

    expect(await isHidden(target)).toBe(false);
  });

  test('can be reported after the reporter blocked its author', async () => {
    const target = await createTarget(targetType);
    await createBlock(context, reporters[0], author);

    await sendReport(reporters[0], target);

    expect((await findOpenCase(context.db, target)).snapshots[0].text).toContain('Buy followers');
  });

  test('cannot be reported by a rider whom its author blocked', async () => {
    const target = await createTarget(targetType);
    await createBlock(context, author, reporters[0]);

    expect((await sendReport(reporters[0], target)).status).toBe(404);
  });
});

test('repeated reports by two riders hide nothing', async () => {
  const target = await createTarget('post');

  await sendReports([reporters[0], reporters[0], reporters[0], reporters[1]], target);

  expect(await isHidden(target)).toBe(false);
});

test('a hidden post reaches only its author, as under review', async () => {
  const target = await createTarget('post');
  const input = { params: { postId: target.targetId } };

  await sendReports(reporters, target);

  expect((await callApi(reporters[0], postEndpoints.get, input)).status).toBe(404);
  const { body } = await callApi(author, postEndpoints.get, input);
  expect(body).toMatchObject({ hidden: true, isRemoved: false });
});

test('three reports do not hide a rider', async () => {
  const post = await createPost(context, author);
  const target = { targetType: 'user', targetId: author.id };

  await sendReports(reporters, target);

  const response = await callApi(moderator, postEndpoints.get, { params: { postId: post.id } });
  expect(response.status).toBe(200);
  expect((await findOpenCase(context.db, target)).isAutoHidden).toBe(false);
});

test('the same riders cannot hide unchanged content again after a dismissal', async () => {
  const target = await createTarget('post');
  await sendReports(reporters, target);
  await createDecision(context, moderator, target, { type: 'dismiss' });

  await sendReports(reporters, target);

  expect(await isHidden(target)).toBe(false);
});

test('a rider outside a thread cannot report its message', async () => {
  const target = await createTarget('message');

  expect((await sendReport(await createUser(context), target)).status).toBe(404);
});

test('a rider cannot report own content', async () => {
  expect((await sendReport(author, await createTarget('post'))).status).toBe(403);
});

test('a case keeps each reported version of edited content', async () => {
  const target = await createTarget('post');
  await sendReport(reporters[0], target);
  const edit = { params: { postId: target.targetId }, body: { text: 'Edited' } };
  await callApi(author, postEndpoints.update, edit);

  await sendReport(reporters[1], target);

  const { snapshots } = await findOpenCase(context.db, target);
  expect(snapshots.map(({ text }) => text)).toEqual(['Buy followers', 'Edited']);
});

test('a reported photo outlives the deletion of its post', async () => {
  const photo = await createPhoto(context, author);
  const post = await createPost(context, author, { photoIds: [photo.id] });
  await sendReport(reporters[0], { targetType: 'post', targetId: post.id });
  await callApi(author, postEndpoints.delete, { params: { postId: post.id } });
  fakes.clock.advanceTime(48 * 3_600_000);

  await purgeMediaJob.handleJob(context);

  expect(await context.db('media').where({ id: photo.id })).toHaveLength(1);
});
