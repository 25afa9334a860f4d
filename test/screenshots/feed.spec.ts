import { randomUUID } from 'node:crypto';

import { createComment, createPost } from '../../dev/seed/factories/posts';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('feed, post and tag', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/');
  await phone.getText('Clouds lifted').waitFor();
  await captureScreen(phone, 'feed');
  await phone.getText('Clouds lifted').click({ position: { x: 10, y: 10 } });
  await phone.tapButton(new RegExp(`^${translate('feed.like')},`));
  await captureScreen(phone, 'post');
  await phone.getText('สวยมาก').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'post-comments');
  await phone.getField(translate('feed.comment.own')).fill('See you there ');
  await phone.getField(translate('feed.comment.own')).press('@');
  await captureScreen(phone, 'post-comment-mention');
  await phone.tapButton(translate('feed.post.menu'));
  await captureScreen(phone, 'post-menu');
  await phone.tapButton(translate('reports.action'));
  await captureScreen(phone, 'post-report');
  await phone.restartApp('/tag/touring');
  await captureScreen(phone, 'tag');
  await phone.restartApp('/tag/unused');
  await captureScreen(phone, 'tag-empty');
  await phone.restartApp(`/post/${randomUUID()}`);
  await captureScreen(phone, 'post-unavailable');
});

test('feed states', async ({ openSeededPhone, server, captureScreen, captureQueryStates }) => {
  const rider = await createUser(server.context);
  const phone = await openSeededPhone('/', rider.username);
  await captureScreen(phone, 'feed-empty');
  await captureQueryStates(phone, '/', 'feed');
});

test('post under review', async ({ openPhone, server, captureScreen }) => {
  const rider = await createUser(server.context);
  const text = 'Three days, two ferries and one flat tyre on the way north. '.repeat(20);
  const post = await createPost(server.context, rider, { text });
  await server.context.db('posts').where({ id: post.id }).update({ hidden: true });
  await captureScreen(await openPhone(rider), 'feed-under-review');
});

test('own post', async ({ openPhone, server, captureScreen, captureQueryStates }) => {
  const rider = await createUser(server.context);
  const post = await createPost(server.context, rider, { text: 'Dry roads at last. #touring' });
  const phone = await openPhone(rider, `/post/${post.id}/edit`);
  await captureScreen(phone, 'post-edit');
  await phone.restartApp(`/post/${post.id}`);
  await captureScreen(phone, 'post-no-comments');
  await captureQueryStates(phone, `/post/${post.id}`, 'post');
});

test('own comment', async ({ openPhone, server, captureScreen, translate }) => {
  const rider = await createUser(server.context);
  const post = await createPost(server.context, rider);
  await createComment(server.context, rider, post);
  const phone = await openPhone(rider, `/post/${post.id}`);
  await phone.tapButton(translate('feed.comment.menu'));
  await captureScreen(phone, 'post-comment-menu');
  await phone.tapButton(translate('feed.comment.edit'));
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getField(translate('feed.comment.own')).fill('One more bend. '.repeat(35));
  await captureScreen(phone, 'post-comment-edit');
});

test('composer', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/compose');
  await captureScreen(phone, 'compose');
  await phone.setState({ pickedPhotoCount: 2 });
  await phone.tapButton(translate('media.sources.library'));
  await phone.tapButton(translate('feed.ride.attach'));
  await captureScreen(phone, 'compose-rides');
  await phone.tapButton(/^Son Tra/);
  await phone.getField(translate('feed.post.own')).pressSequentially('Up before the sun with @');
  await captureScreen(phone, 'compose-full');
  await phone.getButton(translate('feed.composer.discardDraft')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'compose-ride');
  await phone.setState({ isOnline: false });
  await phone.tapButton(translate('feed.composer.submit'));
  await captureScreen(phone, 'feed-unsent');

  const refusal = { code: 'photo_not_found', message: '', details: {} };
  await phone.page.route('**/posts', (route) => route.fulfill({ status: 400, json: refusal }));
  await phone.setState({ isOnline: true });
  await phone.getButton(translate('common.retry')).waitFor();
  await captureScreen(phone, 'feed-failed');
});

test('search', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/search');
  const field = phone.getByRole('searchbox', translate('feed.search.field'));
  await captureScreen(phone, 'search');
  await field.fill('s');
  await captureScreen(phone, 'search-results');
  await field.fill('zzz');
  await captureScreen(phone, 'search-empty');
});
