import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { postEndpoints, postListEndpoints, postSchema, relationshipEndpoints } from '@kelok/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useFeedPosts } from '@/hooks/queries/usePostLists';
import { useLike } from '@/hooks/queries/usePosts';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';

import { createErrorReply } from '../../../../test/FakeApi';
import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { PostList } from '../PostList';

// FlashList renders rows only once it has native measurements.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: ({ data, renderItem }) =>
    data.map((item) =>
      jest.requireActual('react').cloneElement(renderItem({ item }), { key: item.id }),
    ),
}));
// A hook runs on every render, so these two count the renders of each card and of its like button.
jest.mock('@/hooks/useOutboxEntries', () => {
  const hooks = jest.requireActual('@/hooks/useOutboxEntries');
  return { ...hooks, useFirstOutboxEntry: jest.fn(hooks.useFirstOutboxEntry) };
});
jest.mock('@/hooks/queries/usePosts', () => {
  const hooks = jest.requireActual('@/hooks/queries/usePosts');
  return { ...hooks, useLike: jest.fn(hooks.useLike) };
});

const POSTS = [10, 20, 30].map((likeCount) =>
  postSchema.parse({
    id: randomUUID(),
    author: { id: randomUUID(), username: `rider_${likeCount}`, avatarUrl: null },
    text: 'Good roads today.',
    mentions: [],
    hashtags: [],
    photoUrls: [],
    ride: null,
    group: null,
    likeCount,
    isLiked: false,
    commentCount: 0,
    hidden: false,
    isRemoved: false,
    isEdited: false,
    createdAt: '2026-01-01T00:00:00.000Z',
  }),
);

function Feed() {
  return <PostList {...useFeedPosts()} />;
}

async function renderFeed() {
  const phone = await createSignedInPhone();
  phone.api.setResponse(postListEndpoints.listFeed, { items: POSTS, nextCursor: null });
  phone.api.setResponse(postEndpoints.like, { likeCount: 25, isLiked: true });
  renderOnPhone(phone, <Feed />);
  await screen.findByText('rider_30');
  return phone;
}

async function pressButton(name) {
  fireEvent.press(screen.getByLabelText(name));
  await act(flushPromises);
}

async function blockRider({ accountRuntime: { outbox } }, rider) {
  const change = { userId: rider.id, isBlocked: true, rider };
  await act(() => outbox.enqueue(setBlockedOperation, rider.id, change).then(flushPromises));
}

test('a like renders one row', async () => {
  await renderFeed();
  jest.clearAllMocks();

  await pressButton('Like, 20 likes');
  await screen.findByLabelText('Unlike, 25 likes');

  const renderedIds = new Set([
    ...useFirstOutboxEntry.mock.calls.map(([postId]) => postId),
    ...useLike.mock.calls.map(([post]) => post.id),
  ]);
  expect([...renderedIds]).toEqual([POSTS[1].id]);
});

test('a like shows while offline', async () => {
  const phone = await renderFeed();
  await act(() => phone.setState({ isOnline: false }));

  await pressButton('Like, 20 likes');

  expect(screen.getByLabelText('Unlike, 21 likes')).toBeOnTheScreen();
});

test('likes toggled offline send only the last value', async () => {
  const phone = await renderFeed();
  await act(() => phone.setState({ isOnline: false }));
  await pressButton('Like, 20 likes');
  await pressButton('Unlike, 21 likes');
  await pressButton('Like, 20 likes');

  await act(() => phone.setState({ isOnline: true }));

  expect(phone.api.listRequests(postEndpoints.like)).toHaveLength(1);
  expect(phone.api.listRequests(postEndpoints.unlike)).toHaveLength(0);
});

test('a refused like rolls back', async () => {
  const phone = await renderFeed();
  phone.api.setHandler(postEndpoints.like, () => createErrorReply('forbidden'));

  await pressButton('Like, 20 likes');

  expect(phone.api.listRequests(postEndpoints.like)).toHaveLength(1);
  expect(screen.getByLabelText('Like, 20 likes')).toBeOnTheScreen();
});

test("a block made offline hides the rider's posts", async () => {
  const phone = await renderFeed();
  await act(() => phone.setState({ isOnline: false }));

  await blockRider(phone, POSTS[0].author);

  expect(screen.queryByText('rider_10')).toBeNull();
});

test("a sent block hides the rider's posts when the feed cannot be fetched again", async () => {
  const phone = await renderFeed();
  phone.api.setResponse(relationshipEndpoints.block);
  phone.api.setHandler(postListEndpoints.listFeed, () => new Promise(() => undefined));

  await blockRider(phone, POSTS[0].author);

  expect(phone.accountRuntime.outbox.store.getState().entries).toEqual([]);
  expect(screen.queryByText('rider_10')).toBeNull();
});

test('sharing a post hands over its link and none of its text', async () => {
  const phone = await renderFeed();

  fireEvent.press(screen.getAllByLabelText('Share post')[0]);

  expect(phone.services.shareSheet.store.getState().items).toMatchObject([
    { content: { text: `Post by rider_10 · Kelok\n/post/${POSTS[0].id}` } },
  ]);
});
