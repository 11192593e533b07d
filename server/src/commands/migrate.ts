import { readDatabaseUrl, runCommand } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { connectPool } from '../database/pool.js';
import { createLogger } from '../logger.js';

await runCommand(async () => {
  const logger = createLogger();
  const pool = await connectPool(readDatabaseUrl(process.env), logger);
  await migrateDatabase(pool, logger);
  await pool.end();
});
