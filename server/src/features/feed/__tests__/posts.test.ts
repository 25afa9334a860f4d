import { randomUUID } from 'node:crypto';

import { parsePhotoUrl, postEndpoints, postListEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createPost } from '../../../../../dev/seed/factories/posts';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { createRide } from '../../rides/rideService';

const { callApi, context, url } = await startTestServer();
const author = await createUser(context);
const stranger = await createUser(context);

function callOnPost(user, name, post, body = undefined) {
  return callApi(user, postEndpoints[name], { params: { postId: post.id }, body });
}

function sendPost(fields) {
  return callApi(author, postEndpoints.create, { body: { id: randomUUID(), text: '', ...fields } });
}

async function createPhotoIds(owner, length) {
  const photos = await Promise.all(Array.from({ length }, () => createPhoto(context, owner)));
  return photos.map(({ id }) => id);
}

async function createPostWithRide(owner, visibility) {
  const ride = await createRide(context, owner, createRideUpload({ visibility }));
  return { ride, post: await createPost(context, author, { rideId: ride.id }) };
}

test('concurrent requests with one id store one post', async () => {
  const fields = { id: randomUUID(), text: 'Sent twice #once' };

  const responses = await Promise.all([sendPost(fields), sendPost(fields)]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await context.db('posts').where({ text: fields.text })).toHaveLength(1);
});

test('returns five photos in their order', async () => {
  const photoIds = await createPhotoIds(author, 5);

  const { body } = await sendPost({ photoIds });

  expect(body.photoUrls.map((url) => parsePhotoUrl(url).id)).toEqual(photoIds);
});

test('refuses a sixth photo', async () => {
  const { body } = await sendPost({ photoIds: await createPhotoIds(author, 6) });

  expect(body).toMatchObject({ code: 'invalid_request', details: { fields: ['photoIds'] } });
});

test("refuses another rider's photo", async () => {
  const { body } = await sendPost({ photoIds: await createPhotoIds(stranger, 1) });

  expect(body.code).toBe('photo_not_found');
});

test('refuses a post with no content', async () => {
  expect((await sendPost({ text: ' \n' })).status).toBe(400);
});

test.each(['private', 'followers'])('a stranger gets no trace of a %s ride', async (visibility) => {
  const { ride, post } = await createPostWithRide(author, visibility);

  const { body } = await callOnPost(stranger, 'get', post);

  expect(body.ride).toBeNull();
  expect(JSON.stringify(body)).not.toContain(ride.id);
});

test('a stranger gets a public ride with its ends trimmed', async () => {
  const { ride, post } = await createPostWithRide(author, 'public');

  const { body } = await callOnPost(stranger, 'get', post);

  expect(body.ride.outline).toEqual(ride.sharedView.outline);
});

test("a post never shows another rider's ride", async () => {
  const { post } = await createPostWithRide(stranger, 'public');

  expect(post.ride).toBeNull();
});

test('an edit moves the post to its new tag', async () => {
  const post = await createPost(context, author, { text: '#before' });

  await callOnPost(author, 'update', post, { text: '#after' });

  const listTag = (tag) => callApi(stranger, postListEndpoints.listByTag, { params: { tag } });
  expect((await listTag('before')).body.items).toEqual([]);
  expect((await listTag('after')).body.items).toMatchObject([{ id: post.id, isEdited: true }]);
});

test('an update that changes nothing does not mark the post as edited', async () => {
  const fields = { text: 'Dry all day', photoIds: await createPhotoIds(author, 1) };
  const post = await createPost(context, author, fields);

  expect((await callOnPost(author, 'update', post, fields)).body.isEdited).toBe(false);
});

test('the page of a shared link opens the app and reveals nothing of the post', async () => {
  const post = await createPost(context, author);
  const unknownId = randomUUID();
  const fetchPage = async (postId) => (await fetch(`${url}/post/${postId}`)).text();

  const page = await fetchPage(post.id);

  expect(page).toContain(`href="kelok://post/${post.id}"`);
  expect(page.replace(post.id, unknownId)).toBe(await fetchPage(unknownId));
});

test.each(['update', 'delete'])("a stranger's %s changes nothing", async (name) => {
  const post = await createPost(context, author);

  await callOnPost(stranger, name, post, { text: 'Replaced' });

  expect((await callOnPost(author, 'get', post)).body).toEqual(post);
});

test('a deleted post returns 404', async () => {
  const post = await createPost(context, author);

  await callOnPost(author, 'delete', post);

  expect((await callOnPost(author, 'get', post)).status).toBe(404);
});

test('concurrent and repeated likes count once per rider', async () => {
  const post = await createPost(context, author);
  const riders = await createUsers(context, 6);

  const responses = await Promise.all(
    [...riders, ...riders].map((rider) => callOnPost(rider, 'like', post)),
  );

  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  expect((await callOnPost(author, 'get', post)).body.likeCount).toBe(6);
});

test('a repeated unlike subtracts once', async () => {
  const post = await createPost(context, author);
  await callOnPost(author, 'like', post);
  await callOnPost(stranger, 'like', post);

  await Promise.all([1, 2].map(() => callOnPost(stranger, 'unlike', post)));

  const { body } = await callOnPost(stranger, 'get', post);
  expect(body).toMatchObject({ likeCount: 1, isLiked: false });
});

test('the like of a purged account leaves the count', async () => {
  const post = await createPost(context, author);
  const rider = await createUser(context);
  await callOnPost(rider, 'like', post);

  await context.db('users').where({ id: rider.id }).delete();

  expect((await callOnPost(author, 'get', post)).body.likeCount).toBe(0);
});

test.each(['get', 'like'])('%s returns 404 to a blocked rider', async (name) => {
  const post = await createPost(context, author);
  const rider = await createUser(context);
  await createBlock(context, author, rider);

  expect((await callOnPost(rider, name, post)).status).toBe(404);
});
