import type { EvidenceType } from '../schemas.js';

interface EvidenceGuide {
  subject: string;
  /** What to look for, in no order. */
  features: string;
  /** The order and completeness of a Deep Analysis. A Quick Scan selects instead. */
  fullRecord: string;
  interpretation: string;
  /** What a photo of this evidence cannot show. */
  unknowns: string;
}

const FOSSIL_FEATURES =
  'For any regular or repeated form, give its outline and symmetry; the number and arrangement of its ribs, cells, segments, pores or radiating lines; whether cells share walls; and whether it is raised, hollow or a flat section. Use those plain words, not anatomical ones.';

const FOSSIL_INTERPRETATION =
  'When a fossil is the subject, the label names its group ("Horn coral", "Brachiopod"), and the host rock stays in the reasoning. Give a genus only when its distinguishing features are visible, and an age only as the known range of the group. Consider other groups of the same form, and inorganic look-alikes such as concretions, dendrites and cracks. Choose tests that leave a fossil undamaged: keep acid and scratches to its back or the host rock.';

export const EVIDENCE_GUIDES: Record<EvidenceType, EvidenceGuide> = {
  rock: {
    subject: 'a hand specimen, fossil or loose block',
    features: `Look at colour and lustre, keeping any fresh surface apart from a coated or dull one. Texture: do the grains interlock, or are they separate with something between them? Their size, sorting, roundness and shape, and the rough share of each kind, told apart by colour, lustre and flat reflecting faces. Fabric (layering, banding, aligned grains), the shape of broken surfaces, cavities, veins and coatings. ${FOSSIL_FEATURES}`,
    fullRecord: 'Go from texture to each kind of grain, then to fabric and surface features.',
    interpretation: `Let texture decide the rock class before colour suggests a name. Give the field name that a geologist would use at the outcrop, and let the confidence carry the doubt: "Basalt" at low, not "Fine-grained dark rock". When one mineral is the subject, name the mineral. Consider slag, concrete, brick and glass, which are often brought in as rocks. On a cut, polished or displayed specimen, keep any test that leaves a mark to a hidden spot. ${FOSSIL_INTERPRETATION}`,
    unknowns: 'hardness, streak, density, reaction to acid, age or value',
  },
  outcrop: {
    subject: 'an outcrop',
    features: `Look at each unit’s colour, thickness, lateral continuity and whether it stands out or is recessed. Contacts: sharp or gradational, planar or irregular, parallel to the layers or cutting them. Internal layering, enclosed fragments, and the spacing and direction of fractures. Where soil, plants, scree or shadow hide the face. ${FOSSIL_FEATURES}`,
    fullRecord: 'Log the face from bottom to top, then describe what cuts across it.',
    interpretation: `Read the geometry first (stacking, truncation, cross-cutting), then the rock types from the weathering profile and any close view. The label names the main rock or the one association, such as "Interbedded sandstone and shale". Surface colour is often a coating. Do not name a formation. Where a test works on a loose piece that matches the face, say to use one. ${FOSSIL_INTERPRETATION}`,
    unknowns: 'true dip, whether the rock is in place, the formation, or stability',
  },
  core: {
    subject: 'drill core',
    features: `Look at labels, depth marks and arrows. Intervals that differ in colour or grain size, and the contacts between them. The angles of layers, veins and breaks to the core axis. Where the core is intact, broken or missing, and whether it is wet or dry, whole or slabbed. ${FOSSIL_FEATURES}`,
    fullRecord:
      'Transcribe every label and depth mark, then log the intervals in the marked direction.',
    interpretation: `The label names the main lithology; give the others by interval in the reasoning. Angles are relative to the core axis, not to the horizontal. Do not calculate RQD, recovery or grade. Units mapped at the surface say little about rock at depth. Core is an archive, so choose tests that use little of it. ${FOSSIL_INTERPRETATION}`,
    unknowns: 'RQD, recovery, grade, or whether a break is natural or caused by drilling',
  },
  structure: {
    subject: 'a geological structure',
    features:
      'Look at the geometry as it lies in the frame, using left, right, up and down. Marker layers, and whether each is bent, thinned, repeated, cut off or offset, with the sense and size of the apparent offset. For folds, hinge shape, limb angle and symmetry. For fractures and veins, their sets, spacing and fill. Which features cut which, and which are left uncut.',
    fullRecord: 'Go from the overall geometry to each marker layer, then to the smaller features.',
    interpretation:
      'The label names one structure; a guessed rock type stays in the reasoning. Use geometric names before genetic ones: antiform, not anticline, unless way-up is visible; separation, not slip. One face is one section through a three-dimensional body. Consider primary features, soft-sediment deformation and perspective as look-alikes.',
    unknowns:
      'true slip, plunge, whether an antiform is an anticline, or whether a fault is active',
  },
  map: {
    subject: 'a geological map or cross-section',
    features:
      'Look at the title, scale bar, legend entries and unit codes. The coloured areas, the line styles, and the symbols with their printed numbers. How boundaries run against contours and valleys: parallel, cutting straight across, or in a V. A legend, scale or north arrow that is missing or cropped. Put every printed name in double quotes, each time that you use it.',
    fullRecord:
      'Transcribe the title, scale and legend, up to 60 words in one observation, then describe the pattern.',
    interpretation:
      'The label names the one structure or succession that the pattern implies, or the unit when the map shows only where one lies; rock types stay in the reasoning. Use the rule of Vs, dip symbols, and repeated or missing units. A colour without a legend identifies nothing. The map is its author’s interpretation. Prefer tests that can be done on the sheet, its legend or its sections.',
    unknowns: 'what is really on the ground, or what a colour means without a legend',
  },
  field_note: {
    subject: 'a page of field notes',
    features:
      'Look at the written text, marking each unreadable part as [illegible]. Measurements, copied exactly as written with their symbols and units: never correct a number. Each sketch, with its labels, scale and orientation. Crossings-out and question marks. Put every written word in double quotes, each time that you use it.',
    fullRecord:
      'Transcribe the whole page in reading order, up to 60 words in one observation, then describe each sketch.',
    interpretation:
      'The label names the one thing that the page records; a rock type that you guess stays in the reasoning. Keep the author’s observations apart from their conclusions. Where a notation is ambiguous (strike and dip, or dip direction and dip), each reading is a candidate. Point out an impossible value without correcting it. Prefer tests that can be done in the notebook or on a map.',
    unknowns: 'whether the author was right',
  },
};
