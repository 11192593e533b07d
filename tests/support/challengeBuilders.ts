import { randomUUID } from 'node:crypto';
import type {
  Challenge,
  ChallengeAttempt,
  ExplainedStep,
  TodayChallenge,
} from '@/src/lib/api/generated/types.gen';
import { NOW, USER_ID } from './builders';

const STEPS: ChallengeAttempt['steps'] = [
  {
    stage: 'observation',
    prompt: 'What can you see?',
    options: ['An arch', 'Old layers'],
    correctIndex: 0,
    explanation: 'Age cannot be seen.',
  },
  {
    stage: 'interpretation',
    prompt: 'What is it?',
    options: ['An anticline', 'An antiform'],
    correctIndex: 1,
    explanation: 'The shape alone makes it an antiform.',
  },
  {
    stage: 'verification',
    prompt: 'What next?',
    options: ['Find the way up', 'Use acid'],
    correctIndex: 0,
    explanation: 'Graded beds show the way up.',
  },
];

function removeAnswer({ stage, prompt, options }: ExplainedStep) {
  return { stage, prompt, options };
}

export function buildChallenge(fields: Partial<Challenge> = {}): Challenge {
  return {
    id: randomUUID(),
    date: null,
    topic: 'Structures',
    title: 'Read this road cut',
    imageKey: `${randomUUID()}.jpg`,
    imageCredit: 'Illustration',
    imageWidth: 1200,
    imageHeight: 800,
    steps: [removeAnswer(STEPS[0]), removeAnswer(STEPS[1]), removeAnswer(STEPS[2])],
    attempt: null,
    ...fields,
  };
}

export function buildTodayChallenge(fields: Partial<TodayChallenge> = {}): TodayChallenge {
  return {
    ...buildChallenge(),
    date: '2027-01-09',
    streak: 3,
    isReview: false,
    completedDates: ['2027-01-06', '2027-01-07', '2027-01-08'],
    ...fields,
  };
}

/** By default, only the last answer is wrong. */
export function buildAttempt(fields: Partial<ChallengeAttempt> = {}): ChallengeAttempt {
  const answers = fields.answers ?? [0, 1, 1];
  return {
    id: randomUUID(),
    userId: USER_ID,
    challengeId: randomUUID(),
    answers,
    score: STEPS.filter((step, index) => step.correctIndex === answers[index]).length,
    steps: STEPS,
    isLate: false,
    createdAt: NOW,
    ...fields,
  };
}
