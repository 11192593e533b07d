import { HttpError } from './httpError.js';

export type FieldValue = string | number | null | undefined;
type FieldEdit = Record<'stored' | 'expected' | 'updated', FieldValue>;

/** False for a stored value that already equals `updated`, so that a repeated request succeeds. */
export function isStaleEdit({ stored, expected, updated }: FieldEdit): boolean {
  return expected !== undefined && stored !== expected && stored !== updated;
}

export function rejectStaleEdit(fieldName: string, edit: FieldEdit): void {
  if (!isStaleEdit(edit)) return;
  throw new HttpError(409, 'edit_conflict', `${fieldName} no longer has the expected value.`);
}
