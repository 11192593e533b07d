import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { IdentityVerifier } from './accounts/identityVerifier.js';
import type { VisionModel } from './model/visionModel.js';
import type { ServerConfig } from './config.js';
import type { PurchaseVerifier } from './credits/purchaseVerifier.js';
import type { ImageStore } from './images/imageStore.js';

/** Everything that an entry point hands to the server. */
export interface Dependencies {
  config: ServerConfig;
  pool: Pool;
  logger: Logger;
  getCurrentTime: () => Date;
  identityVerifier: IdentityVerifier;
  purchaseVerifier: PurchaseVerifier;
  visionModel: VisionModel;
  imageStore: ImageStore;
}
