import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowScreen } from '../useIsNarrowScreen';

test.each([
  { width: 320, fontScale: 1, expected: true },
  { width: 320, fontScale: 0.85, expected: true },
  { width: 360, fontScale: 1, expected: false },
  { width: 390, fontScale: 1.15, expected: false },
  { width: 390, fontScale: 1.3, expected: true },
])('returns $expected at $width pt with font scale $fontScale', ({ expected, ...dimensions }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });

  const { result } = renderHook(useIsNarrowScreen);

  expect(result.current).toBe(expected);
});
