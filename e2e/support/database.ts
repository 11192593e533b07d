import { Client } from 'pg';
import { DATABASE_URL } from './environment';

export async function queryDatabase(
  statement: string,
  values: unknown[] = [],
  connectionString = DATABASE_URL,
) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}
