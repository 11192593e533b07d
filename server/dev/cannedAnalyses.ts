import type { InterpretationOutput } from '../src/analysis/outputSchemas.js';
import type { EvidenceType } from '../src/analysis/schemas.js';

export interface CannedAnalysis extends Omit<InterpretationOutput, 'isRareClaim'> {
  observations: string[];
}

export const CANNED_ANALYSES: Record<EvidenceType, CannedAnalysis> = {
  rock: {
    observations: [
      'Coarse crystals interlock, with no gaps or matrix between them.',
      'Blocky pink and white grains make up about two thirds of the surface.',
      'Grey glassy grains fill the spaces, among scattered black flakes.',
      'The grains show no banding or alignment.',
    ],
    primary: {
      observationNumbers: [1, 2, 3],
      reasoning:
        'Coarse interlocking crystals point to slow cooling. The pink blocks fit alkali feldspar, and the glassy grains quartz.',
      label: 'Granite',
      confidence: 'high',
    },
    alternatives: [
      {
        observationNumbers: [2, 3],
        reasoning: 'If the grey grains are feldspar too, there is too little quartz for a granite.',
        label: 'Syenite',
        confidence: 'low',
      },
    ],
    comparison: 'The photos share one grain size and mix of colours, so they can be one rock.',
    limitations: ['Mineral proportions are estimated from one surface.'],
    verificationSteps: [
      {
        fieldTest: 'hand_lens',
        instruction:
          'Tilt the grey grains in the light. Curved, glassy breaks favour granite. Flat, flashing faces favour syenite.',
      },
      {
        fieldTest: 'scratch_hardness',
        instruction:
          'Try a grey grain on a pink one. Quartz scratches feldspar; feldspar does not.',
      },
    ],
  },
  outcrop: {
    observations: [
      'Stacked orange beds have sharp, nearly flat tops.',
      'Thin laminae inside each bed slope to the right and flatten toward its base.',
      'Each set of laminae is cut off by the bed above.',
    ],
    primary: {
      observationNumbers: [1, 2, 3],
      reasoning: 'Sloping laminae in truncated sets suggest dunes that migrated to the right.',
      label: 'Cross-bedded sandstone',
      confidence: 'high',
    },
    alternatives: [
      {
        observationNumbers: [2],
        reasoning: 'Carbonate sand builds the same shapes, and the grains are not resolved.',
        label: 'Oolitic limestone',
        confidence: 'low',
      },
    ],
    comparison: 'Photos 1 and 2 share colour and texture, so they can show the same bed.',
    limitations: ['One face shows only the apparent slope.'],
    verificationSteps: [
      {
        fieldTest: 'hand_lens',
        instruction: 'Glassy grains favour sandstone. Tiny layered spheres favour limestone.',
      },
      {
        fieldTest: 'dilute_acid',
        instruction: 'In limestone the grains fizz. In quartz sandstone, at most the cement does.',
      },
    ],
  },
  core: {
    observations: [
      'Pale and dark laminae alternate along the whole length.',
      'The laminae lie at nearly right angles to the core axis.',
      'No single grain can be made out.',
      'Breaks follow the dark laminae.',
    ],
    primary: {
      observationNumbers: [1, 3],
      reasoning: 'Very fine, undisturbed laminae suggest mud that settled in quiet water.',
      label: 'Laminated mudstone',
      confidence: 'medium',
    },
    alternatives: [
      {
        observationNumbers: [1],
        reasoning: 'Pale carbonate and dark organic layers alternate in the same way.',
        label: 'Laminated limestone',
        confidence: 'low',
      },
    ],
    comparison: 'Lamina thickness is similar in photos 1 and 2, with no contact between them.',
    limitations: ['The photo cannot tell natural breaks from those made by drilling.'],
    verificationSteps: [
      {
        fieldTest: 'dilute_acid',
        instruction: 'Test a pale lamina. A brisk fizz favours limestone; none favours mudstone.',
      },
      { fieldTest: 'measure_core', instruction: 'Log lamina thickness against the depth blocks.' },
    ],
  },
  structure: {
    observations: [
      'The layers bend up into a rounded arch.',
      'A pale layer can be followed, unbroken, over the crest.',
      'Both sides slope away at about the same angle.',
    ],
    primary: {
      observationNumbers: [1, 2, 3],
      reasoning: 'Continuous layers that close upward make an antiform. Nothing shows way up.',
      label: 'Upright antiform',
      confidence: 'high',
    },
    alternatives: [
      {
        observationNumbers: [1, 3],
        reasoning: 'A section through a dome looks the same on a single face.',
        label: 'Dome',
        confidence: 'low',
      },
    ],
    comparison: 'The same pale marker layer can be picked out in photos 1 and 2.',
    limitations: ['One face cannot show the plunge of the hinge.'],
    verificationSteps: [
      {
        fieldTest: 'measure_orientation',
        instruction:
          'Measure the pale layer in several places. Two opposed dips favour an antiform; dips in all directions favour a dome.',
      },
      {
        fieldTest: 'check_way_up',
        instruction: 'Find graded beds. If they get younger outward, it is also an anticline.',
      },
    ],
  },
  map: {
    observations: [
      'Coloured belts run side by side from upper left to lower right.',
      'The order of colours is mirrored about a central belt.',
      'Boundaries bend into a V where they cross valleys.',
    ],
    primary: {
      observationNumbers: [1, 2],
      reasoning: 'Mirrored belts are the usual map pattern of an eroded fold.',
      label: 'Folded succession',
      confidence: 'medium',
    },
    alternatives: [
      {
        observationNumbers: [1],
        reasoning: 'Faults repeat belts too, though usually in the same order.',
        label: 'Fault-repeated succession',
        confidence: 'low',
      },
    ],
    comparison: 'Photos 1 and 2 use the same colours, so they can be parts of one sheet.',
    limitations: ['Without the legend, the colours identify no unit or age.'],
    verificationSteps: [
      {
        fieldTest: 'check_source_document',
        instruction:
          'Read the dip symbols. Opposed dips favour a fold; one direction favours faulting.',
      },
    ],
  },
  field_note: {
    observations: [
      'The heading reads "Stop 4, north bank".',
      'One line reads "sst, med. gr., x-bedded, 042/18 [illegible]".',
      'A sketch shows three stacked bands with sloping lines in the middle one.',
    ],
    primary: {
      observationNumbers: [2, 3],
      reasoning: 'The abbreviations and sketch agree. The numbers read as strike 042°, dip 18°.',
      label: 'Log of sandstone that strikes north-east',
      confidence: 'medium',
    },
    alternatives: [
      {
        observationNumbers: [2],
        reasoning: 'The same numbers can mean a dip of 18° toward 042°.',
        label: 'Log of sandstone that dips north-east',
        confidence: 'medium',
      },
    ],
    comparison: 'Photos 1 and 2 are in the same hand and use the same abbreviations.',
    limitations: ['The page does not say which convention its measurements follow.'],
    verificationSteps: [
      {
        fieldTest: 'check_source_document',
        instruction:
          'Look in the front of the notebook for the convention: strike, or dip direction.',
      },
    ],
  },
};
