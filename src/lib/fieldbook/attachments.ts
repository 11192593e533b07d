import type { GeoUnit } from '../api/generated/types.gen';
import { isLocked, type Draft } from '../drafts/draft';
import { removeGeoUnit } from '../drafts/draftEdits';
import type { FieldbookEntry } from './entries';

export const MAX_ATTACHMENT_COUNT = 50;

export type AttachmentBlocker = 'attached' | 'full' | 'locked' | 'offline';

/** Stores the unit's text without its geometry. Adding it again leaves one copy. */
export function addGeoUnit(draft: Draft, { geometry, distanceKm, ...unit }: GeoUnit): Draft {
  return { ...draft, geoUnits: [...removeGeoUnit(draft, unit.id).geoUnits, unit] };
}

export function listAttachedUnitIds(entry: FieldbookEntry): string[] {
  return entry.kind === 'draft'
    ? entry.draft.geoUnits.map(({ id }) => id)
    : entry.record.mapContexts.map(({ geoUnitId }) => geoUnitId);
}

/** Returns why `geoUnitId` cannot be attached to `entry`, or null when it can. */
export function findAttachmentBlocker(
  entry: FieldbookEntry,
  geoUnitId: string,
  isOnline: boolean,
): AttachmentBlocker | null {
  const attachedIds = listAttachedUnitIds(entry);
  if (attachedIds.includes(geoUnitId)) return 'attached';
  if (attachedIds.length >= MAX_ATTACHMENT_COUNT) return 'full';
  if (entry.kind === 'draft') return isLocked(entry.draft) ? 'locked' : null;
  return isOnline ? null : 'offline';
}
