import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import type { Draft } from '@/src/lib/drafts/draft';
import { getSendAttempt } from '@/src/lib/drafts/draftStatus';
import { formatCount } from '@/src/lib/formatting';
import { colors, radius } from '@/src/theme';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  draft: Draft;
  children: ReactNode;
}

export function UploadProgress({ draft, children }: Props): ReactElement {
  const percent = useStore(useAccount().retryScheduler.attempts, (attempts) =>
    Math.round((getSendAttempt(draft, attempts).progress ?? 0) * 100),
  );
  return (
    <EmptyState
      icon="cloud-upload-outline"
      color="observation"
      title={`Uploading ${formatCount(draft.photos.length, 'photo')}`}
      message="You can leave. If the signal drops, it carries on later."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Upload"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.observation },
});
