import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/ServicesContext';
import { getErrorCode } from '@/src/lib/appError';
import { formatCoordinates } from '@/src/lib/formatting';
import {
  formatCaptureTime,
  formatUtcOffset,
  type CaptureTime,
} from '@/src/lib/investigations/captureTime';
import {
  createFieldValues,
  readCorrection,
  type Correction,
  type FieldValues,
} from '@/src/lib/location/correction';
import { locateDevice } from '@/src/lib/location/deviceLocation';
import type { DevicePosition } from '@/src/services/location';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConflictNotice } from '../ui/ConflictNotice';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Spinner } from '../ui/Spinner';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';

interface Props {
  /** The saved values. Keep them current while the dialog is open: a conflict shows them. */
  time: CaptureTime;
  position: DevicePosition | null;
  /**
   * `replaced` holds the saved values that the user has seen. The dialog closes when this resolves,
   * and keeps its input otherwise.
   */
  onSave: (correction: Correction, replaced: Required<Correction>) => Promise<void> | void;
  onClose: () => void;
}

function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-hidden color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function TimeAndPositionDialog({ time, position, onSave, onClose }: Props): ReactElement {
  const { DateTimeField, location } = useServices();
  const [savedAtOpening] = useState({ time, position });
  const [hasConflict, setHasConflict] = useState(false);
  const [initialValues] = useState(() => createFieldValues(time, position));
  const [values, setValues] = useState(initialValues);
  const { correction, timeError, positionError } = readCorrection(values, initialValues);
  const [isWaitingToSave, setIsWaitingToSave] = useState(false);
  const locate = useMutation({ mutationFn: () => locateDevice(location) });
  const save = useMutation({
    mutationFn: async () => onSave(correction, hasConflict ? { time, position } : savedAtOpening),
    onSuccess: onClose,
    onError: (error) => setHasConflict(hasConflict || getErrorCode(error) === 'edit_conflict'),
  });
  const saveErrorCode = save.error && getErrorCode(save.error);
  const { requestClose, discardDialog } = useDiscardGuard(values !== initialValues, onClose);
  const saveCorrection = save.mutate;

  useEffect(() => {
    if (isWaitingToSave && locate.isSuccess) saveCorrection();
  }, [isWaitingToSave, locate.isSuccess, saveCorrection]);

  function changeValues(change: Partial<FieldValues>): void {
    setValues((current) => ({ ...current, ...change }));
  }

  function findPosition(): void {
    setIsWaitingToSave(false);
    // `locate.reset` cancels a callback of `mutate`, but not one of `useMutation`.
    locate.mutate(undefined, {
      onSuccess: (measuredPosition) =>
        changeValues({ measuredPosition, coordinates: formatCoordinates(measuredPosition) }),
    });
  }

  function changeCoordinates(coordinates: string): void {
    locate.reset();
    changeValues({ coordinates, measuredPosition: null });
  }

  function saveWithoutWaiting(): void {
    locate.reset();
    saveCorrection();
  }

  if (discardDialog) return discardDialog;
  if (isWaitingToSave && locate.isPending) {
    return (
      <Dialog
        title="Still finding your position"
        message="If you wait, this is saved as soon as your position is found."
        onClose={() => setIsWaitingToSave(false)}
      >
        <Spinner label="Waiting for location" />
        <Button label="Save without waiting" variant="secondary" onPress={saveWithoutWaiting} />
        <Button
          label="Continue editing"
          variant="secondary"
          onPress={() => setIsWaitingToSave(false)}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title="Time and position" onClose={requestClose}>
      <TextField
        label="Coordinates"
        placeholder="Latitude, longitude"
        value={values.coordinates}
        errorMessage={positionError}
        onChangeText={changeCoordinates}
      />
      {correction.position && !values.measuredPosition && (
        <AppText variant="mono" color="observation">
          Read as {formatCoordinates(correction.position)}
        </AppText>
      )}
      <View style={[styles.row, styles.positionActions]}>
        <TextButton
          label={locate.isPending ? 'Finding your position…' : 'Use current location'}
          icon="locate"
          isDisabled={locate.isPending}
          onPress={findPosition}
        />
        <TextButton
          label="Remove"
          accessibilityLabel="Remove location"
          isDisabled={values.coordinates === ''}
          onPress={() => changeCoordinates('')}
        />
      </View>
      {locate.error && <ErrorNotice errorCode={getErrorCode(locate.error)} />}
      <FieldRow label="Date">
        <DateTimeField
          mode="date"
          label="Date"
          value={values.day}
          onChange={(day) => changeValues({ day })}
        />
      </FieldRow>
      <FieldRow label="Time">
        <DateTimeField
          mode="time"
          label="Time"
          value={values.clock}
          onChange={(clock) => changeValues({ clock })}
        />
      </FieldRow>
      <FieldRow label="Time zone">
        <View style={styles.offsetField}>
          <TextField
            label="Time zone"
            value={values.offset}
            onChangeText={(offset) => changeValues({ offset })}
          />
        </View>
      </FieldRow>
      {timeError && (
        <AppText role="alert" variant="caption" color="error">
          {timeError}
        </AppText>
      )}
      {hasConflict && (
        <ConflictNotice
          savedText={`${position ? formatCoordinates(position) : 'No location'} · ${formatCaptureTime(time)} ${formatUtcOffset(time)}`}
        />
      )}
      {saveErrorCode && saveErrorCode !== 'edit_conflict' && (
        <ErrorNotice errorCode={saveErrorCode} />
      )}
      <Button
        label={hasConflict ? 'Replace with mine' : 'Save'}
        isBusy={save.isPending}
        isDisabled={Boolean(timeError ?? positionError)}
        onPress={() => (locate.isPending ? setIsWaitingToSave(true) : saveCorrection())}
      />
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={save.isPending}
        onPress={requestClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  positionActions: { marginTop: -spacing.sm },
  offsetField: { width: 120 },
});
