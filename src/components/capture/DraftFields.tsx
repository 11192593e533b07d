import type { ReactElement } from 'react';
import type { PhotoImport } from '@/src/hooks/usePhotoImport';
import { zNote } from '@/src/lib/api/generated/zod.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { removeGeoUnit } from '@/src/lib/drafts/draftEdits';
import { addGeoUnit } from '@/src/lib/fieldbook/attachments';
import { findTextError } from '@/src/lib/textLimits';
import { UnitSuggestion } from '../explore/UnitSuggestion';
import { MapContextSection } from '../explore/MapContextSection';
import { TextField } from '../ui/TextField';
import { EvidenceTypePicker } from './EvidenceTypePicker';
import { LocationField } from './LocationField';
import { PhotoSection } from './PhotoSection';

interface Props {
  draft: Draft;
  editor: DraftEditor;
  photoImport: PhotoImport;
}

export function DraftFields({ draft, editor, photoImport }: Props): ReactElement {
  function updateFields(fields: Partial<Draft>): void {
    editor.editDraft((current) => ({ ...current, ...fields }));
  }

  return (
    <>
      <EvidenceTypePicker
        selectedType={draft.evidenceType}
        onSelect={(evidenceType) => updateFields({ evidenceType })}
      />
      <PhotoSection draft={draft} editor={editor} photoImport={photoImport} />
      <TextField
        multiline
        label="Note"
        placeholder="Add a note (optional)"
        value={draft.note}
        characterLimit={zNote.maxLength}
        errorMessage={findTextError(draft.note, zNote)}
        onChangeText={(note) => updateFields({ note })}
      />
      <LocationField
        location={draft.location}
        onChange={(location) => updateFields({ location })}
      />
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
