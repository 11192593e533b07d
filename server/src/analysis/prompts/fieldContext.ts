import type { FieldContext, MapUnit } from '../evidence.js';
import type { Finding } from '../schemas.js';
import { formatData, joinSections, serializeData } from './promptData.js';

/** Characters of a prompt that each list may fill. */
const MAX_LIST_LENGTHS = {
  observationNotes: 12_000,
  findings: 24_000,
  earlierAnswers: 12_000,
  mapUnits: 6000,
};
const MAX_UNIT_TEXT_LENGTH = 400;

/** Returns the first items that fit in `maxLength` characters, skipping any that does not fit. */
function takeFirstItems<Item>(items: Item[], maxLength: number): Item[] {
  const takenItems: Item[] = [];
  let remainingLength = maxLength;
  for (const item of items) {
    const { length } = serializeData(item);
    if (length > remainingLength) continue;
    takenItems.push(item);
    remainingLength -= length;
  }
  return takenItems;
}

function takeLastItems<Item>(items: Item[], maxLength: number): Item[] {
  return takeFirstItems(items.toReversed(), maxLength).reverse();
}

function truncateUnitText(text: string): string {
  return text.length > MAX_UNIT_TEXT_LENGTH ? `${text.slice(0, MAX_UNIT_TEXT_LENGTH)}…` : text;
}

function truncateUnit({ name, lithology, ageName, description, distanceKm }: MapUnit): MapUnit {
  return {
    name: truncateUnitText(name),
    lithology: lithology && truncateUnitText(lithology),
    ageName: ageName && truncateUnitText(ageName),
    description: description && truncateUnitText(description),
    distanceKm: distanceKm && Number(distanceKm.toFixed(1)),
  };
}

function compareDistances(left: MapUnit, right: MapUnit): number {
  return (left.distanceKm ?? Number.MAX_VALUE) - (right.distanceKm ?? Number.MAX_VALUE);
}

/** Keeps the newest notes, findings and answers, and the nearest units, that a prompt can hold. */
export function limitFieldContext(context: FieldContext): FieldContext {
  const mapUnits = context.mapUnits.toSorted(compareDistances).map(truncateUnit);
  return {
    note: context.note,
    observationNotes: takeLastItems(context.observationNotes, MAX_LIST_LENGTHS.observationNotes),
    findings: takeLastItems(context.findings, MAX_LIST_LENGTHS.findings),
    earlierAnswers: takeLastItems(context.earlierAnswers, MAX_LIST_LENGTHS.earlierAnswers),
    mapUnits: takeFirstItems(mapUnits, MAX_LIST_LENGTHS.mapUnits),
  };
}

function formatFindings(findings: Finding[]): string {
  const tests = findings.map(({ testName, instruction, text }) => ({
    test: testName,
    instruction,
    result: text ?? 'The user could not tell.',
  }));
  return `${formatData('tests that the user has done, oldest first', tests)}
A clear physical result outweighs appearance. A beginner can misread a test, so where results conflict, say which one you doubt and why. A test that the user could not read counts for nothing. Tests favour a name: they never confirm or verify it.`;
}

function formatMapUnits(mapUnits: MapUnit[]): string {
  const units = mapUnits.map((unit) => ({ ...unit, distanceKm: unit.distanceKm ?? undefined }));
  return `${formatData('mapped regional geology, not specimen identity', units)}
distanceKm, where known, is from the evidence to the unit, and 0 means inside it. A map shows what is common in an area. Loose pieces travel, and small bodies go unmapped. It can make a candidate worth considering, but it never raises confidence.`;
}

export function formatFieldContext(context: FieldContext): string {
  const { note, findings, earlierAnswers, mapUnits } = context;
  const observationNotes = context.observationNotes.map(({ text, testName }) =>
    testName ? `${testName}: ${text}` : text,
  );
  return joinSections([
    note && formatData('user note', note),
    observationNotes.length > 0 && formatData('user observation notes', observationNotes),
    findings.length > 0 && formatFindings(findings),
    mapUnits.length > 0 && formatMapUnits(mapUnits),
    earlierAnswers.length > 0 && formatData('earlier follow-ups', earlierAnswers),
  ]);
}
