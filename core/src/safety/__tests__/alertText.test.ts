import { expect, test } from 'vitest';

import { LANGUAGES } from '../../account';
import { createAlertText } from '../alertText';

const createdAtMs = Date.parse('2026-03-01T17:32:00Z');
const position = { lat: 16.1875, lng: 108.1311, locatedAtMs: createdAtMs };

function createText(facts = {}, options = {}) {
  return createAlertText(
    { username: 'sari', test: false, createdAtMs, utcOffsetMinutes: 420, position, ...facts },
    { language: 'en', hasLink: true, ...options },
  );
}

test('states the rider, a map link and the local time', () => {
  expect(createText()).toBe(
    '[Emergency] sari may need help. Location: https://maps.google.com/?q=16.18750,108.13110. Time: 2026-03-02 00:32 (UTC+7).',
  );
});

test.each(LANGUAGES)('has the same facts in %s', (language) => {
  expect(createText({}, { language })).toMatch(/sari.+q=16\.18750,108\.13110.+2026-03-02 00:32/);
});

test('writes an offset with minutes', () => {
  expect(createText({ utcOffsetMinutes: 390 })).toContain('00:02 (UTC+6:30)');
});

test.each([
  [12, '12 min'],
  [300, '5 h'],
])('states the age of a fix that is %i minutes old', (minuteCount, expectedAge) => {
  const locatedAtMs = createdAtMs - minuteCount * 60_000;

  expect(createText({ position: { ...position, locatedAtMs } })).toContain(
    `(last known, ${expectedAge} old)`,
  );
});

test('says that the location is unknown when there is no fix', () => {
  expect(createText({ position: null })).toContain('Location: unknown.');
});

test('gives plain coordinates when hasLink is false', () => {
  expect(createText({}, { hasLink: false })).toContain('Location: 16.18750, 108.13110.');
});

test('marks a test', () => {
  expect(createText({ test: true })).toMatch(/^\[TEST] sari/);
});
