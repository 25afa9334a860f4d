import { alertEndpoints, checkInEndpoints } from '@kelok/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { createCheckInRequest } from '../../../../../dev/seed/factories/checkIns';
import { createAlertRequest } from '../../../../../dev/seed/factories/safety';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const HOURLY_LIMIT = 60;
const { context, callApi } = await startTestServer();
const rider = await createUser(context);

describe('at the limits of tests and cancelled alerts', () => {
  const submitAlert = (fields) =>
    callApi(rider, alertEndpoints.submit, { body: createAlertRequest(fields) });

  beforeAll(async () => {
    for (let count = 0; count < HOURLY_LIMIT; count++) {
      await submitAlert({ test: true });
      await submitAlert({ state: 'cancelled' });
    }
  });

  test.each([{ test: true }, { state: 'cancelled' }])(
    'returns 429 for a new alert with %j',
    async (fields) => {
      expect((await submitAlert(fields)).status).toBe(429);
    },
  );

  test.each(['counting', 'sending'])('accepts a real alert in the state %s', async (state) => {
    expect((await submitAlert({ state })).status).toBe(200);
  });

  test('cancels a stored countdown', async () => {
    const { id } = (await submitAlert({ state: 'counting' })).body;

    expect((await submitAlert({ id, state: 'cancelled' })).body.state).toBe('cancelled');
  });
});

describe('at the limit of check-ins', () => {
  const submitCheckIn = (fields) =>
    callApi(rider, checkInEndpoints.submit, { body: createCheckInRequest(fields) });
  let armedId;

  beforeAll(async () => {
    for (let count = 0; count < HOURLY_LIMIT; count++) armedId = (await submitCheckIn()).body.id;
  });

  test('returns 429 for a new check-in', async () => {
    expect((await submitCheckIn()).status).toBe(429);
  });

  test('accepts the arrival of the armed check-in', async () => {
    expect((await submitCheckIn({ id: armedId, state: 'arrived' })).body.state).toBe('arrived');
  });
});
