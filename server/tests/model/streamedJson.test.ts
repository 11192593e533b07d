import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { BASE64_PLACEHOLDER, streamJson } from '../../src/model/streamedJson.js';

const NOTE = 'Grès "rouge", 30° 🪨\n';

test.each([{ sizes: [] }, { sizes: [1, 2, 3] }, { sizes: [98_303, 98_304, 98_305, 1_000_000] }])(
  'streams the bytes of JSON.stringify for files of $sizes bytes',
  ({ sizes }) => {
    const files = sizes.map((size) => randomBytes(size));
    const expectedUrls = files.map((file) => `data:${file.toString('base64')}`);
    const urls = files.map(() => `data:${BASE64_PLACEHOLDER}`);

    const { chunks, byteLength } = streamJson({ urls, note: NOTE }, files);

    const body = Buffer.concat([...chunks]);
    expect(body.toString()).toBe(JSON.stringify({ urls: expectedUrls, note: NOTE }));
    expect(byteLength).toBe(body.length);
  },
);
