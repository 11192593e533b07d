import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatResetDate } from '@/src/lib/allowance';
import type { AnalysisMode } from '@/src/lib/api/generated/types.gen';
import { MODE_LABELS } from '@/src/lib/investigations/labels';
import { useProfile } from '@/src/lib/queries/profile';
import { spacing } from '@/src/theme';
import { ModeCard } from './ModeCard';
import { useAllowance } from './useAllowance';

interface Props {
  investigationId: string;
  selectedMode: AnalysisMode;
  onSelect: (mode: AnalysisMode) => void;
}

export function ModePicker({ investigationId, selectedMode, onSelect }: Props): ReactElement {
  const profile = useProfile();
  const scanCount = useAllowance('quick', investigationId).count;
  const creditCount = useAllowance('deep', investigationId).count;
  /** The user tapped the locked Deep card, so it is selected once there is a credit. */
  const isDeepRequestedRef = useRef(false);

  function selectMode(mode: AnalysisMode): void {
    isDeepRequestedRef.current = false;
    onSelect(mode);
  }

  function requestDeep(): void {
    isDeepRequestedRef.current = true;
    router.navigate('/store');
  }

  const selectDeep = useEffectEvent(() => selectMode('deep'));
  useEffect(() => {
    if (isDeepRequestedRef.current && creditCount > 0) selectDeep();
  }, [creditCount]);

  return (
    <View role="radiogroup" aria-label="Analysis" style={styles.modes}>
      <ModeCard
        title={MODE_LABELS.quick}
        caption={scanCount > 0 ? `Free · ${scanCount} left` : `Resets ${formatResetDate(profile)}`}
        isSelected={selectedMode === 'quick'}
        isAvailable={scanCount > 0}
        onSelect={() => selectMode('quick')}
      />
      <ModeCard
        title={MODE_LABELS.deep}
        caption={creditCount > 0 ? `1 credit · ${creditCount} left` : '1 credit'}
        isSelected={selectedMode === 'deep'}
        isAvailable={creditCount > 0}
        onSelect={() => selectMode('deep')}
        link={creditCount > 0 ? undefined : { label: 'Go to Store', onPress: requestDeep }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
