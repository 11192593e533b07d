import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TodayChallenge } from '@/src/lib/api/generated/types.gen';
import { DAILY_CHALLENGE_TITLE, formatScore, formatStreak } from '@/src/lib/challenges/labels';
import { colors, getCircleStyle, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

const CARD_HEIGHTS = { compact: 140, regular: 200 };

export type ChallengeCardSize = keyof typeof CARD_HEIGHTS;

interface Props {
  challenge: TodayChallenge;
  size: ChallengeCardSize;
}

export function ChallengeCard({ challenge, size }: Props): ReactElement {
  const { title, imageKey, streak, attempt, isReview } = challenge;
  const labels = [
    DAILY_CHALLENGE_TITLE,
    title,
    isReview && 'Review',
    formatStreak(streak),
    attempt && formatScore(attempt),
  ];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={() => router.navigate('/challenge')}
      style={[styles.card, { minHeight: CARD_HEIGHTS[size] }]}
    >
      <Photo photo={{ storageKey: imageKey }} variant="cover" style={StyleSheet.absoluteFill} />
      <View style={styles.badges}>
        <Badge label={formatStreak(streak)} icon="flame" color="accent" isOverPhoto />
        {isReview && !attempt && <Badge label="Review" icon="repeat" color="accent" isOverPhoto />}
        {attempt && <Badge label={formatScore(attempt)} icon="ribbon" color="accent" isOverPhoto />}
      </View>
      <LinearGradient colors={['transparent', colors.glass]} style={styles.gradient} />
      <LinearGradient colors={[colors.glass, colors.sheet]} style={styles.footer}>
        <View style={styles.texts}>
          <AppText variant="overline" color="accent">
            {DAILY_CHALLENGE_TITLE}
          </AppText>
          <AppText variant="heading">{title}</AppText>
        </View>
        <View style={[styles.indicator, attempt && styles.completedIndicator]}>
          <Icon name={attempt ? 'checkmark' : 'arrow-forward'} color="onAccent" />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

export function ChallengeCardSkeleton({ size }: Pick<Props, 'size'>): ReactElement {
  return (
    <View accessible aria-label="Loading today’s challenge" aria-busy>
      <Skeleton height={CARD_HEIGHTS[size]} borderRadius={radius.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.lg },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: 0,
  },
  gradient: { height: 40, marginTop: 'auto' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
  },
  texts: { flex: 1, gap: 2 },
  indicator: {
    ...getCircleStyle(TOUCH_TARGET_SIZE),
    backgroundColor: colors.text,
  },
  completedIndicator: { backgroundColor: colors.accent },
});
