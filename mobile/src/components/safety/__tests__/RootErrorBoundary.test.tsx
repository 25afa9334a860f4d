import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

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
  renderOnPhone(
    phone,
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <RootErrorBoundary error={new Error('render failed')} retry={jest.fn()} />
    </SafeAreaInsetsContext>,
  );

  fireEvent.press(screen.getByLabelText('I’m OK, cancel'));
  await act(flushPromises);

  expect(alerts.listAlerts()).toMatchObject([{ state: 'cancelled' }]);
});
