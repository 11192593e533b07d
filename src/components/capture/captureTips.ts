import type { EvidenceType } from '@/src/lib/api/generated/types.gen';

export const CAPTURE_TIPS: Record<EvidenceType, { title: string; advice: string }> = {
  rock: { title: 'Show a fresh surface', advice: 'Use even light, and add a coin for scale.' },
  outcrop: {
    title: 'Stand back, square to the face',
    advice: 'Include something for scale, and keep clear of overhangs.',
  },
  core: {
    title: 'Shoot from straight above',
    advice: 'Keep the depth labels and a ruler in the frame, and avoid glare.',
  },
  structure: {
    title: 'Show both sides of it',
    advice: 'Hold the phone level. Include a marker layer and something for scale.',
  },
  map: {
    title: 'Include the legend',
    advice: 'Lay the sheet flat, and keep the scale bar in the frame.',
  },
  field_note: {
    title: 'One page at a time',
    advice: 'Lay it flat, fill the frame, and keep your shadow off it.',
  },
  unknown: { title: 'Fill the frame', advice: 'Use even light, and add something for scale.' },
};
