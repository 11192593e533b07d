import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAGE_LABELS } from '@/src/lib/challenges/labels';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { STAGES } from '../ui/StageProgress';
import { Touchable } from '../ui/Touchable';

export type Stage = (typeof STAGES)[number];

/**
 * React Native measures a pinned header at its unpinned position, higher up. With the default
 * offset, any movement of the finger would count as leaving the tab.
 */
const PRESS_RETENTION_OFFSET = { bottom: Infinity };

interface Props {
  currentStage: Stage;
  onSelect: (stage: Stage) => void;
}

export function StageBar({ currentStage, onSelect }: Props): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {STAGES.map((stage) => (
        <Touchable
          key={stage}
          role="tab"
          aria-selected={stage === currentStage}
          haptic="selection"
          pressRetentionOffset={PRESS_RETENTION_OFFSET}
          onPress={() => onSelect(stage)}
          style={[styles.tab, stage === currentStage && { borderColor: colors[stage] }]}
        >
          <AppText
            variant="bodyStrong"
            color={stage === currentStage ? stage : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {STAGE_LABELS[stage]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.page,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.border,
  },
  label: { fontSize: 14 },
});
