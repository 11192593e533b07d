import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/src/lib/queries/profile';
import { MAX_PHOTO_COUNT } from '@/src/lib/drafts/draft';
import { FOLLOW_UP_LIMIT } from '@/src/lib/investigations/followUps';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';

export function CreditBalance(): ReactElement {
  const { creditBalance } = useProfile();
  const unit = creditBalance === 1 ? 'Deep Analysis credit' : 'Deep Analysis credits';
  return (
    <View style={styles.summary}>
      <View accessible aria-label={`Balance: ${creditBalance} ${unit}`}>
        <AppText variant="monoDisplay" color="accent" isCentered style={styles.figure}>
          {creditBalance}
        </AppText>
        <AppText variant="subheading" isCentered>
          {unit}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" isCentered style={styles.description}>
        One credit: up to {MAX_PHOTO_COUNT} photos, a comparison and {FOLLOW_UP_LIMIT}
        &nbsp;follow-ups. No subscription, no expiry.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  figure: { fontSize: 52, lineHeight: 60 },
  description: { maxWidth: 288 },
});
