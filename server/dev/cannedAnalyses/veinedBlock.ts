import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const VEINED_BLOCK: CannedAnalysis = {
  observations: [
    buildObservation('Eight white veins, 12 to 20 cm long, lie side by side in one straight row.', {
      x: 570,
      y: 472,
    }),
    buildObservation('Each vein is gently S-shaped, and tapers to a fine point at both ends.', {
      x: 315,
      y: 297,
    }),
    buildObservation(
      'The fill is milky white, with a patchy sheen and faint streaks across its width.',
      { x: 145, y: 465 },
    ),
    buildObservation(
      'The host is dark blue-grey and uniform, with no grain or layering to be seen.',
      { x: 400, y: 840 },
    ),
    buildObservation('The vein walls are sharp and finely ragged, with no pale rim in the host.', {
      x: 797,
      y: 450,
    }),
  ],
  comparison: null,
  interpretation: {
    primary: {
      label: 'Limestone with calcite veins',
      description: 'Dark limestone whose cracks filled with white calcite as they opened.',
      confidence: 'medium',
      observationNumbers: [1, 2, 3, 4],
      reasoning:
        'A row of S-shaped gashes opens where rock is sheared. In a dark, fine, uniform host, the commonest white fill is calcite from the limestone itself.',
    },
    alternatives: [
      {
        label: 'Greywacke with quartz veins',
        description: 'A hard, dark, muddy sandstone whose cracks filled with quartz.',
        confidence: 'low',
        observationNumbers: [1, 3, 4],
        reasoning:
          'The same gashes are common in greywacke, where they fill with milky quartz. No sand grains are visible, but they may be too fine.',
      },
    ],
    noteAnswer:
      'Quartz is possible, but calcite is commoner in a host like this. A steel point tells them apart.',
    limitations: ['White vein minerals look alike in a photo.'],
    verificationSteps: [
      {
        fieldTest: 'scratch_hardness',
        instruction: 'Press a steel point across the widest vein. Wipe the mark and look again.',
        outcomes: [
          { text: 'The steel cuts a groove', candidateNumbers: [1] },
          { text: 'The steel skids and leaves no groove', candidateNumbers: [2] },
        ],
      },
      {
        fieldTest: 'dilute_acid',
        instruction:
          'Put one drop on the widest vein. If nothing happens, scratch up some powder and try again.',
        outcomes: [
          { text: 'It fizzes at once', candidateNumbers: [1] },
          { text: 'Only the powder fizzes', candidateNumbers: [] },
          { text: 'No fizz, even as powder', candidateNumbers: [2] },
        ],
      },
      {
        fieldTest: 'hand_lens',
        instruction: 'Wet the dark part of the block, and look closely at it in good light.',
        outcomes: [
          { text: 'Smooth, or with small curved fragments', candidateNumbers: [1] },
          { text: 'Gritty, with angular glassy specks', candidateNumbers: [2] },
        ],
      },
    ],
  },
};
