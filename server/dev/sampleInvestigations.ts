import type { Hazard } from '../src/analysis/schemas.js';
import type { FindingRequest } from '../src/investigations/findings.js';
import type { InvestigationDraft } from '../src/investigations/schemas.js';
import { ANTIFORM } from './cannedAnalyses/antiform.js';
import type { CannedAnalysis } from './cannedAnalyses/cannedAnalysis.js';
import { CROSS_BEDDING } from './cannedAnalyses/crossBedding.js';
import { GRANITE } from './cannedAnalyses/granite.js';
import { LAMINATED_CORE } from './cannedAnalyses/laminatedCore.js';
import { OOLITE } from './cannedAnalyses/oolite.js';
import { VEINED_BLOCK } from './cannedAnalyses/veinedBlock.js';

export interface SampleInvestigation {
  draft: Pick<InvestigationDraft, 'title' | 'evidenceType' | 'mode' | 'note'>;
  /** Minutes between the capture and the loading of the sample. */
  ageMinutes: number;
  /** Names of the illustrations that `analysis` describes. */
  imageNames: string[];
  /** The sample map's unit at this position is attached. */
  position: { lat: number; lon: number };
  tags: string[];
  observationNote?: string;
  isSavedOnly?: boolean;
  /** Without one, the run fails. */
  analysis?: CannedAnalysis;
  hazards?: Hazard[];
  findings?: (FindingRequest & { stepIndex: number })[];
  followUp?: { question: string; answer: string };
  isReassessed?: boolean;
  determination?: string;
}

const DAY_MINUTES = 24 * 60;

/** Oldest first. Quick Scans older than 7 days fall in an earlier week's quota. */
export const SAMPLE_INVESTIGATIONS: SampleInvestigation[] = [
  {
    draft: {
      title: 'Hole 3, box 14',
      evidenceType: 'core',
      mode: 'quick',
      note: '84.2 to 87.0 m, wetted before the photo. Are these varves?',
    },
    ageMinutes: 12 * DAY_MINUTES + 205,
    imageNames: ['laminated-core'],
    position: { lat: 39.6781, lon: -105.1712 },
    tags: ['core store'],
    analysis: LAMINATED_CORE,
    // Two candidates are still possible.
    findings: [
      { stepIndex: 0, kind: 'outcome', outcomeIndex: 1 },
      { stepIndex: 2, kind: 'outcome', outcomeIndex: 1 },
    ],
  },
  {
    draft: {
      title: 'Road cut, km 12',
      evidenceType: 'structure',
      mode: 'quick',
      note: 'Looking north from the lay-by. An anticline?',
    },
    ageMinutes: 8 * DAY_MINUTES + 130,
    imageNames: ['antiform'],
    position: { lat: 39.6612, lon: -105.1815 },
    tags: ['folds', 'revisit'],
    observationNote: 'Sighted from the lay-by: the west limb dips about 38°, the east limb 41°.',
    analysis: ANTIFORM,
    hazards: ['unstable_face'],
    // One candidate is favoured.
    findings: [
      { stepIndex: 0, kind: 'outcome', outcomeIndex: 0 },
      { stepIndex: 1, kind: 'outcome', outcomeIndex: 0 },
    ],
  },
  {
    draft: {
      title: 'Veined block',
      evidenceType: 'rock',
      mode: 'quick',
      note: 'Loose in the embankment, and heavy for its size. Quartz veins?',
    },
    ageMinutes: 8 * DAY_MINUTES + 85,
    imageNames: ['en-echelon-veins'],
    position: { lat: 39.6598, lon: -105.1796 },
    tags: ['float', 'revisit'],
    analysis: VEINED_BLOCK,
    // No candidate fits both.
    findings: [
      { stepIndex: 0, kind: 'outcome', outcomeIndex: 0 },
      { stepIndex: 1, kind: 'outcome', outcomeIndex: 2 },
    ],
  },
  {
    draft: {
      title: 'Contact above the car park',
      evidenceType: 'outcrop',
      mode: 'quick',
      note: 'Red beds with a pebbly base rest on steep grey layers. Come back with a tape to log it.',
    },
    ageMinutes: DAY_MINUTES + 240,
    imageNames: ['angular-unconformity'],
    position: { lat: 39.6702, lon: -105.2338 },
    tags: ['ridge traverse', 'revisit'],
    isSavedOnly: true,
  },
  {
    draft: {
      title: 'Slabs below the ridge',
      evidenceType: 'outcrop',
      mode: 'deep',
      note: 'Two bedding surfaces, about a metre apart in the section.',
    },
    ageMinutes: DAY_MINUTES + 170,
    imageNames: ['ripple-marks', 'mud-cracks'],
    position: { lat: 39.6738, lon: -105.1902 },
    tags: ['ridge traverse'],
  },
  {
    draft: {
      title: 'Canyon wall, stop 4',
      evidenceType: 'outcrop',
      mode: 'deep',
      note: 'North wall, about 3 m above the path. The sets are about half a metre thick.',
    },
    ageMinutes: DAY_MINUTES + 55,
    imageNames: ['cross-bedding', 'ripple-marks', 'channel-fill'],
    position: { lat: 39.6694, lon: -105.2186 },
    tags: ['ridge traverse', 'palaeocurrents'],
    observationNote: 'Grains about 0.3 mm across. Took sample RT-04 from the second bed.',
    analysis: CROSS_BEDDING,
    findings: [
      { stepIndex: 0, kind: 'outcome', outcomeIndex: 0 },
      { stepIndex: 1, kind: 'outcome', outcomeIndex: 0 },
      { stepIndex: 2, kind: 'unclear' },
      { stepIndex: 3, kind: 'other', text: 'Five foresets dip 22° to 28° towards the south-east.' },
    ],
    followUp: {
      question: 'Were these dunes built by wind or by water?',
      answer:
        'Water is the better fit. The photos show pebbles lining a curved base that cuts the beds below, and wind cannot move pebbles or cut a channel. You report foresets of 22° to 28°, all towards the south-east, which suits a river flowing that way; wind-blown dunes often reach 30° or more, in thicker sets. Wind could still have reworked some of the beds. With a hand lens, look for shiny flakes and mixed grain sizes, which wind tends to sort out.',
    },
    determination: 'River-channel sandstone',
  },
  {
    draft: {
      title: 'Spotted pebble',
      evidenceType: 'rock',
      mode: 'deep',
      note: 'From the gravel bar, through a clip-on lens. Are these fossil eggs?',
    },
    ageMinutes: 45,
    imageNames: ['oolite'],
    position: { lat: 39.6541, lon: -105.2079 },
    tags: ['float'],
    analysis: OOLITE,
    findings: [
      { stepIndex: 0, kind: 'outcome', outcomeIndex: 2 },
      { stepIndex: 1, kind: 'outcome', outcomeIndex: 1 },
    ],
    isReassessed: true,
  },
  {
    draft: {
      title: 'Creek bed boulder',
      evidenceType: 'rock',
      mode: 'quick',
      note: 'Fresh face of a boulder below the footbridge.',
    },
    ageMinutes: 0,
    imageNames: ['granite'],
    position: { lat: 39.6555, lon: -105.2415 },
    tags: ['float'],
    analysis: GRANITE,
  },
];
