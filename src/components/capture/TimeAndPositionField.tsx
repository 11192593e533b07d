import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getCaptureTime, type Draft } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { setTime } from '@/src/lib/drafts/draftEdits';
import { formatCaptureTime } from '@/src/lib/investigations/captureTime';
import type { Correction } from '@/src/lib/location/correction';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { TimeAndPosition } from './TimeAndPosition';
import { TimeAndPositionDialog } from './TimeAndPositionDialog';
import type { FormLocation } from './useFormLocation';

interface Props {
  draft: Draft;
  editor: DraftEditor;
  formLocation: FormLocation;
}

export function TimeAndPositionField({ draft, editor, formLocation }: Props): ReactElement {
  const { isLocating, errorCode, addCurrentLocation, correctLocation } = formLocation;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const time = getCaptureTime(draft);
  const isPhotoUndated = draft.photos.some(
    (photo) => photo.id === draft.time?.photoId && !photo.time,
  );
  const locationLabel = isLocating ? 'Finding your position…' : 'Add current location';

  function applyCorrection({ time: newTime, position }: Correction): void {
    if (newTime) editor.editDraft((current) => setTime(current, newTime));
    if (position !== undefined) correctLocation(position);
  }

  return (
    <>
      {/* Below the field, the footer would cover it on a short screen. */}
      {errorCode && <ErrorNotice errorCode={errorCode} />}
      <View style={styles.field}>
        {draft.location ? (
          <TimeAndPosition time={time} position={draft.location} />
        ) : (
          <Touchable
            aria-label={locationLabel}
            accessibilityHint={formatCaptureTime(time)}
            disabled={isLocating}
            onPress={addCurrentLocation}
            style={styles.locationButton}
          >
            <TimeAndPosition
              time={time}
              position={null}
              placeholder={
                <AppText variant="captionStrong" color={isLocating ? 'text' : 'accent'}>
                  {locationLabel}
                </AppText>
              }
            />
            {isLocating && <ActivityIndicator color={colors.accent} />}
          </Touchable>
        )}
        <IconButton
          icon="create-outline"
          label="Edit time and position"
          variant="plain"
          color="textMuted"
          onPress={() => setIsCorrecting(true)}
        />
      </View>
      {isPhotoUndated && (
        <AppText variant="footnote" color="textMuted">
          The photo has no usable date, so this is when you added it.
        </AppText>
      )}
      {isCorrecting && (
        <TimeAndPositionDialog
          time={time}
          position={draft.location}
          onSave={applyCorrection}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  locationButton: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row' },
});
