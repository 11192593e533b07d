import { fileURLToPath } from 'node:url';
import express from 'express';
import createPrettyStream from 'pino-pretty';
import { createApp } from '../src/app.js';
import { loadStarterChallenges } from '../src/challenges/starterContent.js';
import {
  readDatabaseUrl,
  readImageDirectory,
  readServerConfig,
  runCommand,
} from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { connectPool } from '../src/database/pool.js';
import type { Dependencies } from '../src/dependencies.js';
import { createFileImageStore } from '../src/images/imageStore.js';
import { createLogger } from '../src/logger.js';
import {
  createChatCompletionsModel,
  readVisionModelConfig,
} from '../src/model/chatCompletionsModel.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfAbsent, DEFAULT_DATABASE_URL } from './databaseSetup.js';
import { fakeIdentityVerifier } from './fakeIdentityVerifier.js';
import { fakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { createFakeVisionModel } from './fakeVisionModel.js';
import { createPreviewCors } from './previewCors.js';
import { loadSampleMap } from './sampleMap.js';
import { loadSampleProfile } from './sampleProfile.js';

const METRO_PORT = '8081';
const FAKE_MODEL_DELAY_MS = 1200;
const DEFAULT_IMAGE_DIRECTORY = fileURLToPath(new URL('../.data/images', import.meta.url));

await runCommand(async () => {
  const environment = {
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    IMAGE_DIRECTORY: process.env.IMAGE_DIRECTORY || DEFAULT_IMAGE_DIRECTORY,
  };
  const logger = createLogger(createPrettyStream({ singleLine: true, ignore: 'pid,hostname' }));
  const databaseUrl = readDatabaseUrl(environment);
  await createDatabaseIfAbsent(databaseUrl, logger);

  const dependencies: Dependencies = {
    config: readServerConfig(environment),
    logger,
    getCurrentTime: () => new Date(),
    identityVerifier: fakeIdentityVerifier,
    purchaseVerifier: fakePurchaseVerifier,
    visionModel: process.env.VISION_MODEL_URL
      ? createChatCompletionsModel(readVisionModelConfig(environment))
      : createFakeVisionModel(FAKE_MODEL_DELAY_MS),
    imageStore: await createFileImageStore(readImageDirectory(environment)),
    pool: await connectPool(databaseUrl, logger),
  };
  await migrateDatabase(dependencies.pool, logger);
  await loadStarterChallenges(dependencies);
  await loadSampleMap(dependencies.pool);
  await loadSampleProfile(dependencies);

  const corsHandler = createPreviewCors(process.env.PREVIEW_PORT || METRO_PORT);
  await startServer(express().use(corsHandler, createApp(dependencies)), dependencies);
});
