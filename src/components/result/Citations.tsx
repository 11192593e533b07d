import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MarkedObservation } from '@/src/lib/investigations/marks';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ObservationCrop } from './ObservationCrop';

const CITATION_DIAMETER = 40;

interface Props {
  observationNumbers: number[];
  observations: MarkedObservation[];
  onOpen: (observationNumber: number) => void;
}

export function Citations({ observationNumbers, observations, onOpen }: Props): ReactElement {
  const citedObservations = observations.filter(({ number }) =>
    observationNumbers.includes(number),
  );
  return (
    <View style={styles.citations}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        Based on
      </AppText>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {citedObservations.map((observation) => (
          <Touchable
            key={observation.number}
            aria-label={`Show observation ${observation.number}`}
            onPress={() => onOpen(observation.number)}
            style={styles.citation}
          >
            <ObservationCrop
              observation={observation}
              observations={observations}
              diameter={CITATION_DIAMETER}
            />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  citations: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.lg,
  },
  label: { flexShrink: 0 },
  citation: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    paddingHorizontal: 6,
  },
});
