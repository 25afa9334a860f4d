import { createRide } from '@kelok/server/features/rides/rideService';

import { createGroup } from '../../dev/seed/factories/groups';
import { createComment, createPost } from '../../dev/seed/factories/posts';
import { createFollow } from '../../dev/seed/factories/relationships';
import { createRideUpload } from '../../dev/seed/factories/rides';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

async function createFollowedPost({ context }) {
  const [viewer, author] = [await createUser(context), await createUser(context)];
  await createFollow(context, viewer, author);
  return { viewer, author, post: await createPost(context, author) };
}

test('acceptance 7: the composer refuses a sixth photo', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server.context), '/compose');
  await phone.setState({ pickedPhotoCount: 5 });
  await phone.tapButton('Gallery');
  await expect(phone.getButton(/^Remove photo \d/)).toHaveCount(5);

  await phone.tapButton('Gallery');

  await expect(phone.getText('You can add up to 5 photos.')).toBeVisible();
  await expect(phone.getButton(/^Remove photo \d/)).toHaveCount(5);
});

test('acceptance 8: a post reaches the mentioned rider and its tag list', async ({
  openPhone,
  server,
}) => {
  const rider = await createUser(server.context);
  const text = `@${rider.username} nice #touring`;
  const authorPhone = await openPhone(await createUser(server.context));
  await authorPhone.tapButton('New post');
  await authorPhone.getField('Your post').pressSequentially(`@${rider.username.slice(0, 12)}`);
  await authorPhone.tapButton(`Mention ${rider.username}`);
  await authorPhone.page.keyboard.type('nice #touring');

  await authorPhone.tapButton('Post');
  await authorPhone.getButton('Like, 0 likes').waitFor();

  const phone = await openPhone(rider, '/notifications');
  await expect(phone.getByRole('link', /mentioned you/)).toContainText(text);
  await phone.restartApp(`/rider/${rider.id}`);
  await phone.getByRole('radio', 'Mentioned').click();
  await expect(phone.getText(text)).toBeVisible();
  await phone.getByRole('link', '#touring').click();
  await expect(phone.getByRole('heading', '#touring')).toBeVisible();
  await expect(phone.getText(text)).toBeVisible();
});

test('a post with photos written offline survives a restart and goes out once', async ({
  openPhone,
  server,
}) => {
  const author = await createUser(server.context);
  const phone = await openPhone(author, '/compose');
  await phone.setState({ isOnline: false, pickedPhotoCount: 2 });
  await phone.getField('Your post').fill('No signal at the top');
  await phone.tapButton('Gallery');
  await phone.getButton('Remove photo 2').waitFor();
  await phone.restartApp('/compose');
  await phone.tapButton('Post');
  await phone.getText('Waiting for signal').waitFor();
  await phone.restartApp();

  await phone.setState({ isOnline: true });

  await phone.getButton('Like, 0 likes').waitFor();
  expect(await server.context.db('posts').where({ authorId: author.id })).toMatchObject([
    { text: 'No signal at the top', photos: [{}, {}] },
  ]);
  await phone.tapButton('New post');
  await expect(phone.getField('Your post')).toHaveValue('');
});

test('the composer offers to widen a private ride', async ({ openPhone, server }) => {
  const author = await createUser(server.context);
  const ride = await createRide(server.context, author, createRideUpload());
  const phone = await openPhone(author, '/compose');
  await phone.tapButton('Attach a ride');
  await phone.tapButton(/^Morning ride/);
  await expect(phone.getText('Only you will see this ride')).toBeVisible();

  await phone.tapButton('Change who sees it');
  await phone.getByRole('radio', /^Public/).click();

  await expect(phone.getText('Every rider will see this ride')).toBeVisible();
  await expect
    .poll(() => server.context.db('rides').where({ id: ride.id }).pluck('visibility'))
    .toEqual(['public']);
});

test('a rider adds, edits and deletes a comment', async ({ openPhone, server }) => {
  const phone = await openPhone((await createFollowedPost(server)).viewer);
  await phone.tapButton('0 comments');

  await phone.getField('Your comment').fill('Which raod?');
  await phone.tapButton('Send comment');
  await expect(phone.getButton('1 comment')).toBeVisible();

  await phone.tapButton('Comment options');
  await phone.tapButton('Edit comment');
  await phone.getField('Your comment').fill('Which road?');
  await phone.tapButton('Save');
  await expect(phone.getText('Edited')).toBeVisible();

  await phone.tapButton('Comment options');
  await phone.tapButton('Delete comment');
  await phone.tapDialogButton('Delete');
  await expect(phone.getButton('0 comments')).toBeVisible();
});

test('deleting a comment ends its edit', async ({ openPhone, server }) => {
  const { viewer, post } = await createFollowedPost(server);
  await createComment(server.context, viewer, post);
  const phone = await openPhone(viewer, `/post/${post.id}`);
  await phone.tapButton('Comment options');
  await phone.tapButton('Edit comment');

  await phone.tapButton('Comment options');
  await phone.tapButton('Delete comment');
  await phone.tapDialogButton('Delete');

  await expect(phone.getField('Your comment')).toHaveValue('');
});

test('an unsent post has no comments section', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server.context), '/compose');
  await phone.getField('Your post').fill('No signal on the pass');
  await phone.setState({ isOnline: false });
  await phone.tapButton('Post');

  await phone.page.getByRole('article').getByText('No signal on the pass').click();

  await expect(phone.getByRole('heading', 'Post')).toBeVisible();
  await expect(phone.getByRole('heading', 'Comments')).toBeHidden();
});

test("discarding a draft keeps the group's audience", async ({ openPhone, server }) => {
  const author = await createUser(server.context);
  const group = await createGroup(server.context, author, { visibility: 'private' });
  const phone = await openPhone(author, `/group/${group.id}/compose`);
  await phone.getField('Your post').fill('Meet at my house');

  await phone.tapButton('Discard draft');
  await phone.tapDialogButton('Discard');

  await expect(phone.getField('Your post')).toHaveValue('');
  await expect(phone.getButton(`Post to: ${group.name}`)).toBeVisible();
});

test('a rider edits and deletes an own post', async ({ openPhone, server }) => {
  const phone = await openPhone((await createFollowedPost(server)).author);

  await phone.tapButton('Post options');
  await phone.tapButton('Edit post');
  await phone.getField('Your post').fill('Wet roads after all.');
  await phone.tapButton('Save');
  await expect(phone.getByRole('article')).toContainText(/Edited.*Wet roads after all/);

  await phone.tapButton('Post options');
  await phone.tapButton('Delete post');
  await phone.tapDialogButton('Delete');
  await expect(phone.getText('Find your riders')).toBeVisible();
});

test("blocking from a post's menu removes it from the feed", async ({ openPhone, server }) => {
  const { viewer, author } = await createFollowedPost(server);
  const phone = await openPhone(viewer);

  await phone.tapButton('Post options');
  await phone.tapButton(`Block ${author.username}`);
  await phone.tapDialogButton('Block');

  await expect(phone.getText('Find your riders')).toBeVisible();
});
