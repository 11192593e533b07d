import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import type { Coordinates } from '@/src/lib/formatting';
import { formatAge } from '@/src/lib/geology/ages';
import {
  computeDistanceMeters,
  findCompassDirection,
  findNearestPoint,
  findUnitAt,
} from '@/src/lib/geology/geometry';
import { formatDistance } from '@/src/lib/geology/mapScale';
import { useNearbyUnits } from '@/src/lib/queries/geoUnits';
import { colors, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { GlassPanel } from '../ui/GlassPanel';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { UnitSummary } from './UnitSummary';

/** A coarser fix, such as the system's approximate location, can lie in another unit. */
const MAX_PRECISE_ACCURACY_METERS = 100;

interface Props {
  location: UserLocation;
  onSelect: (unit: GeoUnit) => void;
}

/** Returns "6.7 km south". */
function describeOffset(unit: GeoUnit, origin: Coordinates): string {
  const point = findNearestPoint(unit, origin);
  return `${formatDistance(computeDistanceMeters(origin, point))} ${findCompassDirection(origin, point)}`;
}

export function UnderfootCard({
  location: { position, errorCode },
  onSelect,
}: Props): ReactElement | null {
  const { units, status } = useNearbyUnits(position);
  const unit = useMemo(() => position && findUnitAt(units, position), [units, position]);

  if (position && unit) {
    const isApproximate = (position.accuracyMeters ?? 0) > MAX_PRECISE_ACCURACY_METERS;
    const overline = isApproximate ? 'Mapped near you' : 'Mapped where you stand';
    const caption = [unit.ageName ?? formatAge(unit), unit.lithology].filter(Boolean).join(' · ');
    return (
      <Touchable aria-label={`${overline}: ${unit.name}`} onPress={() => onSelect(unit)}>
        <GlassPanel style={styles.card}>
          <UnitSummary unit={unit} overline={overline} caption={caption} isCompact>
            <Icon name="chevron-up" color="textMuted" />
          </UnitSummary>
        </GlassPanel>
      </Touchable>
    );
  }

  // An earlier area is clipped around another point, so only a current one proves a gap.
  const [nearestUnit] = units;
  if (position && nearestUnit && status === 'loaded') {
    return (
      <Touchable onPress={() => onSelect(nearestUnit)}>
        <GlassPanel style={styles.card}>
          <AppText variant="bodyStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
            Nothing is mapped where you stand
          </AppText>
          <UnitSummary
            unit={nearestUnit}
            caption={`Nearest unit · ${describeOffset(nearestUnit, position)}`}
            isCompact
          >
            <Icon name="arrow-forward" color="accent" />
          </UnitSummary>
        </GlassPanel>
      </Touchable>
    );
  }

  const isPending = position ? status === 'loading' : !errorCode;
  if (!isPending) return null;
  return (
    <GlassPanel style={styles.card}>
      <AppText variant="overline" color="textMuted">
        {position ? 'Reading the map…' : 'Finding your position…'}
      </AppText>
      <Skeleton width="55%" height={16} />
      <Skeleton width="75%" height={10} />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderColor: colors.borderStrong },
});
