import { z } from 'zod';
import { MAX_UTC_OFFSET_MINUTES, timestampSchema, uuidSchema } from '../commonSchemas.js';

const STEP_COUNT = 3;

export const localZoneSchema = z.object({
  timeZone: z.string().max(100).meta({
    id: 'TimeZone',
    description: 'As the phone names it, such as "America/Bogota" or "GMT+05:30".',
  }),
  utcOffsetMinutes: z.coerce
    .number()
    .int()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES)
    .optional()
    .meta({
      description: 'Used when the server does not know `timeZone`.',
    }),
});
export type LocalZone = z.infer<typeof localZoneSchema>;

const answersSchema = z
  .array(z.int().min(0))
  .length(STEP_COUNT)
  .meta({ id: 'ChallengeAnswers', description: 'The index of the chosen option in each step.' });

const streakSchema = z
  .int()
  .min(0)
  .meta({ id: 'Streak', description: 'Consecutive daily challenges; 0 once a day is missed.' });

const challengeStageSchema = z
  .enum(['observation', 'interpretation', 'verification'])
  .meta({ id: 'ChallengeStage' });

const challengeStepSchema = z
  .object({ stage: challengeStageSchema, prompt: z.string(), options: z.array(z.string()) })
  .meta({ id: 'ChallengeStep' });

export const explainedStepSchema = challengeStepSchema
  .extend({ correctIndex: z.int().min(0), explanation: z.string() })
  .meta({ id: 'ExplainedStep' });
export type ExplainedStep = z.infer<typeof explainedStepSchema>;

const challengeAttemptSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    challengeId: uuidSchema,
    answers: answersSchema,
    score: z.int().min(0).max(STEP_COUNT),
    steps: z
      .array(explainedStepSchema)
      .length(STEP_COUNT)
      .meta({ description: 'The steps as they were when the attempt was scored.' }),
    isLate: z
      .boolean()
      .meta({ description: 'True for a daily attempt that arrived too late to count.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ChallengeAttempt' });
export type ChallengeAttempt = z.infer<typeof challengeAttemptSchema>;

export const challengeSchema = z
  .object({
    id: uuidSchema,
    date: z.iso.date().nullable().meta({ description: 'Null for a practice question.' }),
    topic: z.string(),
    title: z.string(),
    imageKey: z.string(),
    imageCredit: z.string(),
    imageWidth: z.int().positive(),
    imageHeight: z.int().positive(),
    steps: z.array(challengeStepSchema).length(STEP_COUNT),
    attempt: challengeAttemptSchema.nullable(),
  })
  .meta({ id: 'Challenge' });
export type Challenge = z.infer<typeof challengeSchema>;

export const todayChallengeSchema = challengeSchema
  .extend({
    date: z.iso.date().meta({ description: 'The current date in `timeZone`.' }),
    isReview: z.boolean().meta({ description: 'True when the user has had this question before.' }),
    streak: streakSchema,
    completedDates: z
      .array(z.iso.date())
      .meta({ description: 'The dates completed in the week of `date`, Monday to Sunday.' }),
  })
  .meta({ id: 'TodayChallenge' });
export type TodayChallenge = z.infer<typeof todayChallengeSchema>;

export const attemptRequestSchema = z
  .object({
    answers: answersSchema,
    shownOptions: z.array(z.array(z.string())).length(STEP_COUNT).optional().meta({
      description:
        'The options of each step that `answers` index. The default is the current ones.',
    }),
    ...localZoneSchema.shape,
  })
  .meta({ id: 'AttemptRequest' });
export type AttemptRequest = z.infer<typeof attemptRequestSchema>;

export const attemptResultSchema = challengeAttemptSchema
  .extend({ streak: streakSchema })
  .meta({ id: 'AttemptResult' });
export type AttemptResult = z.infer<typeof attemptResultSchema>;
