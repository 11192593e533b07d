import { randomUUID } from 'node:crypto';

/** A multiple of 3, so that no chunk but the last needs base64 padding. */
const CHUNK_BYTES = 48 * 1024;

/** Marks where a file's base64 belongs inside a string. Random, so that no user text contains it. */
export const BASE64_PLACEHOLDER = randomUUID();

interface StreamedJson {
  byteLength: number;
  chunks: Generator<Buffer>;
}

function* generateChunks(textParts: string[], files: Buffer[]): Generator<Buffer> {
  for (const [index, text] of textParts.entries()) {
    yield Buffer.from(text);
    const file = files[index];
    for (let offset = 0; file && offset < file.length; offset += CHUNK_BYTES) {
      yield Buffer.from(file.toString('base64', offset, offset + CHUNK_BYTES), 'ascii');
    }
  }
}

/**
 * Serializes `value`, replacing each BASE64_PLACEHOLDER with the next of `files`. Encoding them
 * chunk by chunk keeps no copy in memory and never blocks the event loop for long.
 */
export function streamJson(value: object, files: Buffer[]): StreamedJson {
  const textParts = JSON.stringify(value).split(BASE64_PLACEHOLDER);
  const base64Bytes = files.reduce((sum, file) => sum + 4 * Math.ceil(file.length / 3), 0);
  return {
    byteLength: Buffer.byteLength(textParts.join('')) + base64Bytes,
    chunks: generateChunks(textParts, files),
  };
}
