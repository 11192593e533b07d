import { buildObservation, type CannedAnalysis } from './cannedAnalysis.js';

export const GRANITE: CannedAnalysis = {
  observations: [
    buildObservation(
      'Coarse crystals interlock like a jigsaw, with no gaps or matrix between them.',
      { x: 300, y: 352 },
    ),
    buildObservation(
      'Blocky salmon-pink grains, up to 2 cm long, make up about two fifths of the surface.',
      { x: 655, y: 720 },
    ),
    buildObservation(
      'Grey grains with irregular outlines fill the spaces between the others, and make up nearly a third.',
      { x: 490, y: 432 },
    ),
    buildObservation(
      'Cream-white grains, 5 to 15 mm across, lie singly and in clusters among the pink ones.',
      { x: 338, y: 817 },
    ),
    buildObservation(
      'Black grains with ragged edges are scattered evenly, and cover about a tenth of the surface.',
      { x: 790, y: 357 },
    ),
    buildObservation('The largest pink grains carry faint, closely spaced parallel streaks.', {
      x: 345,
      y: 187,
    }),
    buildObservation('Small black grains sit along the boundaries between the larger pale ones.', {
      x: 150,
      y: 730,
    }),
    buildObservation(
      'The grains show no banding or alignment, and keep the same size across the face.',
    ),
    buildObservation('The surface is clean and evenly coloured, with no coating, vein or cavity.'),
  ],
  comparison:
    'The photos share one grain size and the same mix of pink, grey, white and black grains, so they can show one rock. None shows banding, a contact or a weathered rind that the others lack. Photo 1 gives the clearest view of the grain boundaries.',
  interpretation: {
    primary: {
      label: 'Granite',
      description:
        'A coarse rock of quartz and feldspar that cooled slowly from magma, deep underground.',
      confidence: 'high',
      observationNumbers: [1, 2, 3, 4, 5, 8],
      reasoning:
        'Coarse, interlocking crystals point to slow cooling at depth. The pink blocks fit alkali feldspar, the white ones plagioclase, and the grey grains between them quartz. Nearly a third of quartz, with a tenth of dark mica or amphibole, is well within the range of granite. The lack of any alignment counts against a gneiss. The name rests on the grey grains being quartz, which their colour alone cannot show.',
    },
    alternatives: [
      {
        label: 'Syenite',
        description: 'A coarse igneous rock that looks like granite but has little or no quartz.',
        confidence: 'low',
        observationNumbers: [1, 2, 5],
        reasoning:
          'Syenite has the same texture and is often as pink. If the grey grains are a second feldspar, there is too little quartz for a granite. Against it, the grey grains are shapeless and fill gaps, as quartz does, and syenite is much the rarer rock.',
      },
      {
        label: 'Arkose',
        description: 'A coarse, pink sandstone made from the debris of weathered granite.',
        confidence: 'low',
        observationNumbers: [2, 3, 4],
        reasoning:
          'Arkose holds the same minerals in the same colours. When it is tightly cemented, its angular grains can seem to interlock. Against it, no rounded grain, fine matrix or bedding is visible, and grains of 2 cm would be unusually coarse.',
      },
    ],
    noteAnswer:
      'Granite fits the photo best, but the name depends on the grey grains being quartz. A close look at them is the quickest check.',
    limitations: [
      'Mineral proportions are estimated from one surface, and by colour alone.',
      'A photo cannot show whether the grey grains have flat cleavage faces, or how hard they are.',
    ],
    verificationSteps: [
      {
        fieldTest: 'hand_lens',
        instruction:
          'Find three or four of the grey grains on a clean face. Tilt the rock in good light and watch how each one reflects.',
        outcomes: [
          { text: 'Glassy, with curved breaks and no flat faces', candidateNumbers: [1, 3] },
          { text: 'Flat faces that flash all at once', candidateNumbers: [2] },
          { text: 'Dull and powdery', candidateNumbers: [] },
        ],
      },
      {
        fieldTest: 'scratch_hardness',
        instruction:
          'Press a steel point firmly across several pink and grey grains. Wipe the mark and look again.',
        outcomes: [
          { text: 'The steel skids and leaves no groove', candidateNumbers: [1, 2, 3] },
          { text: 'Whole grains break away like sand', candidateNumbers: [3] },
          { text: 'The steel cuts a groove in the grains', candidateNumbers: [] },
        ],
      },
      {
        fieldTest: 'dilute_acid',
        instruction: 'Put one drop where several grains meet, and watch closely for half a minute.',
        outcomes: [
          { text: 'No fizz anywhere', candidateNumbers: [1, 2, 3] },
          { text: 'It fizzes only between the grains', candidateNumbers: [3] },
          { text: 'The grains themselves fizz', candidateNumbers: [] },
        ],
      },
    ],
  },
  reassessment: {
    primary: {
      label: 'Marble',
      description:
        'Limestone that heat and pressure have turned into a mass of interlocking crystals.',
      confidence: 'medium',
      observationNumbers: [1, 2, 4, 8],
      reasoning:
        'You report a result that quartz and feldspar cannot give, and that outweighs the look of the rock. Coarse calcite interlocks in the same way, and a trace of iron or manganese turns it salmon pink. The grey and black grains would then be silicates such as diopside and mica, which grow in an impure limestone. Against it, few marbles hold so many kinds of grain so evenly mixed.',
    },
    alternatives: [
      {
        label: 'Carbonatite',
        description: 'A rare igneous rock made mostly of carbonate minerals.',
        confidence: 'low',
        observationNumbers: [1, 5, 8],
        reasoning:
          'Carbonatite is as soft as marble, and reacts to acid in the same way. Its dark grains are usually magnetite and mica, evenly scattered as these are. It is known from only a few hundred places, so it is much the less likely.',
      },
    ],
    noteAnswer:
      'Your tests count against granite. They favour a carbonate rock, most likely a pink marble.',
    limitations: ['The new name rests on your tests, which the photos cannot check.'],
    verificationSteps: [
      {
        fieldTest: 'magnet',
        instruction:
          'Hang a magnet on a thread and bring the largest black grains slowly up to it.',
        outcomes: [
          { text: 'The magnet does not move', candidateNumbers: [1, 2] },
          { text: 'The magnet swings towards the grains', candidateNumbers: [2] },
        ],
      },
    ],
  },
};
