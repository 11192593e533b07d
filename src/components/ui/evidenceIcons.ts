import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import type { IconName } from './Icon';

export const EVIDENCE_ICONS: Record<EvidenceType, IconName> = {
  rock: 'diamond-outline',
  outcrop: 'layers-outline',
  core: 'server-outline',
  structure: 'pulse-outline',
  map: 'map-outline',
  field_note: 'document-text-outline',
  unknown: 'image-outline',
};
