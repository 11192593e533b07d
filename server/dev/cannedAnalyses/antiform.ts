import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const ANTIFORM: CannedAnalysis = {
  observations: [
    buildObservation('The layers bend up into one rounded arch, at least 12 m wide.', {
      x: 495,
      y: 352,
    }),
    buildObservation(
      'A white layer about 45 cm thick can be followed, without a step, over the crest and down both sides.',
      { x: 285, y: 367 },
    ),
    buildObservation(
      'Both sides slope away at about 40 degrees, and the crests of all the layers line up vertically.',
      { x: 770, y: 690 },
    ),
    buildObservation(
      'Short cracks cross the pale layers at right angles, divide them into blocks, and stop at the darker layers.',
      { x: 410, y: 615 },
    ),
    buildObservation(
      'A deep shadow runs beneath the white layer, which stands out over the one below.',
      { x: 720, y: 412 },
    ),
    buildObservation('Each layer keeps nearly the same thickness from the crest to the sides.', {
      x: 500,
      y: 162,
    }),
    buildObservation('The red and grey layers carry fine lines parallel to their boundaries.', {
      x: 160,
      y: 780,
    }),
  ],
  comparison:
    'The same white marker layer, with a red one above it, can be picked out in the photos, so they can show one fold. Photo 1 shows the hinge most squarely.',
  interpretation: {
    primary: {
      label: 'Upright antiform',
      description: 'An arch-shaped fold whose two sides slope away equally.',
      confidence: 'high',
      observationNumbers: [1, 2, 3, 6],
      reasoning:
        'Continuous layers that close upward make an antiform, and equal slopes make it upright. Nothing shows the way up, so it cannot yet be called an anticline. Constant thickness fits stiff beds, perhaps sandstone, that bent while weaker ones slid between them. One face cannot show how far the arch runs into the rock.',
    },
    alternatives: [
      {
        label: 'Dome',
        description: 'Layers that slope away in every direction from one high point.',
        confidence: 'low',
        observationNumbers: [1, 3],
        reasoning:
          'A cut through a dome looks the same on a single face. Only a second section would show the layers falling away behind it. Domes as small as this are uncommon.',
      },
      {
        label: 'Slump fold',
        description: 'A fold made when soft sediment slid downhill, before it hardened.',
        confidence: 'low',
        observationNumbers: [1, 2],
        reasoning:
          'Sliding sediment can buckle into arches of this size. Such folds lie between flat beds, which may be outside the frame. The even thickness and regular cracks count against it.',
      },
    ],
    noteAnswer:
      'It is an antiform. It is an anticline too only if the oldest beds are in its core, and the photo does not show the way up.',
    limitations: [
      'One face cannot show the plunge of the hinge.',
      'No way-up feature is visible at this distance.',
    ],
    verificationSteps: [
      {
        fieldTest: 'measure_orientation',
        instruction:
          'Measure the white layer on both sides of the arch, and wherever its top is exposed.',
        outcomes: [
          { text: 'The dips point in two opposite directions', candidateNumbers: [1, 3] },
          { text: 'The dips fan out in every direction', candidateNumbers: [2, 3] },
        ],
      },
      {
        fieldTest: 'retake_photo',
        instruction:
          'From well back, photograph the whole height of the face, with the beds above and below the arch.',
        outcomes: [
          { text: 'Every bed is arched, from bottom to top', candidateNumbers: [1, 2] },
          { text: 'Flat beds lie both above and below the arch', candidateNumbers: [3] },
        ],
      },
      {
        fieldTest: 'check_source_document',
        instruction:
          'Find this place on a detailed geological map, and look at the pattern around it.',
        outcomes: [
          { text: 'Long parallel bands, or a fold axis', candidateNumbers: [1] },
          { text: 'Closed rings', candidateNumbers: [2] },
          { text: 'Nothing is mapped at this size', candidateNumbers: [1, 2, 3] },
        ],
      },
    ],
  },
};
