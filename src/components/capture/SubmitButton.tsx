import type { ReactElement } from 'react';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useProfile } from '@/src/hooks/useProfile';
import { hasContent, isSubmittable, type Draft } from '@/src/lib/drafts/draft';
import { countAvailableRuns } from '@/src/lib/session/allowance';
import { Button } from '../Button';

interface Props {
  draft: Draft;
  isImporting: boolean;
  onSubmit: () => void;
  onSaveDraft: () => void;
}

/** Becomes "Save draft" when the user has no scan or credit for the selected mode. */
export function SubmitButton({ draft, isImporting, onSubmit, onSaveDraft }: Props): ReactElement {
  const profile = useProfile();
  const isOnline = useIsOnline();
  if (countAvailableRuns(profile, draft.mode) === 0) {
    return (
      <Button
        label="Save draft"
        variant="secondary"
        isDisabled={isImporting || !hasContent(draft)}
        onPress={onSaveDraft}
      />
    );
  }
  const action = isOnline ? 'Submit' : 'Submit when online';
  const cost = draft.mode === 'deep' ? '1 credit' : 'free';
  return (
    <Button
      label={`${action} · ${cost}`}
      haptic="medium"
      isDisabled={isImporting || !isSubmittable(draft)}
      onPress={onSubmit}
    />
  );
}
