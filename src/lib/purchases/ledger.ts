import type { LedgerEntry } from '../api/generated/types.gen';
import { formatCount } from '../formatting';
import { MODE_LABELS } from '../investigations/labels';

export function describeLedgerEntry({ reason, delta }: LedgerEntry): string {
  switch (reason) {
    case 'purchase':
      return `Bought ${formatCount(delta, 'credit')}`;
    case 'deep_used':
      return MODE_LABELS.deep;
    case 'refund':
      return delta > 0 ? 'Refund reversed' : 'Purchase refunded';
    case 'unknown':
      return 'Balance adjusted';
  }
}

/** Returns "+3", "−1" or "0". */
export function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${Math.abs(delta)}`;
}
