import { router, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { playHaptic } from '@/src/lib/haptics';
import { openDraftForm } from '@/src/lib/navigation';
import { Notice } from '../ui/Notice';
import { AttachSheet } from './AttachSheet';
import { UnitDetails } from './UnitDetails';
import { UnitSheet } from './UnitSheet';

interface Props {
  unit: GeoUnit;
  maxHeight: number;
  onHeightChange?: (height: number) => void;
  onClose: () => void;
}

/** The selected unit's sheet, which the attachment picker replaces while it is open. */
export function UnitOverlays({ unit, onClose, ...sheetProps }: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [attachment, setAttachment] = useState<{ unitId: string; entry: FieldbookEntry }>();
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  // Sheets are drawn above the navigator, where they would cover the next screen.
  if (!isFocused) return null;

  if (isPickerOpen) {
    return (
      <AttachSheet
        unit={unit}
        onAttached={(entry) => {
          playHaptic('success');
          setAttachment({ unitId: unit.id, entry });
          setIsPickerOpen(false);
        }}
        onDraftCreated={(draftId) => {
          onClose();
          openDraftForm(draftId, 'new');
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <UnitSheet {...sheetProps} unitId={unit.id} onAttach={openPicker} onClose={onClose}>
      <UnitDetails unit={unit} onClose={onClose}>
        {attachment?.unitId === unit.id && (
          <Notice
            tone="success"
            message={`Attached to “${attachment.entry.title}”`}
            action={{
              label: 'View investigation',
              onPress: () => router.navigate(`/investigation/${attachment.entry.id}`),
            }}
          />
        )}
      </UnitDetails>
    </UnitSheet>
  );
}
