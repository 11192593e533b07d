import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const CHARACTERS_PER_LINE = 50;

interface Props {
  text: string;
  /** Highlighted before `text`. */
  label?: string;
  foldedLineCount: number;
}

/** Shows the first lines of a long text, and all of it after a tap. */
export function FoldedText({ text, label, foldedLineCount }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isFolded = !isExpanded && text.length > foldedLineCount * CHARACTERS_PER_LINE;
  const paragraph = (
    <AppText
      color="textSecondary"
      selectable={!isFolded}
      numberOfLines={isFolded ? foldedLineCount : undefined}
    >
      {label !== undefined && <AppText color="interpretation">{label} </AppText>}
      {text}
    </AppText>
  );
  if (!isFolded) return paragraph;
  return (
    <Touchable
      aria-expanded={false}
      haptic="selection"
      onPress={() => setIsExpanded(true)}
      style={styles.folded}
    >
      {paragraph}
      <Icon name="chevron-down" size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  folded: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
});
