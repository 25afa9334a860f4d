import { createPost } from '../../dev/seed/factories/posts';
import { createFollow } from '../../dev/seed/factories/relationships';
import { createDirectThread, createMessage } from '../../dev/seed/factories/threads';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

async function createPair({ context }) {
  const [sari, minh] = [await createUser(context), await createUser(context)];
  const threadId = await createDirectThread(context, sari, minh);
  return { sari, minh, threadId, path: `/messages/${threadId}` };
}

async function sendText(phone, text) {
  await phone.getField('Message').fill(text);
  await phone.tapButton('Send');
}

test("acceptance 11: a block disables sending and hides the blocker's posts", async ({
  server,
  openPhone,
}) => {
  const { sari: blocker, minh: blocked, threadId, path } = await createPair(server);
  await createFollow(server.context, blocked, blocker);
  await createPost(server.context, blocker, { text: 'Sunrise on the pass' });
  await createMessage(server.context, blocked, threadId);
  const blockedPhone = await openPhone(blocked);
  await expect(blockedPhone.getText('Sunrise on the pass')).toBeVisible();
  const blockerPhone = await openPhone(blocker, path);

  await blockerPhone.tapButton('More actions');
  await blockerPhone.tapButton(`Block ${blocked.username}`);
  await blockerPhone.tapDialogButton('Block');

  await expect(blockerPhone.getButton('Unblock')).toBeVisible();
  await expect(blockedPhone.getText('Sunrise on the pass')).toBeHidden();
  await blockedPhone.openTab('Messages');
  await blockedPhone.tapButton(new RegExp(`^${blocker.username}, `));
  await expect(
    blockedPhone.getText(`You can’t send messages to ${blocker.username}.`),
  ).toBeVisible();
  await expect(blockedPhone.getField('Message')).toBeHidden();
});

test('a new message arrives with a badge, and reading it turns the tick', async ({
  server,
  openPhone,
}) => {
  const [sari, minh] = [await createUser(server.context), await createUser(server.context)];
  const senderPhone = await openPhone(sari, '/messages');
  const recipientPhone = await openPhone(minh, '/messages');
  const messagesTab = recipientPhone.getByRole('tab', 'Messages');
  await senderPhone.tapButton('New message');
  await senderPhone.getByRole('searchbox', 'Search by username').fill(minh.username);
  await senderPhone.tapButton(minh.username);

  await sendText(senderPhone, 'Coffee at six?');

  await expect(messagesTab).toHaveAttribute('aria-valuetext', '1 unread');
  await expect(senderPhone.getByRole('img', 'Sent')).toBeVisible();
  await recipientPhone.tapButton(`${sari.username}, 1 unread, Coffee at six?`);
  await expect(senderPhone.getByRole('img', 'Read')).toBeVisible();
  await recipientPhone.tapButton('Back');
  await expect(messagesTab).not.toHaveAttribute('aria-valuetext');
});

test('typing and a photo with its caption reach the other phone', async ({ server, openPhone }) => {
  const { sari, minh, path } = await createPair(server);
  const recipientPhone = await openPhone(minh, path);
  const senderPhone = await openPhone(sari, path);
  await senderPhone.tapButton('Add a photo');
  await senderPhone.tapButton('Camera');

  await senderPhone.getField('Message').fill('New tyres');
  await expect(recipientPhone.getText('typing…')).toBeVisible();
  await senderPhone.tapButton('Send');

  await expect(recipientPhone.getButton(`${sari.username}: Photo`)).toBeVisible();
  await expect(recipientPhone.getText('New tyres')).toBeVisible();
});

test('a message written offline survives a restart, and the thread catches up', async ({
  server,
  openPhone,
}) => {
  const { sari, minh, threadId, path } = await createPair(server);
  const phone = await openPhone(sari, path);
  await phone.getField('Message').waitFor();
  await phone.setState({ isOnline: false });
  await sendText(phone, 'No signal up here');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await createMessage(server.context, minh, threadId, { body: 'Where are you?' });
  await phone.restartApp(path);

  await phone.setState({ isOnline: true });

  await expect(phone.getByRole('img', 'Sent')).toBeVisible();
  await expect(phone.getText('No signal up here')).toHaveCount(1);
  await expect(phone.getText('Where are you?')).toBeVisible();
});

test('scrolling back loads the history up to the first message', async ({ server, openPhone }) => {
  const { sari, minh, threadId, path } = await createPair(server);
  for (let number = 1; number <= 55; number++) {
    await createMessage(server.context, minh, threadId, { body: `Bend ${number}.` });
  }
  const phone = await openPhone(sari, path);
  await expect(phone.getText('Bend 55.')).toBeInViewport();
  await phone.getText('Bend 55.').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    await expect(phone.getText('Bend 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});
