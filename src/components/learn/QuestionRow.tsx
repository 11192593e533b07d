import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { formatScore } from '@/src/lib/challenges/labels';
import { radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Photo } from '../ui/Photo';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_SIZE = { width: 78, height: 52 };
const SKELETON_COUNT = 4;

interface Props {
  challenge: Challenge;
}

export function QuestionRow({ challenge: { id, title, imageKey, attempt } }: Props): ReactElement {
  const status = attempt ? formatScore(attempt) : 'Not tried yet';
  return (
    <Touchable
      aria-label={`${title}, ${status}`}
      onPress={() => router.navigate(`/practice/${id}`)}
      style={styles.row}
    >
      <Photo photo={{ storageKey: imageKey }} variant="thumbnail" style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color={attempt ? 'accent' : 'textMuted'}>
          {status}
        </AppText>
      </View>
      <Icon
        name={attempt ? 'checkmark-circle' : 'chevron-forward'}
        color={attempt ? 'accent' : 'textMuted'}
      />
    </Touchable>
  );
}

export function QuestionListSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading questions" aria-busy style={styles.skeleton}>
      <Skeleton height={18} />
      <ListCard>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton {...THUMBNAIL_SIZE} />
            <Skeleton width="55%" height={16} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radius.sm },
  texts: { flex: 1, gap: 2 },
  skeleton: { gap: spacing.md },
});
