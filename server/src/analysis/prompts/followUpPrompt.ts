import type { Evidence } from '../evidence.js';
import type { ResultContent } from '../schemas.js';
import { formatFieldContext } from './fieldContext.js';
import {
  formatData,
  formatHazardWarnings,
  formatObservations,
  formatPermittedTests,
  HAZARD_DEFINITIONS,
  joinSections,
} from './promptData.js';

function formatResult(result: ResultContent): string {
  const { primary, alternatives, noteAnswer, comparison, limitations } = result;
  const verificationSteps = result.verificationTests.map(({ name, outcomes }, stepIndex) => ({
    test: name,
    instruction: result.verificationSteps[stepIndex],
    outcomes,
  }));
  const candidates = [primary, ...alternatives].map((candidate, index) => ({
    number: index + 1,
    ...candidate,
  }));
  return formatData('result', {
    candidates,
    noteAnswer,
    comparison,
    limitations,
    verificationSteps,
  });
}

export function buildFollowUpPrompt(
  { fieldContext, knownHazards }: Evidence,
  result: ResultContent,
  question: string,
): string {
  return joinSections([
    'Task: answer a follow-up question about a finished analysis of these photos.',
    formatObservations(result),
    formatResult(result),
    formatFieldContext(fieldContext),
    formatHazardWarnings(knownHazards),
    formatPermittedTests(knownHazards),
    formatData('question', question),
    'Answer the question first. Keep what the photos show apart from what the user reports and from what you infer. When there is new evidence, say which candidate it favours or counts against, and what is still open. The stored result stays as it is: do not restate or rewrite it. Name a test in ordinary words. Asked about safety or value, say that a photo cannot settle it, and give the usual precautions or whom to ask. If the question is not about this evidence or its geology, say so in one sentence.',
    `Fields:
- hazards: each that the photos or the user’s report give a reason for; usually none, and never for a bare question about safety. ${HAZARD_DEFINITIONS}
- answer: at most 150 words.
- fieldTests: each test above that your answer tells the user to do. Leave out those that it only discusses or warns against.`,
  ]);
}
