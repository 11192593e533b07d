import type { ImageAssessment } from '../outputSchemas.js';
import type { Candidate, Confidence, ConfidenceCapReason, ResultContent } from '../schemas.js';

const CONFIDENCE_RANKS: Record<Confidence, number> = { low: 0, medium: 1, high: 2 };

const CONFIDENCE_CAPS: Record<ConfidenceCapReason['code'], Confidence> = {
  single_image: 'medium',
  blurred_image: 'medium',
  no_scale_reference: 'medium',
  rare_claim: 'low',
};

const listFormat = new Intl.ListFormat('en-GB');

interface Candidates {
  primary: Candidate;
  alternatives: Candidate[];
}

function getLowerConfidence(first: Confidence, second: Confidence): Confidence {
  return CONFIDENCE_RANKS[first] <= CONFIDENCE_RANKS[second] ? first : second;
}

function findPhotoNumbers(
  assessments: ImageAssessment[],
  predicate: (assessment: ImageAssessment) => boolean,
): number[] {
  return assessments.flatMap((assessment, index) => (predicate(assessment) ? [index + 1] : []));
}

/** Photos of different subjects leave one view of the first, and are capped as one photo is. */
export function listPhotoCapReasons(
  assessments: ImageAssessment[],
  isSameSubject: boolean,
): ConfidenceCapReason[] {
  const blurred = findPhotoNumbers(assessments, ({ isBlurred }) => isBlurred);
  const unscaled = findPhotoNumbers(assessments, ({ hasScaleReference }) => !hasScaleReference);

  const reasons: ConfidenceCapReason[] = [];
  if (assessments.length === 1 || !isSameSubject) {
    reasons.push({ code: 'single_image', photoNumbers: [1] });
  }
  if (blurred.length > 0) reasons.push({ code: 'blurred_image', photoNumbers: blurred });
  if (unscaled.length > 0) reasons.push({ code: 'no_scale_reference', photoNumbers: unscaled });
  return reasons;
}

/** Lowers the primary to the strictest cap in `reasons`, and each alternative to the primary. */
export function capConfidence(
  { primary, alternatives }: Candidates,
  reasons: ConfidenceCapReason[],
): Candidates {
  const confidence = reasons
    .map(({ code }) => CONFIDENCE_CAPS[code])
    .reduce(getLowerConfidence, primary.confidence);
  return {
    primary: { ...primary, confidence },
    alternatives: alternatives.map((alternative) => ({
      ...alternative,
      confidence: getLowerConfidence(alternative.confidence, confidence),
    })),
  };
}

function describeCapReason(
  { code, photoNumbers }: ConfidenceCapReason,
  isSameSubject: boolean,
): string {
  const isPlural = photoNumbers.length > 1;
  const photos = `${isPlural ? 'Photos' : 'Photo'} ${listFormat.format(photoNumbers.map(String))}`;
  switch (code) {
    case 'single_image':
      return isSameSubject
        ? `${photos} is the only view, so confidence is at most Medium.`
        : 'The photos show different subjects, so the candidates are for photo 1 only, and confidence is at most Medium.';
    case 'blurred_image':
      return `${photos} ${isPlural ? 'are' : 'is'} blurred, so confidence is at most Medium.`;
    case 'no_scale_reference':
      return `${photos} ${isPlural ? 'have' : 'has'} no scale reference, so confidence is at most Medium.`;
    case 'rare_claim':
      return 'Finds like this are rare and have common look-alikes, so confidence is Low until a museum or geological survey has seen it.';
  }
}

/** Returns the fixed limitation of each cap. */
export function listCapLimitations({
  confidenceCapReasons,
  isSameSubject,
}: Pick<ResultContent, 'confidenceCapReasons' | 'isSameSubject'>): string[] {
  return confidenceCapReasons.map((reason) => describeCapReason(reason, isSameSubject));
}
