import '@/i18n/i18n';

import { expect, jest, test } from '@jest/globals';
import { REPORT_REASONS } from '@kelok/core';
import { render, screen } from '@testing-library/react-native';

import { ReasonOptions } from '../ReasonOptions';

jest.mock('@/components/ui/Icon', () => ({ Icon: 'Icon' }));

test('lists firstReason before the other reasons', () => {
  render(<ReasonOptions firstReason="hate" value="hate" onChange={jest.fn()} />);

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Hate speech');
});

test('does not repeat firstReason', () => {
  render(<ReasonOptions firstReason="hate" value="hate" onChange={jest.fn()} />);

  expect(screen.getAllByRole('radio')).toHaveLength(REPORT_REASONS.length);
});
