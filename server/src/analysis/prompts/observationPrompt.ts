import type { AnalysisMode, EvidenceType } from '../schemas.js';
import { EVIDENCE_GUIDES } from './evidenceGuides.js';

function describeSelection(evidenceType: EvidenceType, mode: AnalysisMode): string {
  return mode === 'quick'
    ? 'Write 3 to 6 observations, the most telling first. Choose from the features above: do not log or transcribe everything, and quote only the words and numbers that matter most.'
    : `Write up to 14 observations that cover every photo, and stop when the features run out. ${EVIDENCE_GUIDES[evidenceType].fullRecord}`;
}

/** Takes no note, finding, title, location or map unit, so that none can bias what the model sees. */
export function buildObservationPrompt(
  evidenceType: EvidenceType,
  mode: AnalysisMode,
  imageCount: number,
): string {
  return `Task: observe. Describe; do not identify.

An observation can be checked from the photo alone, and stays true whatever the evidence turns out to be.

${EVIDENCE_GUIDES[evidenceType].features}

${describeSelection(evidenceType, mode)}

Wording. An observation that breaks one of these rules is discarded:
- Use descriptive terms, such as grain, crystal, clast, matrix, vein, bed, lamina, fold, offset and foliated.
- Use no rock, mineral, fossil or formation name. Write "grey glassy grains", not "quartz".
- Use no word for origin or age, such as deposited, intruded, metamorphic, fault, dike, unconformity, older or later. Write "a dark band cuts across the layers", not "a dike".
- Say in the present tense what is there, not what happened. Write "the pebble is smooth and rounded", not "it has been rounded by water".
- Draw no inference: no suggests, indicates, typical of, consistent with, likely, possibly or probably.
- Put text that you read in a photo inside double quotes, exactly as written. Any word is allowed there.

Fields:
- isGeological: false when the photos hold no geological material or document, or nothing in them can be made out. True for geology that is only hard to identify, and for objects that could be taken for a rock.
- isSameSubject: true when the photos can all show one specimen, exposure, core or document, at any distance or angle, and for a single photo. False when they plainly show different ones.
- imageAssessments: exactly ${imageCount}, in photo order. isBlurred is true when the subject is out of focus or smeared. hasScaleReference is true only when a ruler, scale bar, coin, hammer, hand, person or similar object of known size is on or beside the subject, not far in front of it.
- hazards: each that the photos give a reason for, even when isGeological is false; usually none.
  possible_ordnance: a corroded cylinder, cone or finned object, or a waxy amber-like lump from a shore, which may be white phosphorus.
  unstable_face: overhangs, open cracks behind blocks, or fresh debris below a steep face.
  fibrous_material: silky, hair-like or splintery fibres.
  possible_toxic_mineral: the look of a mercury, arsenic, lead or uranium mineral, such as vivid red, orange or yellow-green crusts, bright lead-grey cubes, or metallic droplets.
- observations: empty when isGeological is false. Each has:
  text: one feature, in one or two short sentences, unnumbered.
  photoNumber: the photo that shows it best, from 1.
  point: x and y of the centre of one clear example in that photo, from 0 to 1000 across from the left edge and down from the top edge. The user sees a magnified circle there, so put it on the feature itself, and where you can, choose an example at least 130 from the other points. Null when the observation is about the whole subject, its surroundings or something absent.`;
}
