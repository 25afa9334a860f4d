import { applyPendingGarageChanges } from '../pendingGarage';

const MOTORCYCLE = { id: 'vespa', odometerKm: 1000, reminders: [], latestEntries: [] };

function createChangeEntry(change) {
  return { type: 'garage.change', payload: { motorcycleId: 'vespa', change } };
}

function createRideEntries(motorcycleId) {
  return [
    {
      type: 'ride.create',
      payload: { id: 'ride', distanceM: 25_000, endedAt: '2026-03-02T00:00:00.000Z' },
    },
    { type: 'garage.setRideMotorcycle', payload: { rideId: 'ride', motorcycleId } },
  ];
}

test('an unsent motorcycle takes the changes that follow it', () => {
  const entries = [
    createChangeEntry({ type: 'save', fields: { make: 'Vespa' }, photos: [] }),
    createChangeEntry({ type: 'saveReminder', reminder: { id: 'oil' } }),
  ];

  expect(applyPendingGarageChanges([], entries)).toMatchObject([
    { make: 'Vespa', reminders: [{ id: 'oil' }] },
  ]);
});

test('an unsent deletion removes the motorcycle', () => {
  expect(applyPendingGarageChanges([MOTORCYCLE], [createChangeEntry({ type: 'delete' })])).toEqual(
    [],
  );
});

test('the motorcycle of an unsent ride comes first, as the last one ridden', () => {
  const garage = [MOTORCYCLE, { ...MOTORCYCLE, id: 'honda' }];

  expect(applyPendingGarageChanges(garage, createRideEntries('honda'))).toMatchObject([
    { id: 'honda' },
    { id: 'vespa' },
  ]);
});

test.each([
  ['vespa', 1025],
  [null, 1000],
])('an unsent ride on motorcycle %s gives %i km', (motorcycleId, expected) => {
  expect(
    applyPendingGarageChanges([MOTORCYCLE], createRideEntries(motorcycleId))[0].odometerKm,
  ).toBe(expected);
});

test.each([
  ['2026-03-01T00:00:00.000Z', 5025],
  ['2026-03-03T00:00:00.000Z', 5000],
])('an unsent ride of 2 March and a reading at %s give %i km', (readAt, expected) => {
  const correction = createChangeEntry({
    type: 'setOdometer',
    reading: { odometerKm: 5000, readAt },
  });

  const [motorcycle] = applyPendingGarageChanges(
    [MOTORCYCLE],
    [...createRideEntries('vespa'), correction],
  );

  expect(motorcycle.odometerKm).toBe(expected);
});
