import { accountEndpoints, commentEndpoints, postEndpoints, postListEndpoints } from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, listNotifications } = await startTestServer();

let author, commenter, rider, text;
beforeEach(async () => {
  [author, commenter, rider] = await createUsers(context, 3);
  text = `Hi @${rider.username}`;
});

async function listMentions(user) {
  const params = { userId: user.id };
  return (await callApi(user, postListEndpoints.listByMention, { params })).body.items;
}

function editPost(post, newText) {
  const input = { params: { postId: post.id }, body: { text: newText } };
  return callApi(author, postEndpoints.update, input);
}

test('a mention lists the post and notifies the rider', async () => {
  const post = await createPost(context, author, { text });

  expect(await listMentions(rider)).toEqual([{ ...post, mentioningComment: null }]);
  expect(await listNotifications(rider)).toMatchObject([{ type: 'mention', refId: post.id }]);
});

test('a post is listed once, with its newest mentioning comment', async () => {
  const post = await createPost(context, author, { text });

  const comment = await createComment(context, commenter, post, text);

  expect(await listMentions(rider)).toMatchObject([{ id: post.id, mentioningComment: comment }]);
});

test('a mention follows a rename, and not the next owner of the username', async () => {
  await createPost(context, author, { text });

  await callApi(rider, accountEndpoints.update, { body: { username: 'renamed' } });
  await createUser(context, { username: rider.username, email: 'next@kelok.test' });

  expect(await listMentions(rider)).toMatchObject([
    { text: 'Hi @renamed', mentions: [{ id: rider.id, username: 'renamed' }] },
  ]);
});

test("a blocked rider's mention under a third rider's post gives nothing", async () => {
  await createBlock(context, rider, commenter);

  await createComment(context, commenter, await createPost(context, author), text);

  expect(await listMentions(rider)).toEqual([]);
  expect(await context.db('notifications').where({ userId: rider.id })).toEqual([]);
});

test('a mention does not reveal a post that the rider cannot see', async () => {
  await createBlock(context, author, rider);

  await createComment(context, commenter, await createPost(context, author), text);

  expect(await listMentions(rider)).toEqual([]);
  expect(await listNotifications(rider)).toEqual([]);
});

test('an edit that removes a mention withdraws it', async () => {
  await editPost(await createPost(context, author, { text }), 'Rode alone');

  expect(await listMentions(rider)).toEqual([]);
  expect(await listNotifications(rider)).toEqual([]);
});

test('an edit that keeps a mention updates its one notification', async () => {
  await editPost(await createPost(context, author, { text }), `${text} again`);

  expect(await listNotifications(rider)).toMatchObject([{ detail: `${text} again` }]);
});

test("a like and a comment notify the post's author", async () => {
  const post = await createPost(context, author);

  await callApi(rider, postEndpoints.like, { params: { postId: post.id } });
  await createComment(context, commenter, post);

  expect(await listNotifications(author)).toMatchObject([{ type: 'comment' }, { type: 'like' }]);
});

test("a comment that mentions the post's author notifies once", async () => {
  await createComment(context, commenter, await createPost(context, rider), text);

  expect(await listNotifications(rider)).toMatchObject([{ type: 'mention' }]);
});

test('deleting a comment withdraws its notifications', async () => {
  const comment = await createComment(context, commenter, await createPost(context, author), text);

  await callApi(commenter, commentEndpoints.delete, { params: { commentId: comment.id } });

  expect(await listNotifications(rider)).toEqual([]);
  expect(await listNotifications(author)).toEqual([]);
});
