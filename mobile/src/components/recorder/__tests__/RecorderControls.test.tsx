import '@/i18n/i18n';

import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { RecorderControls } from '../RecorderControls';

afterEach(() => jest.useRealTimers());

async function pressAfter(delayMs, name) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test.each([
  [200, 'recording'],
  [1000, 'paused'],
])('a tap on Pause %i ms after Start leaves the status %s', async (delayMs, expected) => {
  const phone = await createSignedInPhone();
  jest.useFakeTimers();
  renderOnPhone(phone, <RecorderControls />);
  await pressAfter(1000, 'Start');

  await pressAfter(delayMs, 'Pause');

  expect(phone.accountRuntime.recorder.store.getState().ride.status).toBe(expected);
});
