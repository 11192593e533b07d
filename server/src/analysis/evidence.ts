import type { AnalysisMode, EvidenceType, Finding, Hazard } from './schemas.js';

export interface MapUnit {
  name: string;
  lithology: string | null;
  ageName: string | null;
  description: string | null;
  /** From the position of the evidence: 0 inside the unit, null when either is unknown. */
  distanceKm: number | null;
}

/** What the user adds to the photos. Notes, findings and answers are ordered oldest first. */
export interface FieldContext {
  note: string | null;
  /** `testName` is set for a note that was recorded under a verification step. */
  observationNotes: { text: string; testName: string | null }[];
  findings: Finding[];
  earlierAnswers: { question: string; answer: string }[];
  mapUnits: MapUnit[];
}

export interface Evidence {
  evidenceType: EvidenceType;
  mode: AnalysisMode;
  /** In photo order. `isBlurred` is the measurement made at upload. */
  images: { id: string; jpeg: Buffer; isBlurred: boolean }[];
  fieldContext: FieldContext;
  /** The hazards that the record already has. No output withdraws one. */
  knownHazards: Hazard[];
}
