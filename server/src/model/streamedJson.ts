/** A multiple of 3, so that no chunk but the last needs base64 padding. */
const CHUNK_BYTES = 48 * 1024;

/** Marks where a file's base64 belongs inside a string. */
export const BASE64_PLACEHOLDER = '{{base64}}';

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
 * Serializes `value`, replacing the first `files.length` placeholders with `files`. Later ones stay
 * text, so user input belongs after the files. Encoding chunk by chunk keeps no copy in memory and
 * never blocks the event loop for long.
 */
export function streamJson(value: object, files: Buffer[]): StreamedJson {
  const parts = JSON.stringify(value).split(BASE64_PLACEHOLDER);
  const trailingText = parts.slice(files.length).join(BASE64_PLACEHOLDER);
  const textParts = [...parts.slice(0, files.length), trailingText];
  const base64Bytes = files.reduce((sum, file) => sum + 4 * Math.ceil(file.length / 3), 0);
  return {
    byteLength: Buffer.byteLength(textParts.join('')) + base64Bytes,
    chunks: generateChunks(textParts, files),
  };
}
