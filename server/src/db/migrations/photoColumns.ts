import type { Knex } from 'knex';

/** Without this trigger the column's photos count as unattached, and are purged. */
async function addReferenceTrigger(db: Knex, tableName: string, columnName: string): Promise<void> {
  await db.raw(
    `create trigger :triggerName: after insert or delete or update of :columnName: on :tableName:
     for each row execute function count_media_references(:columnName:)`,
    { triggerName: `count_${columnName}_references`, tableName, columnName },
  );
}

/** Adds a column that holds a `StoredPhoto` or null to an existing table. Drop it with `cascade`. */
export async function addPhotoColumn(
  db: Knex,
  tableName: string,
  columnName: string,
): Promise<void> {
  await db.schema.alterTable(tableName, (table) => table.jsonb(columnName));
  await addReferenceTrigger(db, tableName, columnName);
}

/** Adds a column that holds a `StoredPhoto[]`. Knex needs `JSON.stringify` to write an array. */
export async function addPhotoListColumn(
  db: Knex,
  tableName: string,
  columnName: string,
): Promise<void> {
  await db.schema.alterTable(tableName, (table) =>
    table.jsonb(columnName).notNullable().defaultTo('[]'),
  );
  await addReferenceTrigger(db, tableName, columnName);
}
