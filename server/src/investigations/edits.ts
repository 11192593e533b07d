import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { rejectStaleEdit, type FieldValue } from '../http/staleEdit.js';
import {
  editableFieldsSchema,
  type EditableFields,
  type Investigation,
  type InvestigationUpdate,
} from './schemas.js';

/** Returns one representation for equal values: a time has many, and an empty note is null. */
function getCanonicalValue(
  fields: Partial<EditableFields>,
  fieldName: keyof EditableFields,
): FieldValue {
  if (fieldName === 'capturedAt') return fields.capturedAt && Date.parse(fields.capturedAt);
  return fields[fieldName] === '' ? null : fields[fieldName];
}

function applyChanges(stored: EditableFields, changes: Partial<EditableFields>): EditableFields {
  const updated = { ...stored, ...changes };
  const isMoved = updated.lat !== stored.lat || updated.lon !== stored.lon;
  // The stored accuracy describes the stored position only.
  return isMoved ? { ...updated, accuracyMeters: changes.accuracyMeters ?? null } : updated;
}

export async function updateInvestigation(
  transaction: Database,
  stored: Investigation,
  { expected = {}, ...changes }: InvestigationUpdate,
): Promise<void> {
  const updated = applyChanges(stored, changes);
  for (const fieldName of editableFieldsSchema.keyof().options) {
    rejectStaleEdit(fieldName, {
      stored: getCanonicalValue(stored, fieldName),
      expected: getCanonicalValue(expected, fieldName),
      updated: getCanonicalValue(updated, fieldName),
    });
  }
  if (updated.accuracyMeters !== null && updated.lat === null) {
    throw new HttpError(400, 'invalid_request', 'accuracyMeters needs lat and lon');
  }

  await transaction.query(
    `UPDATE investigations
     SET title = $2, determination = $3, note = nullif($4, ''), lat = $5, lon = $6,
       accuracy_meters = $7, utc_offset_minutes = $8, captured_at = $9
     WHERE id = $1`,
    [
      stored.id,
      updated.title,
      updated.determination,
      updated.note,
      updated.lat,
      updated.lon,
      updated.accuracyMeters,
      updated.utcOffsetMinutes,
      updated.capturedAt,
    ],
  );
}
