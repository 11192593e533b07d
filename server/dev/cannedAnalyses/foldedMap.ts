import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const FOLDED_MAP: CannedAnalysis = {
  observations: [
    buildObservation('Five coloured belts run side by side from upper left to lower right.'),
    buildObservation('The order of colours is mirrored about a central blue belt marked "Cl".'),
    buildObservation('The belts on each side join in a rounded nose at the lower right.'),
    buildObservation('Boundaries bend into a V where they cross the two main valleys.'),
    buildObservation('The scale bar indicates 2 km. The legend is cropped off.'),
    buildObservation(
      'A thick black line crosses the belts at right angles, and each boundary steps sideways along it.',
    ),
    buildObservation(
      'A pale yellow strip follows the larger valley and covers every boundary that it meets.',
    ),
  ],
  comparison:
    'The photos use the same colours, line styles and lettering, so they can be parts of one sheet. None includes the legend.',
  interpretation: {
    primary: {
      label: 'Plunging anticline',
      description: 'An arch of layers, oldest in the middle, that tilts down along its length.',
      confidence: 'medium',
      observationNumbers: [1, 2, 3, 4],
      reasoning:
        'Mirrored belts that join in a nose are the map pattern of a plunging fold. The Vs in the valleys point away from the central belt, which suggests that the beds dip outward. The thick line fits a later fault across the fold. Without the legend, the age of the central belt is unknown.',
    },
    alternatives: [
      {
        label: 'Plunging syncline',
        description:
          'A trough of layers, youngest in the middle, that tilts down along its length.',
        confidence: 'low',
        observationNumbers: [2, 3],
        reasoning:
          'A syncline gives the same mirrored belts and the same nose. It differs only in the order of ages and the direction of dip. The Vs count against it, but they mislead where a valley is steeper than the beds.',
      },
      {
        label: 'Fault-repeated succession',
        description: 'One stack of layers that faults have brought to the surface twice.',
        confidence: 'low',
        observationNumbers: [1],
        reasoning:
          'Faults along the belts can repeat them. They usually do so in the same order, not mirrored. They would not explain the rounded nose.',
      },
    ],
    noteAnswer:
      'The pattern is that of a plunging fold. The legend will show whether its oldest or its youngest unit is in the middle.',
    limitations: [
      'Without the legend, the colours identify no unit or age.',
      'The map is its author’s interpretation of scattered exposures.',
    ],
    verificationSteps: [
      {
        fieldTest: 'check_source_document',
        instruction:
          'Find the central blue unit in the legend, and compare its age with those beside it.',
        outcomes: [
          { text: 'It is the oldest of them', candidateNumbers: [1, 3] },
          { text: 'It is the youngest of them', candidateNumbers: [2, 3] },
        ],
      },
      {
        fieldTest: 'check_source_document',
        instruction:
          'Find a dip symbol on each side of the central belt, and see where its short tick points.',
        outcomes: [
          { text: 'Away from the central belt on both sides', candidateNumbers: [1] },
          { text: 'Towards the central belt on both sides', candidateNumbers: [2] },
          { text: 'The same way on both sides', candidateNumbers: [3] },
        ],
      },
    ],
  },
};
