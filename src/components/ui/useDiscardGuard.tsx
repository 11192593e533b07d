import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface DiscardGuard {
  requestClose: () => void;
  /**
   * Return it instead of the form's own Dialog, so that both share one native modal: iOS presents
   * nothing while another one is closing.
   */
  discardDialog: ReactElement | false;
}

/** Makes a dialog with a form ask before it closes with unsaved input. */
export function useDiscardGuard(isDirty: boolean, onClose: () => void): DiscardGuard {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: () => (isDirty ? setIsConfirming(true) : onClose()),
    discardDialog: isConfirming && (
      <Dialog title="Discard what you typed?" onClose={() => setIsConfirming(false)}>
        <Button label="Continue editing" onPress={() => setIsConfirming(false)} />
        <Button label="Discard" variant="destructive" onPress={onClose} />
      </Dialog>
    ),
  };
}
