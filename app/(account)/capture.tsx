import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ConsentSheet } from '@/src/components/profile/ConsentSheet';
import { DraftFields } from '@/src/components/capture/DraftFields';
import { LeaveFormDialog } from '@/src/components/capture/LeaveFormDialog';
import { ModePicker } from '@/src/components/capture/ModePicker';
import { SubmitButton } from '@/src/components/capture/SubmitButton';
import { ErrorNotice } from '@/src/components/ui/ErrorNotice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { TextButton } from '@/src/components/ui/TextButton';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useDraftEditor } from '@/src/hooks/useDraftEditor';
import { useFormExit } from '@/src/hooks/useFormExit';
import { usePhotoImport } from '@/src/hooks/usePhotoImport';
import { hasContent, isQueued } from '@/src/lib/drafts/draft';
import type { FormIntent } from '@/src/lib/navigation';
import { spacing } from '@/src/theme';

/** Below this height, in text-scaled points, the mode cards scroll with the form. */
const MIN_HEIGHT_FOR_PINNED_MODES = 700;

export default function CaptureScreen(): ReactElement {
  const { draftId, intent } = useLocalSearchParams<{ draftId?: string; intent?: FormIntent }>();
  const { draft, saveErrorCode, editor } = useDraftEditor(draftId);
  const photoImport = usePhotoImport(editor);
  const isEdit = intent === 'edit';
  const formExit = useFormExit(editor, { isEdit, isImporting: photoImport.isImporting });
  const { height, fontScale } = useWindowDimensions();
  const areModesPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_MODES;
  useBackButton(formExit.requestLeave);

  return (
    <Screen>
      <ScreenHeader
        title={isEdit ? 'Edit draft' : 'New investigation'}
        onClose={formExit.requestLeave}
      >
        {hasContent(draft) && (
          <TextButton
            label={isQueued(draft) ? 'Done' : 'Save draft'}
            isDisabled={photoImport.isImporting}
            onPress={formExit.saveAndLeave}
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
          onSubmit={formExit.requestSubmit}
          onSaveDraft={formExit.saveAndLeave}
        />
      </ScreenFooter>
      {formExit.overlay === 'consent' && (
        <ConsentSheet
          onConsent={formExit.submitAndLeave}
          declineLabel="Keep draft"
          onDecline={formExit.saveAndLeave}
          onClose={formExit.closeOverlay}
        />
      )}
      {formExit.overlay === 'leave' && (
        <LeaveFormDialog
          saveErrorCode={saveErrorCode}
          isImporting={photoImport.isImporting}
          onKeepDraft={formExit.saveAndLeave}
          onDiscard={formExit.discardAndLeave}
          onClose={formExit.closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
