import { z } from 'zod';

export const timestampSchema = z.iso.datetime({ offset: true }).meta({ id: 'Timestamp' });

/** Lower-cased, so that it compares equal to the same ID read from PostgreSQL. */
export const uuidSchema = z.uuid().toLowerCase().meta({ id: 'Uuid' });

/** Trimmed text that PostgreSQL can store. Lengths count code points, as char_length does. */
export const textSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character')
  .refine((text) => !/\p{Surrogate}/u.test(text), 'must not contain a lone surrogate');

export const idParamsSchema = z.object({ id: uuidSchema });

export const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'expected a file')
  .meta({ type: 'string', format: 'binary' });

export const MAX_UTC_OFFSET_MINUTES = 840;

export const utcOffsetMinutesSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES);
