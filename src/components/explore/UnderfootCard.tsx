import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnitAt } from '@/src/lib/queries/geoUnits';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { formatAge } from '@/src/lib/geology/ages';
import { spacing } from '@/src/theme';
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

export function UnderfootCard({
  location: { position, errorCode },
  onSelect,
}: Props): ReactElement | null {
  const { unit, isLoading } = useUnitAt(position);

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

  const isPending = position ? isLoading : !errorCode;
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
  card: { gap: spacing.sm, padding: spacing.lg },
});
