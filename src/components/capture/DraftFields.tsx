import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { removeGeoUnit } from '@/src/lib/drafts/draftEdits';
import { addGeoUnit } from '@/src/lib/fieldbook/attachments';
import { MapContextSection } from '../explore/MapContextSection';
import { UnitSuggestion } from '../explore/UnitSuggestion';
import { Notice } from '../ui/Notice';
import { EvidenceTypePicker } from './EvidenceTypePicker';
import { PhotoSection } from './PhotoSection';
import { TimeAndPositionField } from './TimeAndPositionField';
import { TitleAndNoteField } from './TitleAndNoteField';
import type { FormLocation } from './useFormLocation';
import type { PhotoImport } from './usePhotoImport';

interface Props {
  draft: Draft;
  editor: DraftEditor;
  photoImport: PhotoImport;
  formLocation: FormLocation;
}

export function DraftFields({ draft, editor, photoImport, formLocation }: Props): ReactElement {
  const { draftStore } = useAccount();

  function updateFields(fields: Partial<Draft>): void {
    editor.editDraft((current) => ({ ...current, ...fields }));
  }

  function selectEvidenceType(evidenceType: EvidenceType): void {
    updateFields({ evidenceType });
    draftStore.saveFormDefaults({ evidenceType });
  }

  return (
    <>
      {draft.sourceInvestigationId !== null && (
        <Notice tone="info" message="Includes your Quick Scan’s findings and notes." />
      )}
      <PhotoSection draft={draft} editor={editor} photoImport={photoImport} />
      <EvidenceTypePicker selectedType={draft.evidenceType} onSelect={selectEvidenceType} />
      <TitleAndNoteField draft={draft} onChange={updateFields} />
      <TimeAndPositionField draft={draft} editor={editor} formLocation={formLocation} />
      <UnitSuggestion
        draft={draft}
        onAttach={(unit) => editor.editDraft((current) => addGeoUnit(current, unit))}
      />
      <MapContextSection
        attachments={draft.geoUnits}
        canRemove
        onRemove={(id) => editor.editDraft((current) => removeGeoUnit(current, id))}
      />
    </>
  );
}
