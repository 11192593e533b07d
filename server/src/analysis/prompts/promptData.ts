import type { GeoUnitSummary, UserObservation } from '../../investigations/schemas.js';
import { listHazardNotices } from '../rules/hazards.js';
import type { Hazard } from '../schemas.js';

/** Everything that the user adds to the photos and that may reach the model. */
export interface FieldContext {
  note: string | null;
  userObservations: Pick<UserObservation, 'text' | 'verificationStepIndex'>[];
  mapContexts: GeoUnitSummary[];
}

/** Marks `value` as data. "<" is escaped, so that no text inside it can close the tag. */
export function formatData(label: string, value: unknown): string {
  return `<data label="${label}">\n${JSON.stringify(value).replaceAll('<', '\\u003c')}\n</data>`;
}

export function numberObservations(observations: string[]): { number: number; text: string }[] {
  return observations.map((text, index) => ({ number: index + 1, text }));
}

export function joinSections(sections: (string | false | null)[]): string {
  return sections.filter(Boolean).join('\n\n');
}

function formatMapContexts(mapContexts: GeoUnitSummary[]): string {
  const units = mapContexts.map(({ name, lithology, ageName, description }) => ({
    name,
    lithology,
    ageName,
    description,
  }));
  return `${formatData('mapped regional geology, not specimen identity', units)}
A map shows what is common in an area. Loose pieces travel, and small bodies go unmapped. It can make a candidate worth considering, but it never raises confidence.`;
}

export function formatFieldContext({ note, userObservations, mapContexts }: FieldContext): string {
  const observationNotes = userObservations
    .filter(({ verificationStepIndex }) => verificationStepIndex === null)
    .map(({ text }) => text);
  return joinSections([
    note && formatData('user note', note),
    observationNotes.length > 0 && formatData('user observation notes', observationNotes),
    mapContexts.length > 0 && formatMapContexts(mapContexts),
  ]);
}

export function formatHazardWarnings(hazards: Hazard[]): string {
  return joinSections(
    listHazardNotices(hazards).map(
      ({ title, message }) =>
        `The user has been warned: "${title}. ${message}" Suggest nothing that conflicts with this.`,
    ),
  );
}
