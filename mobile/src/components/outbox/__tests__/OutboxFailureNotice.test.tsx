import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { OutboxFailureNotice } from '../OutboxFailureNotice';

test('shows the translated reason with Retry and Discard', async () => {
  const entry = { sequence: 1, failure: { code: 'payload_too_large', details: {} } };

  renderOnPhone(await createSignedInPhone(), <OutboxFailureNotice entry={entry} />);

  expect(await screen.findByText('That’s too large to send.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Retry|Discard/ })).toHaveLength(2);
});
