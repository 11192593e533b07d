import type { Investigation } from '../../investigations/schemas.js';
import { FIELD_TEST_CATALOG } from '../rules/fieldTests.js';
import { listPermittedTests } from '../rules/hazards.js';
import type { ResultContent } from '../schemas.js';
import {
  formatData,
  formatFieldContext,
  formatHazardWarnings,
  joinSections,
  numberObservations,
} from './promptData.js';

function formatStoredResult(result: ResultContent): string {
  const { primary, alternatives, limitations, comparison } = result;
  const observations = numberObservations(result.observations);
  return formatData('result', { observations, primary, alternatives, limitations, comparison });
}

function formatVerificationSteps(result: ResultContent, investigation: Investigation): string {
  const steps = result.verificationSteps.map((instruction, stepIndex) => ({
    test: result.verificationTests[stepIndex]?.name,
    instruction,
    userFindings: investigation.userObservations
      .filter(({ verificationStepIndex }) => verificationStepIndex === stepIndex)
      .map(({ text }) => text),
  }));
  return formatData('verification steps, with what the user found', steps);
}

export function buildFollowUpPrompt(
  investigation: Investigation,
  result: ResultContent,
  newQuestion: string,
): string {
  const hazards = investigation.hazardNotices.map(({ hazard }) => hazard);
  const testNames = listPermittedTests(hazards).map((test) => FIELD_TEST_CATALOG[test].name);
  const earlierFollowUps = investigation.followUps
    .filter(({ status }) => status === 'answered')
    .map(({ question, answer }) => ({ question, answer }));

  return joinSections([
    'Task: answer a follow-up question about a finished analysis of these photos.',
    formatStoredResult(result),
    formatVerificationSteps(result, investigation),
    formatFieldContext(investigation),
    formatHazardWarnings(hazards),
    earlierFollowUps.length > 0 && formatData('earlier follow-ups', earlierFollowUps),
    formatData('question', newQuestion),
    `Keep what the photos show apart from what the user reports and from what you infer. When there is new evidence, say which candidate it favours or counts against, and what is still open. The stored result stays as it is: do not restate or rewrite it. If the question is not about this evidence or its geology, say so in one sentence. Suggest only these tests: ${testNames.join(', ')}.`,
    'Fields:\n- answer: at most 150 words.',
  ]);
}
