import { rm } from 'node:fs/promises';
import { queryDatabase } from './database';
import { ADMIN_DATABASE_URL, DATABASE_NAME, IMAGE_DIRECTORY } from './environment';

export default async function deleteTestData() {
  await queryDatabase(
    `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`,
    [],
    ADMIN_DATABASE_URL,
  );
  await rm(IMAGE_DIRECTORY, { recursive: true, force: true });
}
