import { createUser } from '../../dev/seed/factories/users';
import { emulateLargeText } from '../screenshots/emulateLargeText';
import { expect, test } from './support/fixtures';

const GLOVE_TARGET_SIZE = 72;
const BUTTON_NAMES_BY_PATH = {
  '/recorder': ['Start', 'SOS', /^Check-in: /, /^Live link: /],
  '/sos': ['Send SOS', /^Call ambulance/],
  '/safety/rehearsal': ['I’m OK, cancel', 'Send alert now'],
};

test.use({ viewport: { width: 320, height: 640 }, isMobile: true });

async function openWithLargeText({ openPhone, server }, path) {
  const phone = await openPhone(await createUser(server.context), path);
  await emulateLargeText(phone.page);
  return phone;
}

for (const [path, buttonNames] of Object.entries(BUTTON_NAMES_BY_PATH)) {
  test(`${path} shows its glove-sized buttons without scrolling`, async ({ openPhone, server }) => {
    const phone = await openWithLargeText({ openPhone, server }, path);

    for (const button of buttonNames.map((name) => phone.getButton(name))) {
      await expect(button).toBeInViewport({ ratio: 0.99 });
      const { width, height } = await button.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(GLOVE_TARGET_SIZE);
    }
  });
}

test('the countdown shows its whole explanation', async ({ openPhone, server }) => {
  const phone = await openWithLargeText({ openPhone, server }, '/safety/rehearsal');

  await expect(phone.getText(/^This is what you see/)).toBeInViewport({ ratio: 0.99 });
});
