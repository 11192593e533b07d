import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { NearbyUnits } from '@/src/lib/queries/geoUnits';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { formatAge, sortYoungestFirst } from '@/src/lib/geology/ages';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { formatUnitCount } from './unitCount';
import { UnitSummary } from './UnitSummary';

interface Props {
  nearby: NearbyUnits;
  onSelect: (unit: GeoUnit) => void;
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
