import type { Knex } from 'knex';

/** Millisecond precision, so that a value survives a round trip through a Date or a cursor. */
export function addTimestamp(table: Knex.TableBuilder, name: string): Knex.ColumnBuilder {
  return table.timestamp(name, { useTz: true, precision: 3 });
}

/** A required reference whose row is deleted together with the referenced row. */
export function addOwnerReference(
  table: Knex.TableBuilder,
  name: string,
  ownerTableName: string,
): Knex.ColumnBuilder {
  const column = table.uuid(name).notNullable();
  table.foreign(name).references('id').inTable(ownerTableName).onDelete('cascade');
  return column;
}
