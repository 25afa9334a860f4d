import { createPost } from '../../dev/seed/factories/posts';
import { createDecision, createReport } from '../../dev/seed/factories/reports';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('queue and log', async ({ openSeededPhone, captureScreen, captureQueryStates, translate }) => {
  const phone = await openSeededPhone('/moderation', 'moderator');
  await captureScreen(phone, 'moderation');
  const suspendButton = phone.getButton(translate('moderation.actions.suspend')).first();
  await suspendButton.scrollIntoViewIfNeeded();
  await captureScreen(phone, 'moderation-decision');
  await suspendButton.click();
  await captureScreen(phone, 'moderation-sanction');
  await phone.tapButton(translate('common.close'));
  await phone.getByRole('radio', translate('moderation.log.name')).click();
  await captureScreen(phone, 'moderation-log');
  await captureQueryStates(phone, '/moderation', 'moderation');
});

for (const type of ['warn', 'suspend', 'ban']) {
  test(`status after ${type}`, async ({ openPhone, server, captureScreen, translate }) => {
    const { context } = server;
    const author = await createUser(context);
    const moderator = await createUser(context, { role: 'moderator' });
    const post = await createPost(context, author, { text: 'Who can beat 160 on the coast road?' });
    const target = { targetType: 'post', targetId: post.id };
    await createReport(context, moderator, target);
    const phone = await openPhone(author);

    await createDecision(context, moderator, target, { type, reason: 'dangerous' });
    await phone.getButton(translate('moderation.status.guidelines')).waitFor();
    await captureScreen(phone, `status-${type}`);
  });
}
