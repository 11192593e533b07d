import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

interface Props {
  limitations: string[];
}

export function LimitationsSection({ limitations }: Props): ReactElement {
  return (
    <Section title="Limitations" icon="alert-circle-outline">
      <Card>
        {limitations.map((text, index) => (
          <View key={index} style={styles.limitation}>
            <AppText aria-hidden color="textMuted">
              •
            </AppText>
            <AppText color="textSecondary" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  limitation: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
