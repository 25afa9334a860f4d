import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { StartRideCard } from '../StartRideCard';

const CONTACT = {
  id: '0b0c6c0e-54a1-4b0e-8d0a-3a1f5a1f0c11',
  name: 'Mali',
  phoneE164: '+66812345678',
  language: 'en',
};

async function createRecordingPhone() {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.emergencyContacts.updateContacts(() => [CONTACT]);
  await phone.accountRuntime.recorder.start();
  return phone;
}

test('names crash detection while a ride is recording', async () => {
  const phone = await createRecordingPhone();

  renderOnPhone(phone, <StartRideCard />);

  expect(await screen.findByText(/^Crash detection/)).toBeTruthy();
});

test('does not name crash detection while the ride is interrupted', async () => {
  const phone = await createRecordingPhone();
  await phone.restartApp();

  renderOnPhone(phone, <StartRideCard />);
  await screen.findByText('Interrupted');

  expect(screen.queryByText(/^Crash detection/)).toBeNull();
});
