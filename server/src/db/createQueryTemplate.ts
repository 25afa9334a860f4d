import type { Knex } from 'knex';

/** PostgreSQL refuses NUL in text, so no constant of a query starts with it. */
const PLACEHOLDER_PREFIX = '\0';

export type Placeholders<Values> = Record<keyof Values, string>;

function createPlaceholders<Values extends object>(values: Values): Placeholders<Values> {
  const entries = Object.keys(values).map((name) => [name, PLACEHOLDER_PREFIX + name]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

function resolveBinding<Values extends object>(binding: Knex.Value, values: Values): Knex.Value {
  if (typeof binding !== 'string' || !binding.startsWith(PLACEHOLDER_PREFIX)) return binding;
  return values[binding.slice(PLACEHOLDER_PREFIX.length) as keyof Values] as Knex.Value;
}

/**
 * Returns a function that fetches the rows of a frequent query without building its SQL again.
 * `buildQuery` runs once for each `variant`, of which there must be few. It gets a placeholder for
 * each of `values`, which it may bind but not inspect.
 */
export function createQueryTemplate<Values extends object, Row, Variant = void>(
  buildQuery: (db: Knex, placeholders: Placeholders<Values>, variant: Variant) => Knex.QueryBuilder,
): (db: Knex, values: Values, variant: Variant) => Promise<Row[]> {
  const statementsByVariant = new Map<string, Knex.Sql>();
  return async (db, values, variant) => {
    const key = JSON.stringify(variant);
    const statement =
      statementsByVariant.get(key) ?? buildQuery(db, createPlaceholders(values), variant).toSQL();
    statementsByVariant.set(key, statement);
    const bindings = statement.bindings.map((binding) => resolveBinding(binding, values));
    const { rows } = await db.raw<{ rows: Row[] }>(statement.sql, bindings);
    return rows;
  };
}
