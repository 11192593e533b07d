import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/ServicesContext';
import { getErrorCode } from '@/src/lib/appError';
import { locateDevice } from '@/src/lib/location/deviceLocation';
import type { DraftLocation } from '@/src/lib/drafts/draft';
import { formatCoordinates } from '@/src/lib/formatting';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  location: DraftLocation | null;
  onChange: (location: DraftLocation | null) => void;
}

function describeSource({ photoId, accuracyMeters }: DraftLocation): string {
  if (photoId) return 'From the photo';
  return accuracyMeters === null
    ? 'Saved location'
    : `Phone location · ±${Math.round(accuracyMeters)} m`;
}

export function LocationField({ location, onChange }: Props): ReactElement {
  const services = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => locateDevice(services.location),
    onSuccess: (position) => onChange({ ...position, photoId: null }),
  });

  if (location) {
    return (
      <View style={[styles.field, styles.filled]}>
        <Icon name="location" color="observation" />
        <View accessible style={styles.texts}>
          <AppText variant="mono">{formatCoordinates(location)}</AppText>
          <AppText variant="caption" color="textMuted">
            {describeSource(location)}
          </AppText>
        </View>
        <IconButton
          icon="close-circle"
          label="Remove location"
          variant="plain"
          color="textMuted"
          onPress={() => onChange(null)}
        />
      </View>
    );
  }
  const label = isPending ? 'Finding your position…' : 'Add current location';
  return (
    <>
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Touchable aria-label={label} disabled={isPending} onPress={mutate} style={styles.field}>
        <Icon name="location-outline" color="textMuted" />
        <AppText color="textSecondary" style={styles.texts}>
          {label}
        </AppText>
        {isPending ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="add" color="accent" />
        )}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  filled: { paddingRight: 0 },
  texts: { flex: 1 },
});
