import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { sampleJpeg } from './images.js';

/** Creates a temporary directory with labels.csv, a.jpg and b.jpg. */
export async function createEvaluationDirectory(labelsContent: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'handlens evaluation '));
  onTestFinished(() => rm(directory, { recursive: true }));
  const files = { 'labels.csv': labelsContent, 'a.jpg': sampleJpeg, 'b.jpg': sampleJpeg };
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}
