// Counts and lengths are refinements, which stay out of the JSON Schema that is sent: model
// servers disagree on which bounds they accept. Property order is the order of generation.
import { z } from 'zod';
import { textSchema } from '../commonSchemas.js';
import { FIELD_TESTS } from './rules/fieldTests.js';
import { confidenceSchema, hazardSchema } from './schemas.js';

const MAX_ALTERNATIVE_COUNT = 3;

const outputTextSchema = textSchema.refine((text) => text.length > 0, 'must not be empty');

function createNonEmptyListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema).refine((items) => items.length > 0, 'must have at least 1 item');
}

export const observationOutputSchema = z.object({
  isGeological: z.boolean(),
  imageAssessments: z.array(z.object({ isBlurred: z.boolean(), hasScaleReference: z.boolean() })),
  hazards: z.array(z.enum(hazardSchema.options)),
  observations: z.array(textSchema),
});
export type ObservationOutput = z.infer<typeof observationOutputSchema>;
export type ImageAssessment = ObservationOutput['imageAssessments'][number];

const candidateOutputSchema = z.object({
  observationNumbers: createNonEmptyListSchema(z.number()),
  reasoning: outputTextSchema,
  label: outputTextSchema,
  confidence: z.enum(confidenceSchema.options),
});

const interpretationOutputSchema = z.object({
  primary: candidateOutputSchema,
  alternatives: createNonEmptyListSchema(candidateOutputSchema).refine(
    (alternatives) => alternatives.length <= MAX_ALTERNATIVE_COUNT,
    `must have at most ${MAX_ALTERNATIVE_COUNT} items`,
  ),
  isRareClaim: z.boolean(),
  // With a description, zod writes the portable anyOf form instead of a type array.
  comparison: textSchema.describe('Required for 2 or more photos.').nullable(),
  limitations: createNonEmptyListSchema(outputTextSchema),
  verificationSteps: createNonEmptyListSchema(
    z.object({ fieldTest: z.enum(FIELD_TESTS), instruction: outputTextSchema }),
  ),
});
export type InterpretationOutput = z.infer<typeof interpretationOutputSchema>;
export type VerificationStep = InterpretationOutput['verificationSteps'][number];

export function createInterpretationOutputSchema(
  imageCount: number,
  observationCount: number,
): z.ZodType<InterpretationOutput> {
  return interpretationOutputSchema.superRefine((output, context) => {
    const candidates = [output.primary, ...output.alternatives];
    for (const number of candidates.flatMap(({ observationNumbers }) => observationNumbers)) {
      if (!Number.isInteger(number) || number < 1 || number > observationCount) {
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

export const followUpOutputSchema = z.object({ answer: outputTextSchema });
