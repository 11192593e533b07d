import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ConsentSheet } from '@/src/components/capture/ConsentSheet';
import { DraftFields } from '@/src/components/capture/DraftFields';
import { LeaveFormDialog } from '@/src/components/capture/LeaveFormDialog';
import { ModePicker } from '@/src/components/capture/ModePicker';
import { SubmitButton } from '@/src/components/capture/SubmitButton';
import { ErrorNotice } from '@/src/components/ErrorNotice';
import { Screen } from '@/src/components/Screen';
import { ScreenFooter } from '@/src/components/ScreenFooter';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { TextButton } from '@/src/components/TextButton';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useDraftEditor } from '@/src/hooks/useDraftEditor';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import { usePhotoImport } from '@/src/hooks/usePhotoImport';
import { useProfile } from '@/src/hooks/useProfile';
import { hasContent, isQueued } from '@/src/lib/drafts/draft';
import type { FormIntent } from '@/src/lib/navigation';
import { spacing } from '@/src/theme';

/** Below this height, in text-scaled points, the mode cards scroll with the form. */
const MIN_HEIGHT_FOR_PINNED_MODES = 700;

export default function CaptureScreen(): ReactElement {
  const { draftId, intent } = useLocalSearchParams<{ draftId?: string; intent?: FormIntent }>();
  const { draft, saveErrorCode, editor } = useDraftEditor(draftId);
  const photoImport = usePhotoImport(editor);
  const navigateBack = useNavigateBack();
  const { hasAiConsent } = useProfile();
  const { height, fontScale } = useWindowDimensions();
  const [overlay, setOverlay] = useState<'consent' | 'leave' | null>(null);
  const areModesPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_MODES;
  const isEdit = intent === 'edit';

  async function submitDraft(): Promise<void> {
    setOverlay(null);
    if (!(await editor.submitDraft())) return;
    if (isEdit) navigateBack();
    else router.replace(`/investigation/${draft.id}`);
  }

  async function saveAndLeave(): Promise<void> {
    setOverlay(null);
    if (await editor.saveDraft()) navigateBack();
  }

  /** For an edit, this discards only the changes that could not be stored. */
  async function discardAndLeave(): Promise<void> {
    setOverlay(null);
    if (isEdit || (await editor.discardDraft())) navigateBack();
  }

  function requestLeave(): void {
    const needsConfirmation = isEdit ? saveErrorCode !== null : hasContent(draft);
    if (needsConfirmation || photoImport.isImporting) setOverlay('leave');
    else navigateBack();
  }
  useBackButton(requestLeave);

  return (
    <Screen>
      <ScreenHeader title={isEdit ? 'Edit draft' : 'New investigation'} onClose={requestLeave}>
        {hasContent(draft) && (
          <TextButton
            label={isQueued(draft) ? 'Done' : 'Save draft'}
            isDisabled={photoImport.isImporting}
            onPress={saveAndLeave}
          />
        )}
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxxl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <DraftFields draft={draft} editor={editor} photoImport={photoImport} />
        {!areModesPinned && <ModePicker draft={draft} editor={editor} />}
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {saveErrorCode !== null && <ErrorNotice errorCode={saveErrorCode} />}
        {areModesPinned && <ModePicker draft={draft} editor={editor} />}
        <SubmitButton
          draft={draft}
          isImporting={photoImport.isImporting}
          onSubmit={hasAiConsent ? submitDraft : () => setOverlay('consent')}
          onSaveDraft={saveAndLeave}
        />
      </ScreenFooter>
      {overlay === 'consent' && (
        <ConsentSheet
          onConsent={submitDraft}
          onKeepDraft={saveAndLeave}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'leave' && (
        <LeaveFormDialog
          saveErrorCode={saveErrorCode}
          isImporting={photoImport.isImporting}
          onKeepDraft={saveAndLeave}
          onDiscard={discardAndLeave}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
