import { useAccount } from '@/src/context/AccountContext';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { createMapContext } from '@/src/lib/api/geology';
import { createEmptyDraft } from '@/src/lib/drafts/draft';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { addGeoUnit } from '@/src/lib/fieldbook/attachments';
import { chooseDefaultMode } from '@/src/lib/allowance';
import { useProfile } from '../lib/queries/profile';

interface UnitAttachment {
  attachToEntry: (entry: FieldbookEntry) => Promise<void>;
  /** Resolves to the ID of the new draft. */
  attachToNewDraft: () => Promise<string>;
}

export function useUnitAttachment(unit: GeoUnit): UnitAttachment {
  const { api, draftStore, fieldbookStore } = useAccount();
  const profile = useProfile();
  return {
    async attachToEntry({ kind, id }) {
      if (kind === 'draft') await draftStore.updateDraft(id, (draft) => addGeoUnit(draft, unit));
      else await fieldbookStore.saveRecords([await createMapContext(api, id, unit.id)]);
    },
    async attachToNewDraft() {
      const draft = addGeoUnit(createEmptyDraft(chooseDefaultMode(profile)), unit);
      await draftStore.saveDraft(draft);
      return draft.id;
    },
  };
}
