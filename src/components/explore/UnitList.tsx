import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { MAX_UNIT_COUNT, SEARCH_RADIUS_KM } from '@/src/lib/api/geology';
import { formatCount } from '@/src/lib/formatting';
import { formatAge, sortYoungestFirst } from '@/src/lib/geology/ages';
import type { NearbyUnits } from '@/src/lib/queries/geoUnits';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { UnitSummary } from './UnitSummary';

interface Props {
  nearby: NearbyUnits;
  onSelect: (unit: GeoUnit) => void;
}

/** Keeps its wording while the next area loads, so that the label does not flicker on a pan. */
export function formatUnitCount({ units, status }: NearbyUnits): string {
  const count = formatCount(units.length, 'unit');
  if (status !== 'loaded' && status !== 'loading') return `${count} loaded earlier`;
  return units.length < MAX_UNIT_COUNT
    ? `${count} within ${SEARCH_RADIUS_KM} km`
    : `The nearest ${count}`;
}

/** The legend, through which a screen reader reaches every unit. */
export function UnitList({ nearby, onSelect }: Props): ReactElement {
  return (
    <Section title={formatUnitCount(nearby)} caption="Youngest first">
      <ListCard>
        {sortYoungestFirst(nearby.units).map((unit) => (
          <Touchable
            key={unit.id}
            aria-label={`${unit.name}, ${formatAge(unit)}`}
            onPress={() => onSelect(unit)}
            style={styles.row}
          >
            <UnitSummary unit={unit}>
              <Icon name="chevron-forward" size={16} color="textMuted" />
            </UnitSummary>
          </Touchable>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
