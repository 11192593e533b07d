import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { formatCitationLabel } from '@/src/lib/investigations/labels';
import { getTint, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ItemMarker } from './ItemMarker';

const CITATION_WIDTH = 34;

interface Props {
  observationNumbers: number[];
  observations: string[];
}

/** Tapping a number shows that observation below it. */
export function Citations({ observationNumbers, observations }: Props): ReactElement {
  const [openNumber, setOpenNumber] = useState<number | null>(null);
  const openObservation = openNumber === null ? undefined : observations[openNumber - 1];
  useAnnouncement(openObservation);
  return (
    <>
      <View style={styles.citations}>
        <AppText variant="caption" color="textMuted">
          {formatCitationLabel(observationNumbers)}
        </AppText>
        {observationNumbers.map((number) => (
          <Touchable
            key={number}
            aria-label={`Show observation ${number}`}
            aria-expanded={number === openNumber}
            haptic="selection"
            hitSlop={(TOUCH_TARGET_SIZE - CITATION_WIDTH) / 2}
            onPress={() => setOpenNumber(number === openNumber ? null : number)}
            style={styles.citation}
          >
            <ItemMarker label={number} color="observation" isSelected={number === openNumber} />
          </Touchable>
        ))}
      </View>
      {openObservation !== undefined && (
        <View testID="cited-observation" style={styles.observation}>
          <AppText variant="caption">{openObservation}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  citations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  citation: {
    minWidth: CITATION_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  observation: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: getTint('observation'),
  },
});
