import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { NearbyUnits } from '@/src/lib/queries/geoUnits';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { GlassPanel } from '../ui/GlassPanel';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { formatUnitCount } from './UnitList';

interface Props {
  nearby: NearbyUnits;
  location: UserLocation;
  onOpenList: () => void;
  onRecenter: () => void;
  /** Shown below the status pill. */
  children: ReactNode;
}

/** Shows a spinner when it has no `icon`. */
function StatusPill({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <GlassPanel style={styles.pill}>
      {icon ? <Icon name={icon} color="accent" /> : <ActivityIndicator color={colors.accent} />}
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </GlassPanel>
  );
}

export function MapControls({
  nearby,
  location,
  onOpenList,
  onRecenter,
  children,
}: Props): ReactElement {
  const isLoading = nearby.status === 'loading';

  function renderPill(): ReactElement | null {
    if (nearby.status === 'idle') {
      return location.isLocating ? null : (
        <StatusPill icon="search" label="Zoom in to see map units" />
      );
    }
    if (nearby.units.length === 0)
      return isLoading ? <StatusPill label="Loading map units…" /> : null;
    const label = formatUnitCount(nearby);
    return (
      <Touchable aria-label={`List ${label}`} onPress={onOpenList}>
        <StatusPill icon={isLoading ? undefined : 'list'} label={label} />
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.statuses}>
        {renderPill()}
        {children}
      </View>
      <IconButton
        icon={location.position ? 'navigate' : 'navigate-outline'}
        color={location.position ? 'observation' : 'textMuted'}
        label="Centre on my location"
        onPress={onRecenter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  statuses: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
});
