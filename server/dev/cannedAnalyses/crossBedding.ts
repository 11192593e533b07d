import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const CROSS_BEDDING: CannedAnalysis = {
  observations: [
    buildObservation(
      'Four orange beds, each 40 to 60 cm thick, are stacked with sharp, nearly flat boundaries.',
      { x: 500, y: 520 },
    ),
    buildObservation(
      'Thin laminae inside every bed slope down to the right, at up to about 30 degrees.',
      { x: 680, y: 615 },
    ),
    buildObservation('The laminae curve and flatten towards the base of each bed.', {
      x: 330,
      y: 757,
    }),
    buildObservation('The top of each set of laminae is cut off by the bed above.', {
      x: 640,
      y: 279,
    }),
    buildObservation(
      'Pale and dark orange laminae alternate every centimetre or so, and no single grain can be made out.',
      { x: 200, y: 360 },
    ),
    buildObservation(
      'The second bed from the top thins to the right, so that its boundaries form a wedge.',
      { x: 930, y: 393 },
    ),
    buildObservation(
      'A surface of the same colour carries low, slightly sinuous ridges about 6 cm apart.',
      { x: 600, y: 375 },
      2,
    ),
    buildObservation('Some ridges end abruptly, or fork into two.', { x: 345, y: 337 }, 2),
    buildObservation(
      'A buff body about 4 m thick has a curved base that cuts across the flat beds on both sides.',
      { x: 195, y: 360 },
      3,
    ),
    buildObservation(
      'Rounded red, grey and white clasts line the lowest part of that base.',
      { x: 500, y: 652 },
      3,
    ),
    buildObservation(
      'Below it, jointed pale beds alternate with finely layered red and grey ones.',
      { x: 300, y: 817 },
      3,
    ),
  ],
  comparison:
    'The photos can show one exposure at different scales. Photo 1 shows the inside of the beds, in section. The rest add bedding surfaces and the shape of the whole body. They share a warm orange to buff colour and an even, sandy surface, but none is close enough to resolve the grains.',
  interpretation: {
    primary: {
      label: 'Cross-bedded sandstone',
      description: 'Sand that moved as dunes under wind or water, and kept their sloping layers.',
      confidence: 'high',
      observationNumbers: [1, 2, 3, 4, 7, 9],
      reasoning:
        'Sloping laminae in stacked, truncated sets are the fronts of dunes that migrated to the right. Their flattened toes and cut tops show that the beds are the right way up. The ridges fit ripples, and the curved, pebble-lined base a river channel. The orange colour fits a film of iron oxide on quartz sand. The grains are not resolved, so their composition is an assumption.',
    },
    alternatives: [
      {
        label: 'Oolitic limestone',
        description: 'A limestone of tiny spheres that currents rolled into underwater dunes.',
        confidence: 'low',
        observationNumbers: [1, 2, 4, 7],
        reasoning:
          'Carbonate sand builds the same dunes and ripples, and can weather orange. The grains are too small here to tell spheres from quartz. Against it, the colour runs evenly through the laminae, and mixed pebbles are unusual on a carbonate shoal.',
      },
      {
        label: 'Cross-bedded tuff',
        description: 'Volcanic ash that fast, ground-hugging blasts swept into dunes.',
        confidence: 'low',
        observationNumbers: [2, 4, 5],
        reasoning:
          'Volcanic surges leave cross-laminated ash with pale and dark layers. Their laminae usually slope more gently, and climb over the crests. Sets that are as thick and regular as these count against it.',
      },
    ],
    noteAnswer:
      'Probably water. Sets about half a metre thick occur in both, but wind cannot move the pebbles that line the curved base.',
    limitations: [
      'One face shows only the apparent slope of the laminae, not the true direction of the current.',
      'The grains and their cement are too small to see.',
    ],
    verificationSteps: [
      {
        fieldTest: 'hand_lens',
        instruction: 'Look at a clean, broken edge of a loose piece that matches the face.',
        outcomes: [
          { text: 'Glassy grains, like sugar', candidateNumbers: [1] },
          { text: 'Tiny dull spheres, some with rings inside', candidateNumbers: [2] },
          { text: 'Sharp splinters and frothy fragments', candidateNumbers: [3] },
        ],
      },
      {
        fieldTest: 'dilute_acid',
        instruction:
          'Put one drop on the loose piece. When any fizzing stops, look at what is left.',
        outcomes: [
          { text: 'No fizz', candidateNumbers: [1, 3] },
          { text: 'It fizzes, and loose grains remain', candidateNumbers: [1, 3] },
          { text: 'It fizzes, and the grains dissolve too', candidateNumbers: [2] },
        ],
      },
      {
        fieldTest: 'scratch_hardness',
        instruction:
          'Drag a corner of the loose piece firmly across a steel blade, then wipe the blade.',
        outcomes: [
          { text: 'The steel is scratched', candidateNumbers: [1, 3] },
          { text: 'The rock powders, and the steel is unmarked', candidateNumbers: [2, 3] },
        ],
      },
      {
        fieldTest: 'measure_orientation',
        instruction:
          'Measure the dip and dip direction of the sloping laminae in five different beds.',
        outcomes: [],
      },
    ],
  },
};
