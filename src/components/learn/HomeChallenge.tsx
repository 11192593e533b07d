import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTodayChallenge } from '@/src/lib/queries/challenges';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { ChallengeCard, ChallengeCardSkeleton, type ChallengeCardSize } from './ChallengeCard';

interface Props {
  size: ChallengeCardSize;
}

/** Home is often opened without a signal, so a failure takes a single row. */
export function HomeChallenge({ size }: Props): ReactElement | null {
  const { data: challenge, isPending, refetch } = useTodayChallenge();
  if (isPending) return <ChallengeCardSkeleton size={size} />;
  if (challenge === null) return null;
  if (challenge) return <ChallengeCard challenge={challenge} size={size} />;
  return (
    <Card style={styles.failure}>
      <Icon name="school-outline" color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.message}>
        Today’s challenge didn’t load
      </AppText>
      <TextButton
        label="Retry"
        accessibilityLabel="Retry loading today’s challenge"
        onPress={refetch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  message: { flex: 1 },
});
