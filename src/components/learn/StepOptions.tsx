import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChallengeStep } from '@/src/lib/api/generated/types.gen';
import { formatIndexLetter } from '@/src/lib/investigations/labels';
import { colors, getTint, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  step: ChallengeStep;
  selectedIndex: number | undefined;
  isDisabled: boolean;
  onSelect: (option: string) => void;
}

export function StepOptions({
  step: { stage, prompt, options },
  selectedIndex,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const selectedStyle = { borderColor: colors[stage], backgroundColor: getTint(stage) };
  return (
    <View role="radiogroup" aria-label={prompt} style={styles.options}>
      {options.map((option, optionIndex) => {
        const isSelected = optionIndex === selectedIndex;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={isSelected}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => onSelect(option)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <AppText variant="mono" color={isSelected ? stage : 'textMuted'}>
              {formatIndexLetter(optionIndex)}
            </AppText>
            <AppText style={styles.label}>{option}</AppText>
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? stage : 'borderStrong'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flex: 1, lineHeight: 20 },
});
