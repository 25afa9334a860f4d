import { expect, test } from '@jest/globals';

import { reminderFormSchema } from '../garageFormSchemas';

test('a reminder without an interval is refused at intervalKm', () => {
  const service = { kind: 'oil', description: '', date: '2026-03-01', odometerKm: '10.500' };

  const result = reminderFormSchema.safeParse({ ...service, intervalKm: '', intervalMonths: ' ' });

  expect(result.error.issues).toMatchObject([{ path: ['intervalKm'] }]);
});
