import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { useSosStore } from '@/store/sosStore';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { SosHoldButton } from '../SosHoldButton';

// The ring updates from an interval, which on a real clock can fire outside `act`.
jest.useFakeTimers();

test('the activate action of a screen reader starts a hold that needs no finger', async () => {
  renderOnPhone(await createSignedInPhone(), <SosHoldButton />);

  fireEvent(screen.getByRole('button', { name: 'Send SOS' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(useSosStore.getState().hold).toBe('automatic');
});
