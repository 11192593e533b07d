import type { DevicePosition } from '@/src/services/location';
import type { AnalysisResult, Candidate, Investigation } from '../../api/generated/types.gen';
import { formatAccuracy, formatCoordinates } from '../../formatting';
import { formatCaptureTime, formatUtcOffset } from '../../investigations/captureTime';
import { EVIDENCE_LABELS, MODE_LABELS } from '../../investigations/labels';
import { listMarkedObservations, type MarkedObservation } from '../../investigations/marks';
import { formatFinding } from '../../investigations/ranking';
import { createRecordEntry, type EntryFields, type FieldbookEntry } from '../entries';
import { createUnitRedactor } from './mapUnitNames';

/** What a stop has only once it is a record. */
const EMPTY_RECORD_FIELDS = {
  isNoteChangedAfterAnalysis: false,
  tags: [],
  determination: null,
  result: null,
  previousResults: [],
  findings: [],
  hazardNotices: [],
  userObservations: [],
  followUps: [],
};

/** A draft or a record, in the one shape that every format reads. */
export interface ExportRecord
  extends EntryFields, Pick<Investigation, keyof typeof EMPTY_RECORD_FIELDS> {
  mapUnits: { name: string; ageName: string | null; sourceCitation?: string }[];
  observations: MarkedObservation[];
}

function convertEntry(entry: FieldbookEntry): ExportRecord {
  if (entry.kind === 'draft') {
    const mapUnits = entry.draft.geoUnits;
    return { ...EMPTY_RECORD_FIELDS, ...entry, mode: null, mapUnits, observations: [] };
  }
  const { result, images, mapContexts } = entry.record;
  const analyzedImages = (result?.analyzedImageIds ?? []).flatMap((imageId) =>
    images.filter(({ id }) => id === imageId),
  );
  return {
    ...entry.record,
    ...entry,
    mode: result && entry.mode,
    mapUnits: mapContexts,
    // The analysed photos come first, so that the model's photo numbers hold.
    photos: [...new Set([...analyzedImages, ...images])],
    observations: result ? listMarkedObservations(entry.record) : [],
  };
}

/** The model was shown the map units, so its text may name them too. */
function redactMapUnits(record: Investigation): Investigation {
  const redactText = createUnitRedactor(record.mapContexts.map(({ name }) => name));

  function redactCandidate(candidate: Candidate): Candidate {
    const { label, reasoning } = candidate;
    return { ...candidate, label: redactText(label), reasoning: redactText(reasoning) };
  }

  function redactResult(result: AnalysisResult): AnalysisResult {
    const { observations, primary, alternatives, limitations, comparison, noteAnswer } = result;
    return {
      ...result,
      observations: observations.map(redactText),
      primary: redactCandidate(primary),
      alternatives: alternatives.map(redactCandidate),
      limitations: limitations.map(redactText),
      comparison: comparison && redactText(comparison),
      noteAnswer: noteAnswer && redactText(noteAnswer),
    };
  }

  return {
    ...record,
    result: record.result && redactResult(record.result),
    previousResults: record.previousResults.map(redactResult),
    followUps: record.followUps.map((followUp) => ({
      ...followUp,
      answer: followUp.answer && redactText(followUp.answer),
    })),
  };
}

export function createExportRecord(entry: FieldbookEntry, includesLocation: boolean): ExportRecord {
  if (includesLocation) return convertEntry(entry);
  // The entry is rebuilt, because its headline and summary repeat the candidates' labels.
  const redactedEntry =
    entry.kind === 'record' ? createRecordEntry(redactMapUnits(entry.record)) : entry;
  return { ...convertEntry(redactedEntry), position: null, mapUnits: [] };
}

/** Returns "Rock · Quick Scan · 9 Jan 2027, 09:38 (UTC−7)". */
export function formatCaptureDetails(record: ExportRecord): string {
  const time = `${formatCaptureTime(record)} (${formatUtcOffset(record)})`;
  const modeLabel = record.mode && MODE_LABELS[record.mode];
  return [EVIDENCE_LABELS[record.evidenceType], modeLabel, time].filter(Boolean).join(' · ');
}

export function formatPosition(position: DevicePosition): string {
  const accuracy = position.accuracyMeters === null ? '' : formatAccuracy(position.accuracyMeters);
  return `${formatCoordinates(position)} ${accuracy}`.trimEnd();
}

/** Returns "Dilute acid: No fizz" for the findings of every result, inherited ones too. */
export function listFindingTexts({ findings }: Pick<ExportRecord, 'findings'>): string[] {
  return findings.map((finding) => `${finding.testName}: ${formatFinding(finding)}`);
}

export function listHazardTexts({ hazardNotices }: ExportRecord): string[] {
  return hazardNotices.map(({ title, message }) => `${title}. ${message}`);
}

/** A note that was recorded under a verification step starts with the name of its test. */
export function listNoteTexts(record: ExportRecord): string[] {
  const results = [record.result, ...record.previousResults];
  const texts = record.userObservations.map(({ text, resultId, verificationStepIndex }) => {
    const tests = results.find((result) => result?.id === resultId)?.verificationTests;
    const test = tests?.find((_, index) => index === verificationStepIndex);
    return test ? `${test.name}: ${text}` : text;
  });
  return record.note?.trim() ? [record.note, ...texts] : texts;
}
