import type { AnalysisMode, EvidenceType } from '../schemas.js';
import { EVIDENCE_GUIDES } from './evidenceGuides.js';

const LENGTH_INSTRUCTIONS: Record<AnalysisMode, string> = {
  quick: 'Write 3 to 6 observations, the most telling first.',
  deep: 'Write up to 14 observations that cover every photo. Name the photo ("Photo 2 shows…") when a feature is not in all of them.',
};

/** Takes no note, title, location or map unit, so that none can bias what the model sees. */
export function buildObservationPrompt(
  evidenceType: EvidenceType,
  mode: AnalysisMode,
  imageCount: number,
): string {
  return `Task: observe. Describe; do not identify.

An observation can be checked from the photo alone, and stays true whatever the evidence turns out to be.

${EVIDENCE_GUIDES[evidenceType].observation}

Wording:
- Use descriptive terms, such as grain, crystal, clast, matrix, vein, bed, lamina, fold, offset and foliated.
- Use no rock, mineral, fossil or formation name. Write "grey glassy grains", not "quartz".
- Use no word for origin or age, such as deposited, intruded, metamorphic, fault, dike, unconformity or older. Write "a dark band cuts across the layers", not "a dike".
- Draw no inference: no suggests, indicates, typical of, consistent with, likely, possibly or probably.
- Put text that you read in a photo inside double quotes, exactly as written. Any word is allowed there.

Fields:
- isGeological: false when the photos hold no geological material or document, or nothing in them can be made out. True for geology that is only hard to identify, and for objects that could be taken for a rock.
- imageAssessments: exactly ${imageCount}, in photo order. isBlurred is true when the subject is out of focus or smeared. hasScaleReference is true only when a ruler, scale bar, coin, hammer, hand, person or similar object of known size is in that photo.
- hazards: each that the photos give a reason for, even when isGeological is false; usually none.
  possible_ordnance: a corroded cylinder, cone or finned object, or a waxy amber-like lump from a shore, which may be white phosphorus.
  unstable_face: overhangs, open cracks behind blocks, or fresh debris below a steep face.
  fibrous_material: silky, hair-like or splintery fibres.
  possible_toxic_mineral: the look of a mercury, arsenic, lead or uranium mineral, such as vivid red, orange or yellow-green crusts, or metallic droplets.
- observations: one feature each, in one or two short sentences, unnumbered. ${LENGTH_INSTRUCTIONS[mode]} Empty when isGeological is false.`;
}
