import { router, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { listAttachedUnitIds } from '@/src/lib/fieldbook/attachments';
import { playHaptic } from '@/src/lib/haptics';
import { useFieldbookEntry } from '@/src/lib/queries/fieldbook';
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

interface Attachment {
  unitId: string;
  entryId: string;
}

/** Shown only while the entry exists and still holds the unit. */
function AttachmentNotice({ unitId, entryId }: Attachment): ReactElement | null {
  const entry = useFieldbookEntry(entryId);
  if (!entry || !listAttachedUnitIds(entry).includes(unitId)) return null;
  return (
    <Notice
      tone="success"
      message={`Attached to “${entry.headline.title}”`}
      action={{
        label: 'View investigation',
        onPress: () => router.navigate(`/investigation/${entryId}`),
      }}
    />
  );
}

/** The selected unit's sheet, and the attachment picker that opens above it. */
export function UnitOverlays({ unit, onClose, ...sheetProps }: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [attachment, setAttachment] = useState<Attachment>();
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  // Sheets are drawn above the navigator, where they would cover the next screen.
  if (!isFocused) return null;

  return (
    <>
      <UnitSheet
        {...sheetProps}
        contentKey={`${unit.id}/${attachment?.entryId}`}
        onAttach={openPicker}
        onClose={onClose}
      >
        <UnitDetails unit={unit} onClose={onClose}>
          {attachment?.unitId === unit.id && <AttachmentNotice {...attachment} />}
        </UnitDetails>
      </UnitSheet>
      {isPickerOpen && (
        <AttachSheet
          unit={unit}
          onAttached={(entry) => {
            playHaptic('success');
            setAttachment({ unitId: unit.id, entryId: entry.id });
            setIsPickerOpen(false);
          }}
          onDraftCreated={() => {
            onClose();
            router.navigate('/capture');
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
