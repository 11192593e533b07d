// Counts and lengths are refinements, which stay out of the JSON Schema that is sent: model
// servers disagree on which bounds they accept. Each is above what the prompt asks for, because a
// retry costs more than a long sentence. Property order is the order of generation.
import { z } from 'zod';
import { textSchema } from '../commonSchemas.js';
import { FIELD_TESTS } from './rules/fieldTests.js';
import { confidenceSchema, hazardSchema } from './schemas.js';

const MAX_OBSERVATION_COUNT = 20;
const MAX_ALTERNATIVE_COUNT = 3;
/** A label can become the record's determination, which has the same limit. */
const MAX_LABEL_LENGTH = 80;
const MAX_SENTENCE_LENGTH = 300;
const MAX_PARAGRAPH_LENGTH = 800;
const MAX_PASSAGE_LENGTH = 2000;

function createBoundedTextSchema(maxLength: number): z.ZodString {
  return textSchema.refine(
    (text) => text.length <= maxLength,
    `must have at most ${maxLength} characters`,
  );
}

function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createBoundedTextSchema(maxLength).refine((text) => text !== '', 'must not be empty');
}

function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  minCount: number,
  maxCount: number,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .refine(
      ({ length }) => length >= minCount && length <= maxCount,
      `must have at least ${minCount} and at most ${maxCount} items`,
    );
}

/** With a description, zod writes the portable anyOf form instead of a type array. */
const optionalPassageSchema = createBoundedTextSchema(MAX_PASSAGE_LENGTH)
  .describe('Null when it does not apply.')
  .nullable();

const hazardListSchema = createListSchema(z.enum(hazardSchema.options), 0, 10);

export const observationOutputSchema = z.object({
  isGeological: z.boolean(),
  isSameSubject: z.boolean(),
  imageAssessments: z.array(z.object({ isBlurred: z.boolean(), hasScaleReference: z.boolean() })),
  hazards: hazardListSchema,
  observations: createListSchema(
    z.object({
      text: createBoundedTextSchema(MAX_PARAGRAPH_LENGTH),
      photoNumber: z.number(),
      point: z.object({ x: z.number(), y: z.number() }).nullable(),
    }),
    0,
    MAX_OBSERVATION_COUNT,
  ),
});
export type ObservationOutput = z.infer<typeof observationOutputSchema>;
export type ImageAssessment = ObservationOutput['imageAssessments'][number];
export type Observation = ObservationOutput['observations'][number];

const candidateOutputSchema = z.object({
  observationNumbers: createListSchema(z.number(), 1, MAX_OBSERVATION_COUNT),
  reasoning: createRequiredTextSchema(MAX_PASSAGE_LENGTH),
  label: createRequiredTextSchema(MAX_LABEL_LENGTH),
  description: createRequiredTextSchema(MAX_SENTENCE_LENGTH),
  isRareClaim: z.boolean(),
  confidence: z.enum(confidenceSchema.options),
});
export type CandidateOutput = z.infer<typeof candidateOutputSchema>;

const verificationStepSchema = z.object({
  fieldTest: z.enum(FIELD_TESTS),
  instruction: createRequiredTextSchema(MAX_PARAGRAPH_LENGTH),
  outcomes: createListSchema(
    z.object({
      text: createRequiredTextSchema(MAX_SENTENCE_LENGTH),
      candidateNumbers: createListSchema(z.number(), 0, 10),
    }),
    0,
    5,
  ),
});
export type VerificationStep = z.infer<typeof verificationStepSchema>;

const interpretationOutputSchema = z.object({
  primary: candidateOutputSchema,
  alternatives: createListSchema(candidateOutputSchema, 1, MAX_ALTERNATIVE_COUNT),
  hazards: hazardListSchema,
  noteAnswer: optionalPassageSchema,
  comparison: optionalPassageSchema,
  limitations: createListSchema(createRequiredTextSchema(MAX_PARAGRAPH_LENGTH), 1, 6),
  verificationSteps: createListSchema(verificationStepSchema, 1, 5),
});
export type InterpretationOutput = z.infer<typeof interpretationOutputSchema>;

export function createInterpretationOutputSchema(
  imageCount: number,
  observationCount: number,
): z.ZodType<InterpretationOutput> {
  return interpretationOutputSchema.superRefine((output, context) => {
    const candidates = [output.primary, ...output.alternatives];
    for (const number of candidates.flatMap(({ observationNumbers }) => observationNumbers)) {
      if (!isItemNumber(number, observationCount)) {
        context.addIssue(`observationNumbers has ${number}; expected 1 to ${observationCount}`);
      }
    }
    if (new Set(candidates.map(({ label }) => label.toLowerCase())).size < candidates.length) {
      context.addIssue('primary and alternatives must have distinct labels');
    }
    if (imageCount > 1 && !output.comparison) {
      context.addIssue(`comparison is required for ${imageCount} photos`);
    }
  });
}

export const followUpOutputSchema = z.object({
  hazards: hazardListSchema,
  answer: createRequiredTextSchema(MAX_PASSAGE_LENGTH),
  fieldTests: createListSchema(z.enum(FIELD_TESTS), 0, FIELD_TESTS.length),
});

/** True when `number` refers to one of `itemCount` items that are numbered from 1. */
export function isItemNumber(number: number, itemCount: number): boolean {
  return Number.isInteger(number) && number >= 1 && number <= itemCount;
}
