import { describe, expect, test } from 'vitest';

import { ACCESS_TABLE, findPermittedCaller } from '../../test/contract/accessTable';
import {
  listExtremeValues,
  listFields,
  listInvalidValues,
  replaceField,
} from '../../test/contract/inputValues';
import { getOperation } from '../../test/contract/operations';
import { startScenarioServer } from '../../test/contract/startScenarioServer';

/** A contact opens it in a browser, and gets a page and not a JSON error for a damaged link. */
const TRACKING_PAGE = 'GET /t/:token';
const FRAME_TOO_LARGE_CODE = 1009;

const { url, snapshot, createSample, callOperation } = await startScenarioServer();

function isRefusalOfField({ error, closeCode }, fieldName) {
  const isNamed = error?.details?.fields?.some((name) => `${name}.`.startsWith(`${fieldName}.`));
  return (error?.code === 'invalid_request' && isNamed) || closeCode === FRAME_TOO_LARGE_CODE;
}

const cases = Object.entries(ACCESS_TABLE).flatMap(([rowName, row]) => {
  const callerName = findPermittedCaller(row);
  const sample = createSample(rowName, callerName);
  const fields = listFields(getOperation(rowName), sample);
  return fields.length > 0 ? [[rowName, { callerName, sample, fields }]] : [];
});

describe.each(cases)('%s', (rowName, { callerName, sample, fields }) => {
  /** Sends the sample with one field replaced at a time, and describes each unexpected response. */
  async function listFailures(listValues, isExpected) {
    const failures = [];
    for (const field of fields) {
      const fieldName = field.path.slice(1).join('.');
      for (const value of listValues(field)) {
        const response = await callOperation(
          rowName,
          callerName,
          replaceField(sample, field.path, value),
        );
        if (!response.error && !rowName.startsWith('GET')) await snapshot.restore();
        if (isExpected(response, fieldName)) continue;
        failures.push(
          `${fieldName} = ${JSON.stringify(value).slice(0, 60)}: ${response.text.slice(0, 120)}`,
        );
      }
    }
    return failures;
  }

  if (rowName !== TRACKING_PAGE) {
    test('refuses each invalid value and names its field', async () => {
      expect(await listFailures(listInvalidValues, isRefusalOfField)).toEqual([]);
    });
  }

  test('has no internal error for an extreme value', async () => {
    const isHandled = ({ error }) => error?.code !== 'internal_error';

    expect(await listFailures(listExtremeValues, isHandled)).toEqual([]);
  });
});

// One parser reads the JSON body of every route.
test.each([
  ['a truncated', 400, '{"id":'],
  ['a deeply nested', 400, '['.repeat(200_000) + ']'.repeat(200_000)],
  ['an oversized', 413, JSON.stringify({ text: 'a'.repeat(512 * 1024) })],
])('refuses %s body with %d', async (_description, status, rawBody) => {
  expect(await callOperation('POST /posts', 'owner', { body: {}, rawBody })).toMatchObject({
    status,
    error: { details: { fields: ['body'] } },
  });
});

test('refuses a path with a percent-encoded lone surrogate', async () => {
  expect(await (await fetch(`${url}/tags/%ED%A0%BD/posts`)).json()).toMatchObject({
    code: 'invalid_request',
    details: { fields: ['path'] },
  });
});
