import type { ReactElement } from 'react';
import { useProfile } from '@/src/lib/queries/profile';
import { hasContent, isSubmittable, type Draft } from '@/src/lib/drafts/draft';
import { COST_LABELS } from '@/src/lib/investigations/labels';
import { countAvailableRuns } from '@/src/lib/allowance';
import { useIsOnline } from '@/src/lib/queryClient';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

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
      <>
        {countAvailableRuns(profile, 'quick') > 0 && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            You have no credit for a Deep Analysis. Choose Quick Scan to send one photo for free.
          </AppText>
        )}
        <Button
          label="Save draft"
          variant="secondary"
          isDisabled={isImporting || !hasContent(draft)}
          onPress={onSaveDraft}
        />
      </>
    );
  }
  const action = isOnline ? 'Submit' : 'Submit when online';
  return (
    <Button
      label={`${action} · ${COST_LABELS[draft.mode]}`}
      haptic="medium"
      isDisabled={isImporting || !isSubmittable(draft)}
      onPress={onSubmit}
    />
  );
}
