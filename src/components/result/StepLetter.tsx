import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIndexLetter } from '@/src/lib/investigations/labels';
import type { VerificationStep } from '@/src/lib/investigations/ranking';
import { getTint, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';

interface Props {
  step: VerificationStep;
}

export function StepLetter({ step }: Props): ReactElement {
  const color = step.isDisabled ? 'textMuted' : 'verification';
  return (
    <View style={[styles.letter, { backgroundColor: getTint(color) }]}>
      <AppText variant="mono" color={color} maxFontSizeMultiplier={1.4}>
        {formatIndexLetter(step.index)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
});
