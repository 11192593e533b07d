import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/ServicesContext';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import type { LocationProblem } from '@/src/lib/geology/locationState';
import { spacing } from '@/src/theme';
import { Button } from '../Button';
import { FeatureRow } from '../FeatureRow';
import { GlassPanel } from '../GlassPanel';
import { IconButton } from '../IconButton';

const PERMISSION_REASON = 'Handlens uses your location to show the mapped geology around you.';
const PAN_HINT = 'You can still drag the map to look anywhere.';

const PROBLEM_TEXTS: Record<LocationProblem, { title: string; message: string; action: string }> = {
  undetermined: {
    title: 'See what’s underfoot',
    message: PERMISSION_REASON,
    action: 'Use my location',
  },
  denied: { title: 'Location access is off', message: PERMISSION_REASON, action: 'Open Settings' },
  disabled: {
    title: 'Location services are off',
    message: 'Turn them on in your phone’s settings to see the geology around you.',
    action: 'Retry',
  },
  unavailable: {
    title: 'Position not found',
    message: 'Move into the open, away from cliffs and trees.',
    action: 'Retry',
  },
};

interface Props {
  location: UserLocation;
  /** Set when the card covers a map. */
  onDismiss?: () => void;
}

export function LocationProblemCard({ location, onDismiss }: Props): ReactElement | null {
  const { openSettings } = useServices();
  const { problem, isLocating, requestLocation } = location;
  if (!problem) return null;
  const { title, message, action } = PROBLEM_TEXTS[problem];
  const hasPanHint = onDismiss && problem !== 'undetermined';
  return (
    <GlassPanel style={styles.card}>
      <ScrollView alwaysBounceVertical={false} style={onDismiss && styles.summaryOverMap}>
        <FeatureRow
          icon="location-outline"
          color="observation"
          title={title}
          description={hasPanHint ? `${message} ${PAN_HINT}` : message}
        />
      </ScrollView>
      <Button
        label={action}
        variant="secondary"
        isCompact
        isBusy={isLocating}
        onPress={problem === 'denied' ? openSettings : requestLocation}
      />
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            color="textMuted"
            onPress={onDismiss}
          />
        </View>
      )}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  // With large text it scrolls, instead of pushing the dismiss button off the screen.
  summaryOverMap: { maxHeight: 180, marginRight: spacing.xl },
  dismissButton: { position: 'absolute', top: spacing.xs, right: 0 },
});
