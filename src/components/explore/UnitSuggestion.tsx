import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNearbyUnits } from '@/src/lib/queries/geoUnits';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import { createDraftEntry } from '@/src/lib/fieldbook/entryList';
import { findAttachmentBlocker } from '@/src/lib/fieldbook/attachments';
import { useIsOnline } from '@/src/lib/queryClient';
import { findUnitAt } from '@/src/lib/geology/geometry';
import { radius, spacing } from '@/src/theme';
import { Card } from '../ui/Card';
import { TextButton } from '../ui/TextButton';
import { UnitSummary } from './UnitSummary';

interface Props {
  draft: Draft;
  onAttach: (unit: GeoUnit) => void;
}

/** Offers the unit at the draft's location. It is optional, so a failed lookup shows nothing. */
export function UnitSuggestion({ draft, onAttach }: Props): ReactElement | null {
  const { location } = draft;
  const { units } = useNearbyUnits(location);
  const unit = useMemo(() => location && findUnitAt(units, location), [units, location]);
  const isOnline = useIsOnline();
  if (!unit || findAttachmentBlocker(createDraftEntry(draft), unit.id, isOnline)) return null;
  return (
    <Card style={styles.card}>
      <UnitSummary unit={unit} overline="Mapped here">
        <TextButton
          label="Attach"
          icon="link"
          accessibilityLabel={`Attach ${unit.name}`}
          onPress={() => onAttach(unit)}
        />
      </UnitSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.md },
});
