import type { Investigation } from '../api/generated/types.gen';

export const FOLLOW_UP_LIMIT = 5;

export function countRemainingFollowUps({ followUpCount }: Investigation): number {
  return FOLLOW_UP_LIMIT - followUpCount;
}

export function hasPendingFollowUp({ followUps }: Investigation): boolean {
  return followUps.some(({ status }) => status === 'pending');
}
