import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const LAMINATED_CORE: CannedAnalysis = {
  observations: [
    buildObservation(
      'Pale buff and dark grey layers alternate along both lengths of core, in pairs 5 to 20 mm thick.',
      { x: 240, y: 262 },
    ),
    buildObservation('Each pale layer has a sharp left edge, and darkens gradually to the right.', {
      x: 560,
      y: 660,
    }),
    buildObservation(
      'The layers are continuous, and lie at nearly right angles to the core axis.',
      { x: 835, y: 645 },
    ),
    buildObservation('One rough break crosses each length, parallel to the layers.', {
      x: 659,
      y: 255,
    }),
    buildObservation('No single grain can be made out, even in the thickest pale layers.', {
      x: 470,
      y: 255,
    }),
    buildObservation('Thin pairs come in groups of three or four between the thicker ones.', {
      x: 190,
      y: 660,
    }),
    buildObservation('The core is whole, about 7 cm wide, and has no label, depth mark or arrow.'),
  ],
  comparison:
    'The photos show layers of the same colours and thickness, at the same angle to the core axis, so they can be one interval. None shows a contact with another rock.',
  interpretation: {
    primary: {
      label: 'Laminated mudstone',
      description: 'Hardened mud and silt that settled, layer by layer, in still water.',
      confidence: 'medium',
      observationNumbers: [1, 2, 3, 5],
      reasoning:
        'Very fine, unbroken layers suggest sediment that settled in quiet water, with nothing burrowing in it. Each sharp-based pale layer that darkens fits a pulse of silt followed by clay. If so, the top of the core is to the right. Colour alone cannot show that the pale layers are silt and not carbonate.',
    },
    alternatives: [
      {
        label: 'Laminated limestone',
        description: 'Fine lime mud, layered with darker clay or organic matter.',
        confidence: 'low',
        observationNumbers: [1, 3, 5],
        reasoning:
          'Pale carbonate and dark organic layers alternate in the same way in lakes and lagoons. The buff colour fits it well. Such layers more often have two sharp edges than one gradual one.',
      },
      {
        label: 'Laminated dolostone',
        description: 'A magnesium-rich relative of limestone, often from tidal flats.',
        confidence: 'low',
        observationNumbers: [1, 5],
        reasoning:
          'Dolostone is often buff and finely layered. It cannot be told from limestone by eye. Its layers are usually more crinkled than these.',
      },
    ],
    noteAnswer:
      'They could be yearly layers, but floods and small underwater flows leave the same pairs. A photo cannot show how long each one took.',
    limitations: [
      'The photo cannot tell natural breaks from those made by drilling.',
      'With no depth mark or arrow, the way up is inferred from the layers alone.',
    ],
    verificationSteps: [
      {
        fieldTest: 'dilute_acid',
        instruction:
          'Put one drop on a thick pale layer. If nothing happens, scratch up a little powder and try again.',
        outcomes: [
          { text: 'It fizzes at once', candidateNumbers: [2] },
          { text: 'Only the powder fizzes', candidateNumbers: [1, 3] },
          { text: 'No fizz, even as powder', candidateNumbers: [1] },
        ],
      },
      {
        fieldTest: 'hand_lens',
        instruction: 'Wet a thick pale layer and look just beside its sharp edge.',
        outcomes: [
          { text: 'Tiny grains that get finer away from the edge', candidateNumbers: [1] },
          { text: 'An even, sugary sparkle', candidateNumbers: [2, 3] },
          { text: 'Smooth, with nothing to see', candidateNumbers: [1, 2, 3] },
        ],
      },
      {
        fieldTest: 'scratch_hardness',
        instruction: 'Try a fingernail on a pale layer, then a steel point.',
        outcomes: [
          { text: 'The fingernail scratches it', candidateNumbers: [1] },
          { text: 'Only the steel scratches it', candidateNumbers: [1, 2, 3] },
          { text: 'Neither scratches it', candidateNumbers: [] },
        ],
      },
    ],
  },
};
