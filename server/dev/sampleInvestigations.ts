import type { ObservationRequest } from '../src/investigations/observations.js';
import type { InvestigationDraft } from '../src/investigations/schemas.js';

export interface SampleInvestigation {
  draft: Pick<InvestigationDraft, 'title' | 'evidenceType' | 'mode' | 'note'>;
  /** Minutes between the capture and the loading of the sample. */
  ageMinutes: number;
  /** Names of illustrations. The first one matches the canned analysis of the evidence type. */
  imageNames: string[];
  /** The sample map's unit at this position is attached. */
  position?: { lat: number; lon: number };
  tags: string[];
  observations?: Omit<ObservationRequest, 'id'>[];
  followUpQuestion?: string;
  isFailed?: boolean;
}

const DAY_MINUTES = 24 * 60;

/** Oldest first. Quick Scans older than 7 days fall in an earlier week's quota. */
export const SAMPLE_INVESTIGATIONS: SampleInvestigation[] = [
  {
    draft: {
      title: 'Hole 3, box 14',
      evidenceType: 'core',
      mode: 'quick',
      note: '84.2 to 87.0 m, wetted before the photo.',
    },
    ageMinutes: 12 * DAY_MINUTES + 205,
    imageNames: ['laminated-core'],
    tags: ['core store'],
    observations: [
      { text: 'No fizz on three pale laminae, even after scratching.', verificationStepIndex: 0 },
    ],
  },
  {
    draft: {
      title: 'Road cut, km 12',
      evidenceType: 'structure',
      mode: 'quick',
      note: 'Looking north from the lay-by.',
    },
    ageMinutes: 8 * DAY_MINUTES + 130,
    imageNames: ['antiform'],
    position: { lat: 39.6612, lon: -105.1815 },
    tags: ['folds', 'revisit'],
    observations: [{ text: 'West limb dips 38° towards 265, east limb 41° towards 088.' }],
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
    isFailed: true,
  },
  {
    draft: {
      title: 'Canyon wall, stop 4',
      evidenceType: 'outcrop',
      mode: 'deep',
      note: 'North wall, about 3 m above the path. The sets are 20 to 40 cm thick.',
    },
    ageMinutes: DAY_MINUTES + 55,
    imageNames: ['cross-bedding', 'ripple-marks', 'channel-fill'],
    position: { lat: 39.6694, lon: -105.2186 },
    tags: ['ridge traverse', 'palaeocurrents'],
    observations: [
      { text: 'Glassy, rounded grains about 0.3 mm across. No spheres.', verificationStepIndex: 0 },
      { text: 'Five foresets dip 22° to 28° towards the south-east. Took sample RT-04.' },
    ],
    followUpQuestion: 'Were these dunes built by wind or by water?',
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
    tags: ['float'],
  },
];
