// Checks the output of `expo export --source-maps` and of the server's build.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;

function listFiles(directory, extension) {
  const filePaths = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
  assert(filePaths.length > 0, `${directory} has no ${extension} file.`);
  return filePaths;
}

function isDevSource(sourcePath) {
  return /(^|\/)dev\//.test(sourcePath) && !sourcePath.includes('node_modules/');
}

for (const mapPath of [...listFiles('dist', '.map'), ...listFiles('server/dist', '.map')]) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  assert.deepEqual(sources.filter(isDevSource), [], `${mapPath} has sources from dev/.`);
}

for (const bundlePath of listFiles('dist', '.hbc')) {
  const bundle = readFileSync(bundlePath);
  console.log(`${bundlePath}: ${bundle.length} bytes`);
  assert(bundle.length < MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes.`);
  assert(
    bundle.includes(process.env.EXPO_PUBLIC_API_URL),
    `${bundlePath} lacks the current EXPO_PUBLIC_API_URL.`,
  );
}
