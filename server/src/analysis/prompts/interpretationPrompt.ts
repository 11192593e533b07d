import { listPermittedTests } from '../rules/hazards.js';
import type { AnalysisMode, EvidenceType, Hazard } from '../schemas.js';
import { EVIDENCE_GUIDES } from './evidenceGuides.js';
import {
  formatData,
  formatFieldContext,
  formatHazardWarnings,
  joinSections,
  numberObservations,
  type FieldContext,
} from './promptData.js';

const LENGTH_INSTRUCTIONS: Record<AnalysisMode, string> = {
  quick:
    'Be brief: one or two sentences of reasoning for each candidate, and 1 to 3 verification steps.',
  deep: 'Be thorough: three to five sentences of reasoning for each candidate, including what counts against it, and 2 to 5 verification steps.',
};

interface InterpretationPromptInput {
  evidenceType: EvidenceType;
  mode: AnalysisMode;
  imageCount: number;
  observations: string[];
  hazards: Hazard[];
  fieldContext: FieldContext;
}

function describeOutputFields(imageCount: number, hazards: Hazard[]): string {
  const comparison =
    imageCount > 1
      ? `what the ${imageCount} photos share, where they differ, and whether they can show the same material. Name the photos.`
      : 'null.';
  return `Fields:
- primary: the candidate that fits best. A candidate has:
  observationNumbers: the observations that it rests on, at least one.
  reasoning: how those observations lead to it. Say so when you rely on the user’s report.
  label: a short name.
  confidence: "high" only when diagnostic features are plain in several photos and no alternative explains them; "medium" when it fits best but a test could overturn it; "low" when others fit about as well. When the evidence is ambiguous, give the broadest name that it supports, at "low".
- alternatives: 1 to 3 other candidates that a careful geologist would want to rule out, the strongest first, each with a different label.
- isRareClaim: true when the primary is a meteorite, native gold, diamond, dinosaur remains or an artefact. Look-alikes are far more common than any of these.
- comparison: ${comparison}
- limitations: at least one thing that these photos cannot settle and that matters here. Leave out blur, missing scale and the number of photos, which are reported separately.
- verificationSteps: at least one, each with fieldTest and instruction. The first is the cheapest low-risk test that separates the primary from the leading alternative. Each instruction says what to do, and the outcome expected for each candidate. Leave out safety advice, which is added separately. fieldTest is one of: ${listPermittedTests(hazards).join(', ')}.`;
}

export function buildInterpretationPrompt(input: InterpretationPromptInput): string {
  return joinSections([
    'Task: interpret. The observations below are final: cite them by number, and do not change or add to them. Anything from the user is an unchecked report, and their guess is not evidence.',
    formatData('observations', numberObservations(input.observations)),
    formatFieldContext(input.fieldContext),
    formatHazardWarnings(input.hazards),
    EVIDENCE_GUIDES[input.evidenceType].interpretation,
    LENGTH_INSTRUCTIONS[input.mode],
    describeOutputFields(input.imageCount, input.hazards),
  ]);
}
