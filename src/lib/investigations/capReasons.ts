import type { AnalysisResult, ConfidenceCapReason } from '../api/generated/types.gen';
import { formatList } from '../formatting';

function describeCapReason({ code, photoNumbers }: ConfidenceCapReason): string {
  const isPlural = photoNumbers.length > 1;
  const photos = `${isPlural ? 'photos' : 'photo'} ${formatList(photoNumbers)}`;
  switch (code) {
    case 'single_image':
      return 'there is only one photo';
    case 'blurred_image':
      return `${photos} ${isPlural ? 'are' : 'is'} blurred`;
    case 'no_scale_reference':
      return `${photos} ${isPlural ? 'have' : 'has'} no scale`;
    case 'rare_claim':
      return 'finds like this are rare';
    case 'unknown':
      return 'the evidence is limited';
  }
}

/** Returns one sentence on why the confidence cannot be higher, or null when nothing caps it. */
export function summarizeCapReasons({ confidenceCapReasons }: AnalysisResult): string | null {
  if (confidenceCapReasons.length === 0) return null;
  const rareClaim = confidenceCapReasons.find(({ code }) => code === 'rare_claim');
  if (rareClaim) return `Held at Low: ${describeCapReason(rareClaim)}.`;
  return `At most Medium: ${confidenceCapReasons.map(describeCapReason).join('; ')}.`;
}
