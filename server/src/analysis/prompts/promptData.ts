import { getCatalogEntry } from '../rules/fieldTests.js';
import { listHazardNotices, listPermittedTests } from '../rules/hazards.js';
import type { Hazard, ObservedEvidence } from '../schemas.js';

export const HAZARD_DEFINITIONS =
  'possible_ordnance for a munition or white phosphorus, fibrous_material for asbestos or a rock that often holds it, possible_toxic_mineral for a lead, mercury, arsenic, antimony or uranium mineral, unstable_face for a face that is shedding rock. With fibres or a toxic mineral, choose no test that raises dust or uses acid; with an unstable face, none at the face.';

/** Escapes "<", so that no text inside `value` can close a data tag. */
export function serializeData(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

export function formatData(label: string, value: unknown): string {
  return `<data label="${label}">\n${serializeData(value)}\n</data>`;
}

export function joinSections(sections: (string | false | null)[]): string {
  return sections.filter(Boolean).join('\n\n');
}

export function formatObservations(observed: ObservedEvidence): string {
  const observations = observed.observations.map((text, index) => ({
    number: index + 1,
    text,
    photoNumber: observed.observationMarks[index]?.photoNumber,
  }));
  return joinSections([
    formatData('observations', observations),
    !observed.isSameSubject &&
      'The photos show different subjects. The candidates and tests are for the subject of photo 1 only.',
  ]);
}

export function formatHazardWarnings(hazards: Hazard[]): string {
  return joinSections([
    ...listHazardNotices(hazards).map(
      ({ title, message }) =>
        `The user has been warned: "${title}. ${message}" Suggest nothing that conflicts with this.`,
    ),
    hazards.includes('possible_ordnance') && 'Do not ask for another photo or a closer look.',
  ]);
}

export function formatPermittedTests(hazards: Hazard[]): string {
  const lines = listPermittedTests(hazards).map((fieldTest) => {
    const { safetyNote } = getCatalogEntry(fieldTest);
    return safetyNote ? `- ${fieldTest}: ${safetyNote}` : `- ${fieldTest}`;
  });
  return `Suggest only these tests, and none against its safety note:\n${lines.join('\n')}`;
}
