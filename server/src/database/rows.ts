import type { QueryResult, QueryResultRow } from 'pg';

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}.`);
  return row;
}
