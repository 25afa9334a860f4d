import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { RootErrorBoundary } from '../RootErrorBoundary';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-router', () => ({}));

test('a countdown can be cancelled after a render error', async () => {
  const phone = await createSignedInPhone();
  const { alerts } = phone.accountRuntime.safety;
  alerts.startCountdown();
  await flushPromises();
  renderOnPhone(phone, <RootErrorBoundary error={new Error('render failed')} retry={jest.fn()} />);

  fireEvent.press(screen.getByLabelText('I’m OK, cancel'));
  await act(flushPromises);

  expect(alerts.listAlerts()).toMatchObject([{ state: 'cancelled' }]);
});
