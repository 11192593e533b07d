import type { QueryResult, QueryResultRow } from 'pg';
import type { Database } from './pool.js';

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}.`);
  return row;
}

/** Returns the rows of `statement` as a JSON array that a route can send without parsing it. */
export async function selectJsonArray(
  database: Database,
  statement: string,
  values: unknown[],
): Promise<Buffer> {
  const result = await database.query<{ json: string }>(
    `SELECT array_to_json(ARRAY(SELECT item FROM (${statement}) item))::text AS json`,
    values,
  );
  return Buffer.from(getSingleRow(result).json);
}
