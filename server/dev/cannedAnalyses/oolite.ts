import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const OOLITE: CannedAnalysis = {
  observations: [
    buildObservation(
      'Round to oval cream grains, 0.5 to 1.2 mm across, show rings like an onion.',
      { x: 320, y: 670 },
    ),
    buildObservation('Each grain has a ragged dark brown speck at its centre.', { x: 684, y: 183 }),
    buildObservation('Small grey interlocking crystals fill the gaps, and leave no open pore.', {
      x: 572,
      y: 642,
    }),
    buildObservation(
      'Neighbouring grains touch at single points, and are not flattened where they meet.',
      { x: 603, y: 342 },
    ),
    buildObservation('A few grains are half the usual size, with only two or three rings.', {
      x: 163,
      y: 529,
    }),
    buildObservation(
      'The grains are evenly spread, with no layering and no ribbed or curved fragment among them.',
    ),
  ],
  comparison: null,
  interpretation: {
    primary: {
      label: 'Oolitic limestone',
      description: 'Tiny lime spheres that formed in warm, shallow water.',
      confidence: 'high',
      observationNumbers: [1, 2, 3, 4],
      reasoning:
        'Ringed grains around a nucleus are ooids, and most rocks made of them are limestone. The grey crystals between them fit a calcite cement. It grew early, because the grains were not squashed together. Other minerals can replace ooids and keep every ring, so the look alone does not settle the composition.',
    },
    alternatives: [
      {
        label: 'Oolitic dolostone',
        description: 'A magnesium-rich relative of limestone, with the same spheres.',
        confidence: 'low',
        observationNumbers: [1, 3],
        reasoning:
          'Dolomite often replaces oolite, and is commonly this cream colour. It usually blurs the rings into a sugary mass. Rings as sharp as these count against it.',
      },
    ],
    noteAnswer:
      'They are not eggs. They are ooids: mineral coats that built up around specks of sand or shell as waves rolled them.',
    limitations: [
      'A photo cannot show hardness or reaction to acid, which decide the composition.',
    ],
    verificationSteps: [
      {
        fieldTest: 'dilute_acid',
        instruction:
          'Put one drop on a clean face. If nothing happens, scratch up some powder and try again.',
        outcomes: [
          { text: 'It fizzes at once', candidateNumbers: [1] },
          { text: 'Only the powder fizzes', candidateNumbers: [2] },
          { text: 'No fizz, even as powder', candidateNumbers: [] },
        ],
      },
      {
        fieldTest: 'scratch_hardness',
        instruction: 'Press a steel point firmly across the grains. Wipe the mark and look again.',
        outcomes: [
          { text: 'The steel cuts a pale groove', candidateNumbers: [1, 2] },
          { text: 'The steel skids and leaves no groove', candidateNumbers: [] },
        ],
      },
      {
        fieldTest: 'hand_lens',
        instruction: 'Tilt a broken edge in the light, and look between the round grains.',
        outcomes: [
          { text: 'Clear patches with flat, flashing faces', candidateNumbers: [1, 2] },
          { text: 'An even, sugary sparkle', candidateNumbers: [2] },
          { text: 'Smooth and waxy, with no sparkle', candidateNumbers: [] },
        ],
      },
    ],
  },
  reassessment: {
    primary: {
      label: 'Oolitic chert',
      description: 'Tiny lime spheres that silica later replaced, ring for ring.',
      confidence: 'high',
      observationNumbers: [1, 2, 3, 4],
      reasoning:
        'You found that it does not fizz and that steel cannot scratch it, and no carbonate behaves so. The grains are still plainly ooids, so a harder mineral has replaced them. Silica does that often, and keeps the finest rings. Chert also outlasts limestone in gravel, which suits a loose pebble.',
    },
    alternatives: [
      {
        label: 'Oolitic phosphorite',
        description: 'A rock of small phosphate pellets that formed on the sea floor.',
        confidence: 'low',
        observationNumbers: [1, 2],
        reasoning:
          'Phosphate grains can be ringed, and barely react to acid. They are almost as hard as steel, so a light scratch can miss. They are usually dark brown or black, not cream.',
      },
    ],
    noteAnswer:
      'They are not eggs. They are ooids, and your tests suggest that silica has replaced them.',
    limitations: [
      'The new name rests on your two tests, which the photo cannot check.',
      'A loose pebble does not show which bed it came from.',
    ],
    verificationSteps: [
      {
        fieldTest: 'hand_lens',
        instruction: 'Look at a chipped edge, where the break meets the round grains.',
        outcomes: [
          { text: 'A smooth, curved break runs through the grains', candidateNumbers: [1] },
          { text: 'A rough, dull break runs around the grains', candidateNumbers: [2] },
        ],
      },
    ],
  },
};
