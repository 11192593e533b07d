import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccuracy, formatCoordinates } from '@/src/lib/formatting';
import {
  createPhoneTime,
  formatCaptureTime,
  formatUtcOffset,
  type CaptureTime,
} from '@/src/lib/investigations/captureTime';
import type { DevicePosition } from '@/src/services/location';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface Props {
  time: CaptureTime;
  position: (DevicePosition & { photoId?: string | null }) | null;
  /** Shown instead of the coordinates when there is no position. */
  placeholder?: ReactElement;
}

/** Names the offset only when it is not the phone's. */
function describeTime(time: CaptureTime): string {
  const offset = formatUtcOffset(time);
  const isPhoneOffset = offset === formatUtcOffset(createPhoneTime(time.capturedAt));
  return isPhoneOffset ? formatCaptureTime(time) : `${formatCaptureTime(time)} ${offset}`;
}

export function TimeAndPosition({
  time,
  position,
  placeholder = <AppText color="textSecondary">No location</AppText>,
}: Props): ReactElement {
  const details = [
    position?.photoId && 'From the photo',
    position?.accuracyMeters && formatAccuracy(position.accuracyMeters),
    describeTime(time),
  ];
  return (
    <View style={styles.row}>
      <Icon
        name={position ? 'location' : 'location-outline'}
        color={position ? 'observation' : 'textMuted'}
      />
      <View accessible style={styles.texts}>
        {position ? <AppText variant="mono">{formatCoordinates(position)}</AppText> : placeholder}
        <AppText variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
