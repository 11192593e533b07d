import { fakeIdentityVerifier } from '../../dev/fakeIdentityVerifier.js';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { createApp } from '../../src/app.js';
import {
  readDatabaseUrl,
  readImageDirectory,
  readServerConfig,
  runCommand,
} from '../../src/config.js';
import { connectPool } from '../../src/database/pool.js';
import { createFileImageStore } from '../../src/images/imageStore.js';
import { createLogger } from '../../src/logger.js';
import {
  createChatCompletionsModel,
  readVisionModelConfig,
} from '../../src/model/chatCompletionsModel.js';
import { startServer, stopOnSignals } from '../../src/server.js';

// The entry point of src/main.ts with fake sign-in and purchases, for startServerProcess.

await runCommand(async () => {
  const logger = createLogger();
  const dependencies = {
    pool: await connectPool(readDatabaseUrl(process.env), logger),
    imageStore: await createFileImageStore(readImageDirectory(process.env)),
    visionModel: createChatCompletionsModel(readVisionModelConfig(process.env)),
    config: readServerConfig(process.env),
    identityVerifier: fakeIdentityVerifier,
    purchaseVerifier: fakePurchaseVerifier,
    getCurrentTime: () => new Date(),
    logger,
  };
  stopOnSignals(await startServer(createApp(dependencies), dependencies));
  process.on('exit', () => logger.info({ maxRssKb: process.resourceUsage().maxRSS }));
});
