import { afterAll, expect, test, vi } from 'vitest';

import { getDatabaseUrl, replaceDatabaseName } from '../../../../dev/server/databases';
import { connectDatabase } from '../connectDatabase';
import { createQueryTemplate } from '../createQueryTemplate';

const db = await connectDatabase(replaceDatabaseName(getDatabaseUrl(), 'postgres'), 1);
afterAll(() => db.destroy());

const buildQuery = (db, { text }, separator) =>
  db.select(db.raw('?::text || ?::text || ?::text as result', [text, separator, text]));

test('binds the values of each call', async () => {
  const fetchRows = createQueryTemplate(buildQuery);
  await fetchRows(db, { text: 'first' }, '-');

  expect(await fetchRows(db, { text: 'second' }, '-')).toEqual([{ result: 'second-second' }]);
});

test('builds the query once for each variant', async () => {
  const buildQuerySpy = vi.fn(buildQuery);
  const fetchRows = createQueryTemplate(buildQuerySpy);

  for (const separator of ['-', '+', '-']) await fetchRows(db, { text: 'a' }, separator);

  expect(buildQuerySpy.mock.calls.map(([, , variant]) => variant)).toEqual(['-', '+']);
});

test('keeps SQL syntax in a value as text', async () => {
  const text = `'?$1`;

  expect(await createQueryTemplate(buildQuery)(db, { text }, '')).toEqual([
    { result: text + text },
  ]);
});
