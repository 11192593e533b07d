import type { Database } from '../database/pool.js';
import { findTombstone } from './deletion.js';
import { MAX_OBSERVATION_LENGTH } from './observations.js';
import { isPermanentRecord, type LockedInvestigation } from './queries.js';
import { findResult, listHazards, listInvestigations } from './records.js';
import type { Investigation, UserObservation } from './schemas.js';

/** The copy of a note belongs to no step, so its text names the test that it was written under. */
function labelNoteText(
  source: Investigation,
  { text, resultId, verificationStepIndex }: UserObservation,
): string {
  if (resultId === null || verificationStepIndex === null) return text;
  const test = findResult(source, resultId)?.verificationTests[verificationStepIndex];
  const labelledText = test ? `${test.name}: ${text}` : text;
  return labelledText.length <= MAX_OBSERVATION_LENGTH ? labelledText : text;
}

async function replaceNotes(
  transaction: Database,
  draftId: string,
  source: Investigation,
): Promise<void> {
  const notes = source.userObservations.map((note) => ({
    ...note,
    text: labelNoteText(source, note),
  }));
  await transaction.query('DELETE FROM user_observations WHERE investigation_id = $1', [draftId]);
  await transaction.query(
    `INSERT INTO user_observations (investigation_id, id, text, created_at)
     SELECT $1, * FROM json_to_recordset($2) AS note(id uuid, text text, "createdAt" timestamptz)`,
    [draftId, JSON.stringify(notes)],
  );
}

async function replaceFindings(
  transaction: Database,
  draftId: string,
  sourceId: string,
): Promise<void> {
  const columns =
    'result_id, step_index, test_name, instruction, kind, outcome_index, text, created_at';
  await transaction.query('DELETE FROM findings WHERE investigation_id = $1', [draftId]);
  await transaction.query(
    `INSERT INTO findings (investigation_id, ${columns})
     SELECT $1, ${columns} FROM findings WHERE investigation_id = $2`,
    [draftId, sourceId],
  );
}

/** Gives a record that has no result yet the current findings of its source, if that still exists. */
export async function refreshInheritedFindings(
  transaction: Database,
  userId: string,
  { id, sourceId }: LockedInvestigation,
): Promise<void> {
  if (sourceId && (await isPermanentRecord(transaction, userId, sourceId))) {
    await replaceFindings(transaction, id, sourceId);
  }
}

/**
 * Gives an unfinished draft the current hazards, tags, determination, notes and findings of
 * `sourceId`. Of a deleted source, only the hazards remain.
 */
export async function inheritFromSource(
  transaction: Database,
  userId: string,
  draftId: string,
  sourceId: string,
): Promise<void> {
  const tombstone = await findTombstone(transaction, userId, sourceId);
  if (tombstone) {
    const statement = 'UPDATE investigations SET hazards = $2 WHERE id = $1';
    await transaction.query(statement, [draftId, tombstone.hazards]);
  }
  const [source] = await listInvestigations(transaction, userId, [sourceId]);
  if (!source) return;

  await transaction.query(
    'UPDATE investigations SET hazards = $2, tags = $3, determination = $4 WHERE id = $1',
    [draftId, listHazards(source), source.tags, source.determination],
  );
  await replaceNotes(transaction, draftId, source);
  await replaceFindings(transaction, draftId, sourceId);
}
