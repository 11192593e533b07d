import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeError } from '@/src/lib/errorMessages';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'primary' | 'destructive';
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: onClose,
  });
  return (
    <Dialog title={title} message={message} onClose={() => !isPending && onClose()}>
      {error && <Notice tone="error" message={describeError(error)} />}
      <Button label={confirmLabel} variant={confirmVariant} isBusy={isPending} onPress={mutate} />
      <Button label="Cancel" variant="secondary" isDisabled={isPending} onPress={onClose} />
    </Dialog>
  );
}
