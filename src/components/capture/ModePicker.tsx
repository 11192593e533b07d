import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/src/lib/queries/profile';
import { PHOTO_LIMITS, type Draft } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { filterPhotos } from '@/src/lib/drafts/draftEdits';
import { MODE_LABELS } from '@/src/lib/investigations/labels';
import { countAvailableRuns, formatResetDate } from '@/src/lib/allowance';
import { spacing } from '@/src/theme';
import { ModeCard } from './ModeCard';
import { QuickPhotoDialog } from './QuickPhotoDialog';

interface Props {
  draft: Draft;
  editor: DraftEditor;
}

export function ModePicker({ draft, editor }: Props): ReactElement {
  const profile = useProfile();
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const scanCount = countAvailableRuns(profile, 'quick');
  const creditCount = countAvailableRuns(profile, 'deep');

  function selectQuickMode(): void {
    if (draft.photos.length > PHOTO_LIMITS.quick) setIsChoosingPhoto(true);
    else editor.editDraft((current) => ({ ...current, mode: 'quick' }));
  }

  function selectQuickPhoto(photoId: string): void {
    editor.editDraft((current) => ({
      ...filterPhotos(current, ({ id }) => id === photoId),
      mode: 'quick',
    }));
    setIsChoosingPhoto(false);
  }

  return (
    <View role="radiogroup" style={styles.modes}>
      <ModeCard
        title={MODE_LABELS.quick}
        description={scanCount > 0 ? '1 photo' : 'None left this week'}
        footer={{
          cost: scanCount > 0 ? `Free · ${scanCount} left` : `Resets ${formatResetDate(profile)}`,
        }}
        isSelected={draft.mode === 'quick'}
        isAvailable={scanCount > 0}
        onSelect={selectQuickMode}
      />
      <ModeCard
        title={MODE_LABELS.deep}
        description={creditCount > 0 ? `Up to ${PHOTO_LIMITS.deep} photos` : 'Needs 1 credit'}
        footer={
          creditCount > 0
            ? { cost: `1 credit · you have ${creditCount}` }
            : { linkLabel: 'Go to Store', onPress: () => router.navigate('/store') }
        }
        isSelected={draft.mode === 'deep'}
        isAvailable={creditCount > 0}
        onSelect={() => editor.editDraft((current) => ({ ...current, mode: 'deep' }))}
      />
      {isChoosingPhoto && (
        <QuickPhotoDialog
          photos={draft.photos}
          onSelect={selectQuickPhoto}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
