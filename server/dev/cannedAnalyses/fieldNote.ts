import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const FIELD_NOTE: CannedAnalysis = {
  observations: [
    buildObservation('One line reads "sst, med. gr., x-bedded, 042/18 [illegible]".'),
    buildObservation('A sketch shows three stacked bands, with sloping lines in the middle one.'),
    buildObservation('The ends of the sketch are marked "NW" and "SE", and a bar beside it "1 m".'),
    buildObservation('The last line reads "fluvial?", and is underlined.'),
    buildObservation('The heading reads "Stop 4, north bank".'),
    buildObservation('A number before "042/18" is crossed out, and cannot be read.'),
  ],
  comparison:
    'The photos are in the same hand and use the same abbreviations, so they can be pages of one notebook. None says how the measurements are written.',
  interpretation: {
    primary: {
      label: 'Beds dipping south-east',
      description: 'Layers that run north-east to south-west, and slope gently to the south-east.',
      confidence: 'medium',
      observationNumbers: [1, 2, 3],
      reasoning:
        'The author recorded medium-grained, cross-bedded sandstone, and the sketch agrees. Read as strike and dip by the right-hand rule, 042/18 is a dip of 18° to the south-east. A sketch drawn from north-west to south-east would show that dip best. "Fluvial?" is the author’s conclusion, and they marked it as doubtful.',
    },
    alternatives: [
      {
        label: 'Beds dipping north-east',
        description:
          'Layers that run north-west to south-east, and slope gently to the north-east.',
        confidence: 'low',
        observationNumbers: [1, 2],
        reasoning:
          'The same numbers can mean a dip of 18° towards 042°. The sketched face would then run along the strike, and its bands would look level. Many who use that convention write the dip first.',
      },
    ],
    noteAnswer:
      'The page does not say. Strike and dip is the more usual reading of three digits followed by two.',
    limitations: [
      'The page does not say which convention its measurements follow.',
      'It is not clear whether the bedding or the cross-beds were measured.',
    ],
    verificationSteps: [
      {
        fieldTest: 'check_source_document',
        instruction:
          'Look in the front of the notebook, and at its first stop, for how measurements are written.',
        outcomes: [
          { text: 'Strike, then dip', candidateNumbers: [1] },
          { text: 'Dip direction, then dip', candidateNumbers: [2] },
        ],
      },
      {
        fieldTest: 'measure_orientation',
        instruction: 'If you can return to the stop, measure the top of the middle bed.',
        outcomes: [
          { text: 'It slopes down to the south-east', candidateNumbers: [1] },
          { text: 'It slopes down to the north-east', candidateNumbers: [2] },
          { text: 'It slopes another way', candidateNumbers: [] },
        ],
      },
    ],
  },
};
