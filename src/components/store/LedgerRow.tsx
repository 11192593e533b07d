import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '@/src/lib/api/generated/types.gen';
import { formatCount, formatDateTime } from '@/src/lib/formatting';
import { MODE_LABELS } from '@/src/lib/investigations/labels';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  entry: LedgerEntry;
}

function describeLedgerEntry({ reason, delta }: LedgerEntry): string {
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
function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${Math.abs(delta)}`;
}

export function LedgerRow({ entry }: Props): ReactElement {
  const title = describeLedgerEntry(entry);
  const date = formatDateTime(entry.createdAt);
  const delta = formatDelta(entry.delta);
  return (
    <View accessible aria-label={`${title}, ${date}, credits: ${delta}`} style={styles.row}>
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {date}
        </AppText>
      </View>
      <AppText
        variant="mono"
        color={entry.delta > 0 ? 'success' : 'textMuted'}
        style={styles.delta}
      >
        {delta}
      </AppText>
    </View>
  );
}

export function LedgerRowSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading history" aria-busy style={styles.row}>
      <View style={styles.skeletonTexts}>
        <Skeleton height={16} width={128} />
        <Skeleton height={12} width={80} />
      </View>
      <Skeleton height={16} width={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  skeletonTexts: { flex: 1, gap: 6 },
  delta: { fontSize: 15 },
});
