import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';
import type { ExportState } from './useExport';

interface Props {
  state: Exclude<ExportState, { status: 'idle' | 'failed' }>;
  onCancel: () => void;
}

export function ExportProgress({ state, onCancel }: Props): ReactElement {
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={onCancel} />;
  switch (state.status) {
    case 'encoding':
      return (
        <EmptyState
          icon="images-outline"
          title={`Preparing photo ${state.photoIndex + 1} of ${state.photoCount}`}
          message="Keep Handlens open until it’s ready."
        >
          <ProgressBar label="Export" fraction={state.photoIndex / state.photoCount} />
          {cancelButton}
        </EmptyState>
      );
    case 'confirming':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          color="textMuted"
          title="Not every photo is available"
          message={`${state.message} Try again with a connection for the full size.`}
        >
          <Button label="Continue anyway" onPress={state.onConfirm} />
          {cancelButton}
        </EmptyState>
      );
    case 'sharing':
      return (
        <EmptyState
          icon="share-outline"
          title="Almost ready"
          message="You’ll choose where to send it next."
        >
          <Spinner label="Preparing the file" />
        </EmptyState>
      );
  }
}
