import type { ReactElement } from 'react';
import type { Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { listImages, listMarkedObservations } from '@/src/lib/investigations/marks';
import { DeterminationDialog } from './DeterminationSection';
import { ObservationDialog } from './ObservationDialog';
import { ObservationViewer, type ViewerTarget } from './ObservationViewer';
import { TestSheet } from './TestSheet';

export type Overlay =
  | ViewerTarget
  | { kind: 'test'; resultId: string; stepIndex: number }
  | { kind: 'determination' }
  | { kind: 'note'; note: UserObservation | null };

interface Props {
  record: Investigation;
  overlay: Overlay;
  onChange: (overlay: Overlay | null) => void;
}

/** The screen owns its overlay, which must outlive the row or button that opened it. */
export function RecordOverlay({ record, overlay, onChange }: Props): ReactElement {
  function closeOverlay(): void {
    onChange(null);
  }

  switch (overlay.kind) {
    case 'photo':
    case 'observation':
      return (
        <ObservationViewer
          images={listImages(record)}
          observations={listMarkedObservations(record)}
          target={overlay}
          onChange={onChange}
        />
      );
    case 'test':
      return (
        <TestSheet
          record={record}
          resultId={overlay.resultId}
          stepIndex={overlay.stepIndex}
          onClose={closeOverlay}
        />
      );
    case 'determination':
      return <DeterminationDialog record={record} onClose={closeOverlay} />;
    case 'note':
      return <ObservationDialog record={record} note={overlay.note} onClose={closeOverlay} />;
  }
}
