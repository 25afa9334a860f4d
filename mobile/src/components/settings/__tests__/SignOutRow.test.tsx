import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerConfirmation } from '@/store/confirmationStore';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { SignOutRow } from '../SignOutRow';

function answerDialog(isConfirmed) {
  return act(async () => {
    answerConfirmation(isConfirmed);
    await flushPromises();
  });
}

test.each([
  [true, 'signedOut'],
  [false, 'signedIn'],
])(
  'with a check-in that cannot be ended, a second answer of %s gives %s',
  async (answer, status) => {
    const phone = await createSignedInPhone();
    await phone.setState({ isOnline: false });
    phone.accountRuntime.tracking.checkIn.armCheckIn(phone.services.clock.now() + 3_600_000);
    renderOnPhone(phone, <SignOutRow />);
    fireEvent.press(screen.getByText('Sign out'));
    await answerDialog(true);

    await answerDialog(answer);

    expect(phone.session.store.getState().status).toBe(status);
  },
);
