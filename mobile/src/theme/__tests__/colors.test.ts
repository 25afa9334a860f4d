import { describe, expect, test } from '@jest/globals';

import { TONES } from '@/components/ui/Notice';

import { DARK_COLORS, LIGHT_COLORS } from '../colors';

const NOTICE_TONES = Object.values(TONES).filter((tone) => tone !== TONES.highlight);
const TEXT_PAIRS = [
  ...['background', 'card', 'control'].flatMap((surface) =>
    ['text', 'textSubtle', 'accent', 'statusOk', 'statusError'].map((content) => [
      content,
      surface,
    ]),
  ),
  ...NOTICE_TONES.flatMap(({ content, surface }) =>
    [content, 'text', 'accent'].map((role) => [role, surface]),
  ),
  ['onAction', 'action'],
  ['onEmergency', 'emergency'],
  ['ink', 'onEmergency'],
  ['onHighlight', 'highlight'],
  ['onInk', 'ink'],
  ['onInkSubtle', 'ink'],
  ['highlight', 'ink'],
  ['onStatusError', 'statusError'],
  ['textSubtle', 'mapGround'],
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = Number.parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  test('gives all text a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([content, surface]) => calculateContrast(colors[content], colors[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('gives field borders a contrast of at least 3', () => {
    expect(calculateContrast(colors.controlBorder, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
