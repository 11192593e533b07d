import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';

const FOLDED_LIMITATION_COUNT = 2;
const FOLDED_LINE_COUNT = 2;
const MAX_UNFOLDED_COUNT = 3;

interface Props {
  limitations: string[];
  /** Folds a long list. */
  isCondensed: boolean;
}

export function LimitationsSection({ limitations, isCondensed }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isFolded = isCondensed && !isExpanded && limitations.length > MAX_UNFOLDED_COUNT;
  const visibleLimitations = isFolded ? limitations.slice(0, FOLDED_LIMITATION_COUNT) : limitations;
  const expandAction = {
    label: `Show all ${limitations.length}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title="Limitations"
      icon="alert-circle-outline"
      action={isFolded ? expandAction : undefined}
    >
      <View style={styles.list}>
        {visibleLimitations.map((text, index) => (
          <View key={index} style={styles.limitation}>
            <AppText aria-hidden color="textMuted">
              •
            </AppText>
            <AppText
              color="textSecondary"
              numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
              style={styles.text}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  limitation: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
