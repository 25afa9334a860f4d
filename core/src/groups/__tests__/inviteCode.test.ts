import { expect, test } from 'vitest';

import { formatInviteCode, INVITE_CODE_ALPHABET, inviteCodeSchema } from '../inviteCode';

test.each([
  'KMNP3479',
  'kmnp-3479',
  ' km np 34 79\n',
  'KMNP\u20133479',
  'KMNP\u200B3479',
  'ＫＭＮＰ３４７９',
  'Ride with us: https://kelok.test/invite/KMNP3479\nCode: KMNP-3479',
])('%j is the code KMNP3479', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('KMNP3479');
});

test.each(['', 'KMNP347', 'KMNP34799', 'KMNP347O', '"><b>479'])('%j is not a code', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

test('the alphabet has no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0ODQ1IL2Z5S8B6GUV]/);
});

test('a code is shown in two halves', () => {
  expect(formatInviteCode('KMNP3479')).toBe('KMNP-3479');
});
