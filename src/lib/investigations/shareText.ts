import type { AnalysisResult, Candidate, Investigation } from '../api/generated/types.gen';
import { formatDateTime, formatList } from '../formatting';
import {
  CONFIDENCE_LABELS,
  DISCLAIMER,
  EVIDENCE_LABELS,
  formatCitationLabel,
  formatIndexLetter,
  MODE_LABELS,
} from './labels';

function formatSection(heading: string, lines: string[]): string | null {
  return lines.length > 0 ? [heading, ...lines].join('\n') : null;
}

function formatCandidate({ label, confidence, reasoning, observationNumbers }: Candidate): string {
  const basis = `${formatCitationLabel(observationNumbers)} ${formatList(observationNumbers)}.`;
  return `${label} (${CONFIDENCE_LABELS[confidence]} confidence). ${reasoning} ${basis}`;
}

function formatSteps({ verificationSteps, verificationTests }: AnalysisResult): string[] {
  return verificationTests.map(({ name, safetyNote }, index) =>
    [`${formatIndexLetter(index)}. ${name}:`, verificationSteps[index], safetyNote]
      .filter(Boolean)
      .join(' '),
  );
}

/** Leaves out the coordinates and the user's notes, so that sharing discloses no site. */
export function buildShareText(record: Investigation, result: AnalysisResult): string {
  const { title, evidenceType, mode, capturedAt, hazardNotices } = record;
  return [
    `${title}\n${EVIDENCE_LABELS[evidenceType]} · ${MODE_LABELS[mode]} · ${formatDateTime(capturedAt)}`,
    formatSection(
      'WARNING',
      hazardNotices.map((notice) => `${notice.title}. ${notice.message}`),
    ),
    formatSection(
      'OBSERVATIONS',
      result.observations.map((text, index) => `${index + 1}. ${text}`),
    ),
    formatSection('INTERPRETATION', [formatCandidate(result.primary)]),
    formatSection('ALTERNATIVES', result.alternatives.map(formatCandidate)),
    formatSection(
      'LIMITATIONS',
      result.limitations.map((text) => `• ${text}`),
    ),
    formatSection('SUGGESTED VERIFICATION', formatSteps(result)),
    formatSection('COMPARISON', result.comparison ? [result.comparison] : []),
    `AI model: ${result.modelName}`,
    DISCLAIMER,
  ]
    .filter(Boolean)
    .join('\n\n');
}
