import type { EvidenceType } from '../schemas.js';

interface EvidenceGuide {
  subject: string;
  observation: string;
  interpretation: string;
  /** What a photo of this evidence cannot show. */
  unknowns: string;
}

export const EVIDENCE_GUIDES: Record<EvidenceType, EvidenceGuide> = {
  rock: {
    subject: 'a hand specimen or loose block',
    observation:
      'Start with colour and lustre, keeping any fresh surface apart from a coated or dull one. Then texture: do the grains interlock, or are they separate with something between them? Give their size, sorting, roundness and shape, and the rough share of each kind, told apart by colour, lustre and flat reflecting faces. Finish with fabric (layering, banding, aligned grains), cavities, veins, coatings and any repeated pattern.',
    interpretation:
      'Let texture decide the rock class before colour suggests a name. Give a field name no narrower than the visible grains justify: a dark rock with no resolvable grains is "fine-grained dark rock", not basalt. Consider slag, concrete, brick and glass, which are often brought in as rocks.',
    unknowns: 'hardness, streak, density, reaction to acid, age or value',
  },
  outcrop: {
    subject: 'an outcrop',
    observation:
      'Log the face from bottom to top. For each unit give its colour, thickness, lateral continuity and whether it stands out or is recessed. Describe each contact: sharp or gradational, planar or irregular, parallel to the layers or cutting them. Then internal layering, and the spacing and direction of fractures. Say where soil, plants, scree or shadow hide the face.',
    interpretation:
      'Read the geometry first (stacking, truncation, cross-cutting), then the rock types from the weathering profile and any close view. Surface colour is often a coating. Do not name a formation, and do not judge whether the face is stable.',
    unknowns: 'true dip, whether the rock is in place, the formation, or stability',
  },
  core: {
    subject: 'drill core',
    observation:
      'Transcribe every label, depth mark and arrow verbatim. Work along the core in the marked direction, and divide it into intervals by colour and grain size. Describe each contact, the angles of layers, veins and breaks to the core axis, and where the core is intact, broken or missing. Say whether it looks wet or dry, whole or slabbed.',
    interpretation:
      'Name the main lithology, and the others by interval. Angles are relative to the core axis, not to the horizontal. Do not calculate RQD, recovery or grade. Units mapped at the surface say little about rock at depth.',
    unknowns: 'RQD, recovery, grade, or whether a break is natural or caused by drilling',
  },
  structure: {
    subject: 'a geological structure',
    observation:
      'Describe the geometry as it lies in the frame, using left, right, up and down. Pick marker layers and say what happens to each: bent, thinned, repeated, cut off or offset, with the sense and size of the apparent offset. For folds give hinge shape, limb angle and symmetry. Say which features cut which, and which are left uncut.',
    interpretation:
      'Use geometric names before genetic ones: antiform, not anticline, unless way-up is visible; separation, not slip. One face is one section through a three-dimensional body. Consider primary features, soft-sediment deformation and perspective as look-alikes.',
    unknowns:
      'true slip, plunge, whether an antiform is an anticline, or whether a fault is active',
  },
  map: {
    subject: 'a geological map or cross-section',
    observation:
      'Transcribe the title, scale bar, legend entries and unit codes verbatim. Describe the coloured areas, the line styles and the symbols with their printed numbers. Say how boundaries run against contours and valleys: parallel, cutting straight across, or in a V. Note a legend, scale or north arrow that is missing or cropped.',
    interpretation:
      'Say what the map depicts: the structure or succession that its pattern implies, using the rule of Vs, dip symbols, and repeated or missing units. A colour without a legend identifies nothing. The map is its author’s interpretation.',
    unknowns: 'what is really on the ground, or what a colour means without a legend',
  },
  field_note: {
    subject: 'a page of field notes',
    observation:
      'Transcribe the text verbatim, marking each unreadable part as [illegible]. Copy measurements exactly as written, with their symbols and units, and never correct a number. Describe each sketch, and transcribe its labels, scale and orientation. Note crossings-out and question marks.',
    interpretation:
      'Say what the author recorded, keeping their observations apart from their conclusions. Where a notation is ambiguous (strike and dip, or dip direction and dip), give each reading. Point out an impossible value without correcting it.',
    unknowns: 'whether the author was right',
  },
};
