/**
 * Copies every table, so that each request can start from the same rows. Nothing else may use the
 * database during `restore`.
 */
export async function takeDatabaseSnapshot(db) {
  const { rows: tables } = await db.raw(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and table_name not like 'knex%'
    group by table_name`);
  const { rows: tablesWithTriggers } = await db.raw(`
    select distinct event_object_table as name from information_schema.triggers
    where trigger_schema = 'public'`);

  const formatEach = (format, separator) => tables.map(format).join(separator);
  // Foreign keys are checked at the end of a statement, so within one the order does not matter.
  const formatAsOneStatement = (format) =>
    `with ${formatEach((table) => `step_${table.name} as (${format(table)})`, ', ')} select`;
  const formatTriggerChange = (action) =>
    tablesWithTriggers.map(({ name }) => `alter table ${name} ${action} trigger user`).join('; ');
  const formatRows = (tableName) => `array(select t::text from ${tableName} t order by 1)`;

  await db.raw(`
    create schema snapshot;
    ${formatEach(({ name }) => `create table snapshot.${name} as table ${name}`, '; ')};

    create function snapshot.list_changed_tables() returns setof text language plpgsql as $$
    begin
      return query ${formatEach(({ name }) => `select '${name}' where ${formatRows(name)} <> ${formatRows(`snapshot.${name}`)}`, ' union all ')};
    end $$;

    create procedure snapshot.restore_tables() language plpgsql as $$
    declare ignored record;
    begin
      ${formatTriggerChange('disable')};
      ${formatAsOneStatement(({ name }) => `delete from ${name}`)} into ignored;
      ${formatAsOneStatement(({ name, columns }) => `insert into ${name} (${columns}) select ${columns} from snapshot.${name}`)} into ignored;
      ${formatTriggerChange('enable')};
    end $$`);

  return {
    listChangedTables: () => db.fromRaw('snapshot.list_changed_tables() as name').pluck('name'),
    restore: () => db.raw('call snapshot.restore_tables()'),
  };
}
