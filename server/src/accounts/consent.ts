import type { ProfileRow } from './profileQueries.js';

/** Checked at admission and before every model request. */
export function hasModelConsent(profile: ProfileRow): boolean {
  return profile.hasAiConsent;
}
