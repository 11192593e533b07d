import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FindingRequest } from '@/src/lib/api/generated/types.gen';
import { UNCLEAR_FINDING_LABEL, type VerificationStep } from '@/src/lib/investigations/ranking';
import { colors, getTint, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** An outcome index, or a kind of finding without one. */
type Choice = number | 'other' | 'unclear';

interface OptionProps {
  label: string;
  isSelected: boolean;
  isCompact?: boolean;
  onPress: () => void;
}

function Option({ label, isSelected, isCompact, onPress }: OptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, isCompact && styles.compact, isSelected && styles.selected]}
    >
      <AppText variant={isCompact ? 'captionStrong' : 'body'}>{label}</AppText>
      {!isCompact && (
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isSelected ? 'verification' : 'textMuted'}
        />
      )}
    </Touchable>
  );
}

function getSavedChoice({ finding }: VerificationStep): Choice | null {
  if (!finding) return null;
  return finding.kind === 'outcome' ? finding.outcomeIndex : finding.kind;
}

function buildRequest(choice: Choice | null): FindingRequest | null {
  if (typeof choice === 'number') return { kind: 'outcome', outcomeIndex: choice };
  return choice === 'unclear' ? { kind: 'unclear' } : null;
}

interface Props {
  step: VerificationStep;
  isSaving: boolean;
  onSave: (request: FindingRequest) => void;
  /** "Something else" needs text, which a dialog takes and saves. */
  onDescribeOther: () => void;
}

export function OutcomeForm({ step, isSaving, onSave, onDescribeOther }: Props): ReactElement {
  const [choice, setChoice] = useState(getSavedChoice(step));
  const request = buildRequest(choice);
  return (
    <>
      <View role="radiogroup" style={styles.options}>
        <AppText variant="subheading">What happened?</AppText>
        {step.outcomes.map(({ text }, index) => (
          <Option
            key={index}
            label={text}
            isSelected={choice === index}
            onPress={() => setChoice(index)}
          />
        ))}
        <View style={styles.compactOptions}>
          <Option
            isCompact
            label="Something else"
            isSelected={choice === 'other'}
            onPress={onDescribeOther}
          />
          <Option
            isCompact
            label={UNCLEAR_FINDING_LABEL}
            isSelected={choice === 'unclear'}
            onPress={() => setChoice('unclear')}
          />
        </View>
      </View>
      <Button
        label="Save finding"
        isDisabled={!request}
        isBusy={isSaving}
        onPress={() => request && onSave(request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  compactOptions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  compact: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.verification, backgroundColor: getTint('verification') },
});
