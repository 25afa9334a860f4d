import { expect, test } from '@jest/globals';

import { createEventFormSchema } from '../eventForm';

const CLOCK = { now: () => Date.parse('2026-06-14T01:00:00Z') };
const DRAFT = {
  kind: 'ride',
  title: 'Sunmori',
  date: '2026-06-14',
  time: '09:00',
  position: { lat: -6.9, lng: 107.6 },
  meetText: 'Gedung Sate',
};

test("reads the start in the phone's time zone", () => {
  expect(createEventFormSchema(CLOCK).parse(DRAFT).startsAt).toBe('2026-06-14T02:00:00.000Z');
});

test('marks a past time together with a missing pin', () => {
  const { error } = createEventFormSchema(CLOCK).safeParse({
    ...DRAFT,
    time: '07:00',
    position: null,
  });

  expect(error.issues.map(({ path }) => path)).toEqual([['position'], ['time']]);
});

test('keeps a saved start that has passed', () => {
  const startsAt = '2026-06-14T00:00:30.000Z';

  expect(createEventFormSchema(CLOCK, startsAt).parse({ ...DRAFT, time: '07:00' }).startsAt).toBe(
    startsAt,
  );
});
