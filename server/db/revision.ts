import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

/** It keeps up with the clock, so a restored database never reuses a revision that a device holds. */
export function revisionAfter(last: AnyColumn | number): SQL {
  return sql`greatest(${last} + 1, (extract(epoch from now()) * 1000)::bigint)`;
}
