import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { computeScaleBar, formatDistance, type MapViewport } from '@/src/lib/geology/mapScale';
import { colors, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { GlassPanel } from '../ui/GlassPanel';

/** Below this zoom the screen spans so many latitudes that no single scale applies. */
const MIN_ZOOM = 5;

interface Props {
  liveViewport: StoreApi<MapViewport | null>;
}

export function ScaleBar({ liveViewport }: Props): ReactElement | null {
  const viewport = useStore(liveViewport);
  if (!viewport || viewport.zoom < MIN_ZOOM) return null;
  const { meters, width } = computeScaleBar(viewport);
  const label = formatDistance(meters);
  return (
    <GlassPanel accessible role="img" aria-label={`Scale bar, ${label}`} style={styles.panel}>
      <View style={[styles.bar, { width }]} />
      <AppText variant="footnoteStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0, borderColor: colors.text },
});
