import type { AnalysisMode, Confidence, EvidenceType } from '../api/generated/types.gen';
import { zEvidenceType } from '../api/generated/zod.gen';

export const DISCLAIMER =
  'Handlens supports investigation and learning only. It does not replace field verification, laboratory work, regulatory assessment or qualified judgement.';

export const MAP_CONTEXT_BANNER = 'Regional context — not proof of specimen identity';

export const EVIDENCE_LABELS: Record<EvidenceType, string> = {
  rock: 'Rock',
  outcrop: 'Outcrop',
  core: 'Core',
  structure: 'Structure',
  map: 'Map',
  field_note: 'Field note',
  unknown: 'Evidence',
};

/** The types that a user can choose. */
export const EVIDENCE_TYPES = zEvidenceType.unwrap().exclude(['unknown']).options;

export const MODE_LABELS: Record<AnalysisMode, string> = {
  quick: 'Quick Scan',
  deep: 'Deep Analysis',
};

export const SHORT_MODE_LABELS: Record<AnalysisMode, string> = { quick: 'Quick', deep: 'Deep' };

export const COST_LABELS: Record<AnalysisMode, string> = { quick: 'free', deep: '1 credit' };

export const NO_CHARGE_LABELS: Record<AnalysisMode, string> = {
  quick: 'No scan was used',
  deep: 'No credit was used',
};

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

/** Returns "A" for index 0. */
export function formatIndexLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}
