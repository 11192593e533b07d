import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { hasContent, isSavable, type Draft } from '@/src/lib/drafts/draft';
import { createDraftEditor } from '@/src/lib/drafts/draftEditor';
import { setLocation } from '@/src/lib/drafts/draftEdits';
import { keepDraft, queueRun, queueSave } from '@/src/lib/drafts/draftTransitions';
import { COST_LABELS } from '@/src/lib/investigations/labels';
import { PROFILE_QUERY_KEY } from '@/src/lib/queries/profile';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { useConsentGate } from '../profile/useConsentGate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DraftFields } from './DraftFields';
import { LeaveFormDialog } from './LeaveFormDialog';
import { ModePicker } from './ModePicker';
import { PositionWaitDialog } from './PositionWaitDialog';
import { useAllowance } from './useAllowance';
import { useFormLocation } from './useFormLocation';
import { usePhotoImport } from './usePhotoImport';
import { useScanPhotoChoice } from './useScanPhotoChoice';

/** Below this height, in text-scaled points, the mode cards scroll with the form. */
const MIN_HEIGHT_FOR_PINNED_MODES = 560;

type Overlay = { kind: 'leave' } | { kind: 'position'; queueDraft: () => Promise<void> };

/** Returns the line that explains the buttons, when they need it. */
function getHint(draft: Draft, allowanceHint: string | null, isOnline: boolean): string | null {
  if (hasContent(draft) && !isSavable(draft)) return 'Shorten the title or note to go on.';
  if (allowanceHint) return `${allowanceHint} Save it now and analyse it later.`;
  if (!hasContent(draft)) return 'Start with a photo, a title or a note.';
  if (draft.photos.length === 0) return 'An analysis needs a photo. Saving doesn’t.';
  return isOnline ? null : 'You’re offline, so it will be queued and sent later.';
}

export function DraftForm(): ReactElement {
  const { draftStore } = useAccount();
  const [editor] = useState(() => createDraftEditor(draftStore));
  useEffect(() => editor.openEditor(), [editor]);
  const { draft, saveErrorCode } = useStore(editor.state);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const photoImport = usePhotoImport(editor);
  const formLocation = useFormLocation(editor);
  const allowance = useAllowance(draft.mode, draft.id);
  const hint = getHint(draft, allowance.hint, useIsOnline());
  const navigateBack = useNavigateBack();
  const { requireConsent, consentSheet } = useConsentGate({
    label: 'Save only',
    onPress: saveOnly,
  });
  const { chooseScanPhoto, scanPhotoSheet } = useScanPhotoChoice(
    draft.photos,
    draft.mode,
    submitDraft,
  );
  const { height, fontScale } = useWindowDimensions();
  useBackButton(requestLeave);
  useRefreshOnFocus(PROFILE_QUERY_KEY);

  function queueAndLeave(applyTransition: (draft: Draft) => Draft, leaveForm: () => void): void {
    async function queueDraft(): Promise<void> {
      setOverlay(null);
      if (await editor.saveDraft(applyTransition)) leaveForm();
    }
    if (formLocation.isLocating) setOverlay({ kind: 'position', queueDraft });
    else void queueDraft();
  }

  function saveOnly(): void {
    queueAndLeave(queueSave, navigateBack);
  }

  function submitDraft(scanPhotoId: string | null): void {
    // An edit was opened from the draft's own screen.
    const leaveForm = editor.storedDraft
      ? navigateBack
      : () => router.replace(`/investigation/${draft.id}`);
    requireConsent(() => queueAndLeave((current) => queueRun(current, scanPhotoId), leaveForm));
  }

  async function keepAndLeave(): Promise<void> {
    setOverlay(null);
    if (await editor.saveDraft(keepDraft)) navigateBack();
  }

  function discardAndLeave(): void {
    setOverlay(null);
    void editor.closeEditor().then(navigateBack);
  }

  function requestLeave(): void {
    if (editor.hasChanges() || photoImport.isImporting) setOverlay({ kind: 'leave' });
    else discardAndLeave();
  }

  const canSave = isSavable(draft) && !photoImport.isImporting;
  const canSubmit = canSave && draft.photos.length > 0 && allowance.count > 0;
  const areModesPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_MODES;
  const modePicker = (
    <ModePicker
      investigationId={draft.id}
      selectedMode={draft.mode}
      onSelect={(mode) => editor.editDraft((current) => ({ ...current, mode }))}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={editor.storedDraft ? 'Edit draft' : 'New investigation'}
        onClose={requestLeave}
      />
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxxl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <DraftFields
          draft={draft}
          editor={editor}
          photoImport={photoImport}
          formLocation={formLocation}
        />
        {!areModesPinned && modePicker}
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {saveErrorCode !== null && <ErrorNotice errorCode={saveErrorCode} />}
        <View style={styles.controls}>
          {areModesPinned && modePicker}
          {hint !== null && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} isCentered>
              {hint}
            </AppText>
          )}
          <View style={styles.buttons}>
            <Button
              label="Save only"
              variant={canSubmit ? 'secondary' : 'primary'}
              haptic="medium"
              isDisabled={!canSave}
              onPress={saveOnly}
              style={styles.saveButton}
            />
            <Button
              label={`Submit · ${COST_LABELS[draft.mode]}`}
              haptic="medium"
              isDisabled={!canSubmit}
              onPress={chooseScanPhoto}
              style={styles.submitButton}
            />
          </View>
        </View>
      </ScreenFooter>
      {scanPhotoSheet}
      {consentSheet}
      {overlay?.kind === 'position' && (
        <PositionWaitDialog
          formLocation={formLocation}
          hasLocation={draft.location !== null}
          onResume={overlay.queueDraft}
          onSkip={() => {
            editor.editDraft((current) => setLocation(current, null));
            void overlay.queueDraft();
          }}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay?.kind === 'leave' && (
        <LeaveFormDialog
          draft={draft}
          storedDraft={editor.storedDraft}
          isImporting={photoImport.isImporting}
          onKeep={keepAndLeave}
          onDiscard={discardAndLeave}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  controls: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
  submitButton: { flexGrow: 6 },
});
