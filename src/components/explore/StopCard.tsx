import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapStops } from '@/src/hooks/useMapStops';
import { formatShortCaptureTime } from '@/src/lib/investigations/captureTime';
import { spacing } from '@/src/theme';
import { EntryRow } from '../fieldbook/EntryRow';
import { AppText } from '../ui/AppText';
import { GlassPanel } from '../ui/GlassPanel';
import { TextButton } from '../ui/TextButton';

interface Props {
  stops: MapStops;
}

/** The selected stop, and a way through the others under the same tap. */
export function StopCard({
  stops: { tappedStops, selectedStop, selectNextStop },
}: Props): ReactElement | null {
  if (!selectedStop) return null;
  // No-break spaces keep the date on one line in a narrow card.
  const timeLabel = formatShortCaptureTime(selectedStop).replaceAll(' ', '\u00a0');
  return (
    <GlassPanel testID="stop-card" style={styles.card}>
      {tappedStops.length > 1 && (
        <View style={styles.pager}>
          <AppText variant="overline" color="textMuted" maxFontSizeMultiplier={1.4}>
            {tappedStops.indexOf(selectedStop) + 1} of {tappedStops.length} here
          </AppText>
          <TextButton label="Next stop" onPress={selectNextStop} />
        </View>
      )}
      <EntryRow entry={selectedStop} timeLabel={timeLabel} />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
