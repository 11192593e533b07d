import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import type { FormLocation } from './useFormLocation';

interface Props {
  formLocation: FormLocation;
  hasLocation: boolean;
  /** Called as soon as the position has been found. */
  onResume: () => void;
  onSkip: () => void;
  onClose: () => void;
}

export function PositionWaitDialog({
  formLocation: { errorCode, addCurrentLocation },
  hasLocation,
  onResume,
  onSkip,
  onClose,
}: Props): ReactElement {
  const handleLocation = useEffectEvent(onResume);
  useEffect(() => {
    if (hasLocation) handleLocation();
  }, [hasLocation]);

  return (
    <Dialog
      title="No location yet"
      message="If you wait, this is sent as soon as your location is found."
      onClose={onClose}
    >
      {errorCode && <ErrorNotice errorCode={errorCode} />}
      <Button
        label={errorCode ? 'Retry' : 'Waiting for location'}
        variant="secondary"
        isBusy={!errorCode}
        onPress={addCurrentLocation}
      />
      <Button label="Go without location" variant="secondary" onPress={onSkip} />
      <Button label="Continue editing" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
