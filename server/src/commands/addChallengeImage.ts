import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openContentStorage, storeChallengeImage } from '../challenges/contentStorage.js';
import { ConfigurationError, runCommand } from '../config.js';
import { HttpError } from '../http/httpError.js';

await runCommand(async () => {
  const [filePath, credit, ...extraArguments] = process.argv.slice(2).map((value) => value.trim());
  if (!filePath || !credit || extraArguments.length > 0) {
    throw new ConfigurationError('Usage: npm run challenges:add-image -- <file> "<credit>"');
  }
  const file = await readFile(path.resolve(filePath)).catch((error: Error) => {
    throw new ConfigurationError(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  });

  const { pool, imageStore } = await openContentStorage(process.env);
  try {
    console.log(await storeChallengeImage(pool, imageStore, { file, credit }));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    throw new ConfigurationError(`Cannot add ${filePath}: ${error.message}`, { cause: error });
  } finally {
    await pool.end();
  }
});
