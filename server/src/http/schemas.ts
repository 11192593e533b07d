import { z } from 'zod';
import { uuidSchema } from '../commonSchemas.js';

export const idParamsSchema = z.object({ id: uuidSchema });

export const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'expected a file')
  .meta({ type: 'string', format: 'binary' });
