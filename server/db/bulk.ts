/** Statements whose size doesn't grow with their data: a list or all rows travel as one parameter. */
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connection';

export function isAnyOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

type Upsert<Table extends PgTable> = (
  db: Db,
  rows: readonly Table['$inferSelect'][],
) => Promise<void>;

/** Returns a function that writes whole rows to a table with a composite primary key. */
export function upsertInto<Table extends PgTable>(table: Table): Upsert<Table> {
  const { name: tableName, primaryKeys } = getTableConfig(table);
  const columns = Object.entries(getTableColumns(table));
  const key = primaryKeys.flatMap((primary) => primary.columns.map(({ name }) => `"${name}"`));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const shape = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const updates = names
    .filter((name) => !key.includes(name))
    .map((name) => `${name} = excluded.${name}`);

  const head = sql.raw(`insert into "${tableName}" (${names.join()}) select * from`);
  const tail = sql.raw(
    `as given(${shape.join()}) on conflict (${key.join()}) do update set ${updates.join()}`,
  );
  return async (db, rows) => {
    if (rows.length > 0)
      await db.execute(sql`${head} jsonb_to_recordset(${JSON.stringify(rows)}) ${tail}`);
  };
}
