import { authEndpoints, rideEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createRideUpload } from '../../../../dev/seed/factories/rides';
import { createUser } from '../../../../dev/seed/factories/users';
import { startTestServer } from '../../../test/startTestServer';
import { routes } from '../../features';
import { createLogger } from '../../logger';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const { callApi, context, httpServer, url } = await startTestServer({}, { logger });

test.each(['/health', '/ready'])('%s returns 200', async (path) => {
  expect((await fetch(url + path)).status).toBe(200);
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();

  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

test('returns not_found for an unknown path', async () => {
  expect((await (await fetch(`${url}/unknown`)).json()).code).toBe('not_found');
});

test('returns not_found for an unknown path under a known segment', async () => {
  expect((await (await fetch(`${url}/auth/unknown`)).json()).code).toBe('not_found');
});

test('no route has a parameter in its first segment', () => {
  const paths = routes.map(({ endpoint }) => endpoint.path);

  expect(paths.filter((path) => !/^\/[\w.-]+(\/|$)/.test(path))).toEqual([]);
});

test('a request has its final prototypes before Express receives it', async () => {
  let methods;
  httpServer.prependOnceListener('request', (request, response) => {
    methods = [request.accepts, response.json];
  });

  await fetch(`${url}/health`);

  expect(methods).toEqual([expect.any(Function), expect.any(Function)]);
});

test('returns 400 for malformed JSON', async () => {
  const response = await fetch(`${url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });

  expect(response.status).toBe(400);
});

test('returns 413 for a body over the limit', async () => {
  const body = { email: 'a'.repeat(600_000) };

  expect((await callApi(null, authEndpoints.signIn, { body })).status).toBe(413);
});

test('the log of a failed query holds no token and no coordinate', async () => {
  const user = await createUser(context);
  await context.db.raw(`alter table rides add constraint test_failure check (title <> 'Fails')`);

  await callApi(user, rideEndpoints.create, { body: createRideUpload({ title: 'Fails' }) });

  const log = logLines.join('');
  expect(log).toContain('test_failure');
  expect(log).not.toContain(user.token);
  expect(log).not.toContain('100.5');
});
