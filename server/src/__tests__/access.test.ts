import { beforeAll, describe, expect, test } from 'vitest';

import { ACCESS_TABLE, getExpectedResult, READ, WRITE } from '../../test/contract/accessTable';
import { getOperation, getOperationName, OPERATIONS } from '../../test/contract/operations';
import { listForbiddenValues, OWNER_SECRETS } from '../../test/contract/secrets';
import { CALLER_NAMES, startScenarioServer } from '../../test/contract/startScenarioServer';

/** Besides these, a DELETE needs no rate limit, because it only undoes a write that has one. */
const UNLIMITED_WRITES = [
  // They overwrite a bounded number of the caller's rows, and notify nobody.
  'POST /auth/sign-out',
  'POST /auth/sign-out-others',
  'POST /notifications/read',
  'PATCH /me/notification-preferences',
  'PUT /me/push-token',
  'PATCH /rides/:rideId',
  'PUT /rides/:rideId/motorcycle',
  'PUT /emergency-contacts/:contactId',
  'POST /tracking/reports',
  'PUT /threads/:threadId/mute',
  // They act once on something that another, limited write created.
  'PUT /me/followers/:userId',
  'POST /tracking/links/:linkId/end',
  'PUT /events/:eventId/state',
  'PUT /threads/:threadId/read',
  'PUT /messages/:messageId/offer',
  'POST /me/sanctions/:actionId/acknowledgement',
  // The operator chose the caller.
  'GET /sms-reports/:alertId/:messageId/:attemptNumber',
  'POST /moderation/cases/:caseId/decision',
  'POST /moderation/actions/:actionId/lift',
];

const { url, snapshot, callOperation } = await startScenarioServer();
const openApiDocument = await (await fetch(`${url}/openapi.json`)).json();

function describeResult({ error, changedTables, jobNames, deliveries }) {
  const effects = [...changedTables, ...jobNames, ...deliveries.map(({ event }) => event.type)];
  if (!error) return effects.length > 0 ? WRITE : READ;
  return effects.length > 0 ? `${error.code}, with an effect on ${effects.join(', ')}` : error.code;
}

test('the access table has a row for every route and socket event, and no other', () => {
  expect(
    [...new Set(Object.keys(ACCESS_TABLE).map(getOperationName))].sort(),
    'Update accessTable.ts in server/test/contract, and sampleRequests.ts for a body or a query',
  ).toEqual(Object.keys(OPERATIONS).sort());
});

test('the owner receives every secret but the birth date, so a leak would be recognized', async () => {
  const texts = [];
  for (const [rowName, row] of Object.entries(ACCESS_TABLE)) {
    if (getExpectedResult(row, 'owner') !== READ) continue;
    texts.push((await callOperation(rowName, 'owner')).text);
  }

  const isMissing = (value) => !texts.some((text) => text.includes(value));
  expect(listForbiddenValues('anonymous').filter(isMissing)).toEqual([OWNER_SECRETS.birthDate]);
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (rowName, row) => {
  const operation = getOperation(rowName);
  const responses = [];
  const listSuccesses = () => responses.filter(({ error }) => !error);

  beforeAll(async () => {
    for (const callerName of CALLER_NAMES) {
      const response = await callOperation(rowName, callerName);
      const changedTables = await snapshot.listChangedTables();
      if (changedTables.length > 0) await snapshot.restore();
      responses.push({ ...response, callerName, changedTables });
    }
  });

  test('gives each caller the result in the table', () => {
    expect(
      responses.map((response) => `${response.callerName}: ${describeResult(response)}`),
    ).toEqual(CALLER_NAMES.map((name) => `${name}: ${getExpectedResult(row, name)}`));
  });

  test('sends nobody a value that they may not see', () => {
    const messages = responses.flatMap(({ callerName, text, deliveries }) => [
      [callerName, text],
      ...deliveries.map(({ recipientName, event }) => [recipientName, JSON.stringify(event)]),
    ]);

    const leaks = messages.flatMap(([name, text]) =>
      listForbiddenValues(name)
        .filter((value) => text.includes(value))
        .map((value) => `${name} received "${value}"`),
    );

    expect(leaks).toEqual([]);
  });

  if (operation.eventType) return;

  test('responds with a status and a content type that the OpenAPI document lists', () => {
    const path = operation.path.replace(/:(\w+)/g, '{$1}');
    const documented = openApiDocument.paths[path][operation.method].responses;

    for (const { status, contentType } of listSuccesses()) {
      expect(documented).toHaveProperty(
        status === 200 ? [status, 'content', contentType] : [status],
      );
    }
  });

  if (operation.response) {
    test('responds with no field outside its contract', () => {
      for (const { json } of listSuccesses()) expect(json).toEqual(operation.response.parse(json));
    });
  }

  const isWrite = Object.values(row).includes(WRITE) && operation.method !== 'delete';
  if (isWrite && !UNLIMITED_WRITES.includes(getOperationName(rowName))) {
    test('has a rate limit', () => {
      expect(listSuccesses().flatMap(({ rateLimits }) => rateLimits)).not.toEqual([]);
    });
  }
});

describe.each(Object.keys(OPERATIONS).filter((name) => OPERATIONS[name].body?.shape?.id))(
  '%s with the id of a resource that the owner created',
  (name) => {
    test('refuses another rider', async ({ onTestFinished }) => {
      onTestFinished(() => snapshot.restore());
      await callOperation(name, 'owner');

      expect((await callOperation(name, 'member')).status).toBe(403);
    });
  },
);
