import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkedObservation } from '@/src/lib/investigations/marks';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { CROP_DIAMETER, ObservationCrop } from './ObservationCrop';

const FOLDED_OBSERVATION_COUNT = 5;
const FOLDED_LINE_COUNT = 3;
const SKELETON_WIDTHS = ['72%', '54%', '64%'] as const;

interface Props {
  /** Empty until the observation call returns. */
  observations: MarkedObservation[];
  /** Also shortens each text while the list is folded. */
  isCondensed: boolean;
  onOpen: (observationNumber: number) => void;
}

export function ObservationsSection({ observations, isCondensed, onOpen }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLoading = observations.length === 0;
  const isFolded = !isExpanded && observations.length > FOLDED_OBSERVATION_COUNT;
  const visibleObservations = isFolded
    ? observations.slice(0, FOLDED_OBSERVATION_COUNT)
    : observations;
  return (
    <Section
      title="Observations"
      icon="eye-outline"
      color="observation"
      caption={isLoading ? 'Looking closely…' : 'Made without your note'}
    >
      <View>
        {visibleObservations.map((observation) => (
          <Touchable
            key={observation.number}
            aria-label={`Observation ${observation.number}: ${observation.text}`}
            onPress={() => onOpen(observation.number)}
            style={styles.row}
          >
            <ObservationCrop observation={observation} observations={observations} />
            <AppText
              numberOfLines={isFolded && isCondensed ? FOLDED_LINE_COUNT : undefined}
              style={styles.text}
            >
              {observation.text}
            </AppText>
          </Touchable>
        ))}
        {isLoading &&
          SKELETON_WIDTHS.map((width) => (
            <View key={width} style={styles.row}>
              <Skeleton width={CROP_DIAMETER} height={CROP_DIAMETER} borderRadius={radius.pill} />
              <Skeleton width={width} height={22} />
            </View>
          ))}
        {isFolded && (
          <TextButton
            label={`Show all ${observations.length} observations`}
            icon="chevron-down"
            color="observation"
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.xs,
  },
  text: { lineHeight: 20 },
  expandButton: { marginBottom: -spacing.xs },
});
