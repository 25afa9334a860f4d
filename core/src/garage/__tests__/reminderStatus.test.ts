import { expect, test } from 'vitest';

import { listReminderStatuses } from '../reminderStatus';

const SERVICE = { kind: 'oil', description: '', date: '2026-01-31', odometerKm: 10_000 };
const REMINDER = { ...SERVICE, intervalKm: 3000, intervalMonths: null };

function getStatus({
  reminder,
  odometerKm = 10_000,
  latestEntries = [],
  now = '2026-02-01T12:00',
}) {
  const motorcycle = { odometerKm, latestEntries, reminders: [{ ...REMINDER, ...reminder }] };
  return listReminderStatuses(motorcycle, new Date(now))[0];
}

test.each([
  [12_580.9, 420, 'later'],
  [12_700, 300, 'soon'],
  [12_999.9, 1, 'soon'],
  [13_000, 0, 'due'],
  [13_050, -50, 'due'],
])('at %d km, %i km remain and the urgency is %s', (odometerKm, remaining, urgency) => {
  expect(getStatus({ odometerKm })).toMatchObject({ unit: 'km', remaining, urgency });
});

test.each([
  ['2026-02-27T23:59', 1, 'soon'],
  ['2026-02-28T00:00', 0, 'due'],
])('one month from 31 January, at %s, leaves %i days', (now, remaining, urgency) => {
  const status = getStatus({ reminder: { intervalKm: null, intervalMonths: 1 }, now });

  expect(status).toMatchObject({ unit: 'days', remaining, urgency, dueDate: '2026-02-28' });
});

test.each([
  [12_900, 'km'],
  [10_100, 'days'],
])('with both intervals, halfway in time at %i km, the unit is %s', (odometerKm, expected) => {
  const status = getStatus({
    reminder: { intervalMonths: 6 },
    odometerKm,
    now: '2026-05-01T12:00',
  });

  expect(status.unit).toBe(expected);
});

test.each([
  ['a later entry', { date: '2026-02-01', odometerKm: 12_000 }, 15_000],
  ['an entry of the same day at a higher reading', { odometerKm: 10_200 }, 13_200],
  ['an earlier entry', { date: '2025-06-01', odometerKm: 7000 }, 13_000],
  ['other work', { kind: 'chain', odometerKm: 12_000 }, 13_000],
])('dueOdometerKm after %s', (_name, entry, expected) => {
  expect(getStatus({ latestEntries: [{ ...SERVICE, ...entry }] }).dueOdometerKm).toBe(expected);
});

test('named work matches by its name in any case', () => {
  const latestEntries = [
    { ...SERVICE, kind: 'other', description: 'brake PADS', odometerKm: 11_000 },
    { ...SERVICE, kind: 'other', description: 'Battery', odometerKm: 12_000 },
  ];

  const status = getStatus({
    reminder: { kind: 'other', description: 'Brake pads' },
    latestEntries,
  });

  expect(status.dueOdometerKm).toBe(14_000);
});

test('the most urgent reminder comes first', () => {
  const reminders = [REMINDER, { ...REMINDER, kind: 'chain', intervalKm: 500 }];

  const statuses = listReminderStatuses(
    { odometerKm: 10_400, reminders, latestEntries: [] },
    new Date(),
  );

  expect(statuses.map(({ reminder }) => reminder.kind)).toEqual(['chain', 'oil']);
});
