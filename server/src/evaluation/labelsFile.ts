import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError } from '../config.js';
import { evidenceTypeSchema, type EvidenceType } from '../analysis/schemas.js';
import { normalizeName, parseTable, type TableRow } from './csvTable.js';

const COLUMN_NAMES = ['file', 'evidence_type', 'label'];

export interface LabeledImage {
  filePath: string;
  evidenceType: EvidenceType;
  label: string;
}

async function readLabelsText(filePath: string): Promise<string> {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    throw new ConfigurationError(
      `Cannot read ${filePath} (${String(error)}): expected a file saved as "CSV UTF-8".`,
      { cause: error },
    );
  }
}

function parseLabeledImage(directory: string, { lineNumber, cells }: TableRow): LabeledImage {
  const [file, evidenceTypeName = '', label] = cells;
  const location = `labels.csv line ${lineNumber}`;
  if (!file || !label) {
    throw new ConfigurationError(`${location}: ${file ? 'label' : 'file'} is empty.`);
  }
  const evidenceType = evidenceTypeSchema.safeParse(normalizeName(evidenceTypeName)).data;
  if (!evidenceType) {
    throw new ConfigurationError(
      `${location}: evidence_type is "${evidenceTypeName}"; expected one of ${evidenceTypeSchema.options.join(', ')}.`,
    );
  }
  // A file name and its cell can encode the same accent differently, as after a copy from macOS.
  const filePath = [file, file.normalize('NFC'), file.normalize('NFD')]
    .map((fileName) => path.resolve(directory, fileName))
    .find(existsSync);
  if (!filePath) {
    throw new ConfigurationError(`${location}: ${path.resolve(directory, file)} does not exist.`);
  }
  return { filePath, evidenceType, label };
}

/** Validates every row of `<directory>/labels.csv`, so that a mistake costs no model call. */
export async function readLabeledImages(directory: string): Promise<LabeledImage[]> {
  const text = await readLabelsText(path.join(directory, 'labels.csv'));
  const rows = parseTable(text, COLUMN_NAMES, 'labels.csv');
  if (rows.length === 0) throw new ConfigurationError('labels.csv has no rows below its header.');
  return rows.map((row) => parseLabeledImage(directory, row));
}
