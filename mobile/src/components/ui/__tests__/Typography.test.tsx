import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { Typography } from '../Typography';

test.each([
  ['body', true],
  ['hero', false],
])('allowFontScaling of the %s variant is %s', (variant, expected) => {
  render(<Typography variant={variant}>95</Typography>);

  expect(screen.getByText('95').props.allowFontScaling).toBe(expected);
});
