import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import { getErrorCode, type AppErrorCode } from '@/src/lib/appError';
import type { Draft } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { acceptsAutomaticLocation, setLocation } from '@/src/lib/drafts/draftEdits';
import { locateDevice } from '@/src/lib/location/deviceLocation';
import type { DevicePosition } from '@/src/services/location';

const PERMISSION_ERROR_CODES: AppErrorCode[] = ['location_denied', 'location_not_granted'];

type Trigger = 'user' | 'automatic';

export interface FormLocation {
  isLocating: boolean;
  errorCode: AppErrorCode | null;
  /** Later forms then add the location by themselves, until the user removes one. */
  addCurrentLocation: () => void;
  correctLocation: (position: DevicePosition | null) => void;
}

function needsPosition(draft: Draft, trigger: Trigger | undefined): boolean {
  return trigger === 'user' ? !draft.location : acceptsAutomaticLocation(draft);
}

export function useFormLocation(editor: DraftEditor): FormLocation {
  const { location } = useServices();
  const { draftStore } = useAccount();
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (_trigger: Trigger) => locateDevice(location),
    onError(locationError) {
      if (!PERMISSION_ERROR_CODES.includes(getErrorCode(locationError))) return;
      draftStore.saveFormDefaults({ addsLocation: false });
    },
  });
  const isNeeded = useStore(editor.state, ({ draft }) => needsPosition(draft, variables));

  /** A callback that is passed to `mutate` is dropped by `reset`, and so is a late position. */
  function requestPosition(trigger: Trigger): void {
    mutate(trigger, {
      onSuccess: (position) =>
        editor.editDraft((draft) =>
          needsPosition(draft, trigger)
            ? { ...setLocation(draft, position), isLocationChosen: trigger === 'user' }
            : draft,
        ),
    });
  }

  // Repeated after each photo, because a request times out while Android shows its camera app.
  const photoCount = useStore(editor.state, ({ draft }) => draft.photos.length);
  const addRememberedLocation = useEffectEvent(() => {
    const { addsLocation } = draftStore.state.getState().formDefaults;
    if (addsLocation && isNeeded && !isPending) requestPosition(variables ?? 'automatic');
  });
  useEffect(() => addRememberedLocation(), [photoCount]);

  return {
    isLocating: isNeeded && isPending,
    errorCode: isNeeded && error ? getErrorCode(error) : null,
    addCurrentLocation() {
      draftStore.saveFormDefaults({ addsLocation: true });
      requestPosition('user');
    },
    correctLocation(position) {
      reset();
      if (!position) draftStore.saveFormDefaults({ addsLocation: false });
      editor.editDraft((draft) => setLocation(draft, position));
    },
  };
}
