import { randomUUID } from 'node:crypto';

import { commentEndpoints, postEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context } = await startTestServer();

async function createCommentedPost() {
  const [author, commenter] = await createUsers(context, 2);
  const post = await createPost(context, author);
  const comment = await createComment(context, commenter, post);
  return { author, commenter, comment, params: { postId: post.id, commentId: comment.id } };
}

async function listComments(viewer, params) {
  return (await callApi(viewer, commentEndpoints.list, { params })).body.items;
}

test('a repeated comment is stored once', async () => {
  const { commenter, comment, params } = await createCommentedPost();

  await callApi(commenter, commentEndpoints.create, { params, body: comment });

  expect(await listComments(commenter, params)).toEqual([comment]);
});

test("a blocked rider's comment is neither listed nor counted", async () => {
  const { commenter, params } = await createCommentedPost();
  const viewer = await createUser(context);

  await createBlock(context, viewer, commenter);

  expect(await listComments(viewer, params)).toEqual([]);
  expect((await callApi(viewer, postEndpoints.get, { params })).body.commentCount).toBe(0);
});

test('a rider who cannot see a post gets none of its comments', async () => {
  const { author, params } = await createCommentedPost();
  const viewer = await createUser(context);

  await createBlock(context, author, viewer);

  expect(await listComments(viewer, params)).toEqual([]);
});

test('a blocked rider cannot comment', async () => {
  const { author, commenter, params } = await createCommentedPost();
  await createBlock(context, author, commenter);
  const body = { id: randomUUID(), text: 'Again' };

  expect((await callApi(commenter, commentEndpoints.create, { params, body })).status).toBe(404);
});

test('a rider edits an own comment', async () => {
  const { author, commenter, params } = await createCommentedPost();

  await callApi(commenter, commentEndpoints.update, { params, body: { text: 'Corrected' } });

  expect(await listComments(author, params)).toMatchObject([{ text: 'Corrected', isEdited: true }]);
});

test('a rider deletes an own comment', async () => {
  const { author, commenter, params } = await createCommentedPost();

  await callApi(commenter, commentEndpoints.delete, { params });

  expect(await listComments(author, params)).toEqual([]);
});

test.each(['update', 'delete'])("another rider's %s changes nothing", async (name) => {
  const { author, comment, params } = await createCommentedPost();

  await callApi(author, commentEndpoints[name], { params, body: { text: 'Replaced' } });

  expect(await listComments(author, params)).toEqual([comment]);
});
