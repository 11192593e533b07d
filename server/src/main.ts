import { readIdentityConfig } from './accounts/identityConfig.js';
import { createIdentityVerifier } from './accounts/identityVerifier.js';
import { createApp } from './app.js';
import { readDatabaseUrl, readImageDirectory, readServerConfig, runCommand } from './config.js';
import { readStoreConfig } from './credits/stores/storeConfig.js';
import { createStoreVerifier } from './credits/stores/storeVerifier.js';
import { connectPool } from './database/pool.js';
import type { Dependencies } from './dependencies.js';
import { createFileImageStore } from './images/imageStore.js';
import { createLogger } from './logger.js';
import { createChatCompletionsModel, readVisionModelConfig } from './model/chatCompletionsModel.js';
import { startServer, stopOnSignals } from './server.js';

await runCommand(async () => {
  const logger = createLogger();
  const databaseUrl = readDatabaseUrl(process.env);
  const dependencies: Dependencies = {
    config: readServerConfig(process.env),
    logger,
    getCurrentTime: () => new Date(),
    identityVerifier: createIdentityVerifier(readIdentityConfig(process.env)),
    purchaseVerifier: createStoreVerifier(readStoreConfig(process.env)),
    visionModel: createChatCompletionsModel(readVisionModelConfig(process.env)),
    imageStore: await createFileImageStore(readImageDirectory(process.env)),
    pool: await connectPool(databaseUrl, logger),
  };
  stopOnSignals(await startServer(createApp(dependencies), dependencies));
});
