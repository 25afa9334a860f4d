import '@/i18n/i18n';

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { PhotoOverlayButton } from '@/components/media/PhotoOverlayButton';

import { BackButton } from '../BackButton';
import { FilterButton } from '../FilterButton';
import { IconButton } from '../IconButton';
import { MenuButton } from '../MenuButton';

jest.mock('../Icon', () => ({ Icon: 'Icon' }));

const SOURCE_DIRECTORY = join(expect.getState().testPath, '../../../..');

test.each([
  ['Share', IconButton, { icon: 'share', label: 'Share' }],
  ['Close', PhotoOverlayButton, { icon: 'x', label: 'Close' }],
  ['Back', BackButton, {}],
  ['Filters', FilterButton, { activeCount: 0 }],
  ['More actions', MenuButton, { title: 'Ride', items: [] }],
])('an icon button is announced as %s', (name, Button, props) => {
  render(<Button {...props} />);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

// `Touchable` requires a label by its type; this covers the controls that do not use it.
test('every Pressable has a label or is hidden from screen readers', () => {
  const unlabelledPattern = /<Pressable\s(?![^>]*(aria-label=|accessible=\{false\}))/;
  const paths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((path) =>
    path.endsWith('.tsx'),
  );

  const unlabelledPaths = paths.filter((path) =>
    unlabelledPattern.test(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')),
  );

  expect(unlabelledPaths).toEqual([]);
});
