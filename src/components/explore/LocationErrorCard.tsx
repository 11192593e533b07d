import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/ServicesContext';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import type { LocationErrorCode } from '@/src/lib/location/deviceLocation';
import { spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { FeatureRow } from '../ui/FeatureRow';
import { GlassPanel } from '../ui/GlassPanel';
import { IconButton } from '../ui/IconButton';

const PERMISSION_REASON = 'Handlens uses your location to show the mapped geology around you.';
const PAN_HINT = 'You can still drag the map to look anywhere.';

const ERROR_TEXTS: Record<LocationErrorCode, { title: string; message: string; action: string }> = {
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

export function LocationErrorCard({ location, onDismiss }: Props): ReactElement | null {
  const { openSettings } = useServices();
  const { errorCode, isLocating, requestLocation } = location;
  if (!errorCode) return null;
  const { title, message, action } = ERROR_TEXTS[errorCode];
  const hasPanHint = onDismiss && errorCode !== 'undetermined';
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
        onPress={errorCode === 'denied' ? openSettings : requestLocation}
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
