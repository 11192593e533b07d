import type {
  CandidateOutput,
  InterpretationOutput,
  Observation,
} from '../../src/analysis/outputSchemas.js';

/** Each cites an observation of a Quick Scan, and its first two sentences of reasoning stand alone. */
export type CannedCandidate = Omit<CandidateOutput, 'isRareClaim'>;

interface CannedInterpretation extends Pick<
  InterpretationOutput,
  'noteAnswer' | 'limitations' | 'verificationSteps'
> {
  primary: CannedCandidate;
  alternatives: CannedCandidate[];
}

/** The text of a Deep Analysis, from which that of a Quick Scan is cut. */
export interface CannedAnalysis {
  /** Points, where there are any, are true for the illustrations of the sample record. */
  observations: Observation[];
  comparison: string | null;
  interpretation: CannedInterpretation;
  /** Without one, a reassessment repeats `interpretation`. */
  reassessment?: CannedInterpretation;
}

export function buildObservation(
  text: string,
  point: Observation['point'] = null,
  photoNumber = 1,
): Observation {
  return { text, photoNumber, point };
}
