import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { formatProgress } from '@/src/lib/challenges/labels';
import { groupByTopic, type PracticeTopic } from '@/src/lib/challenges/practice';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LoadFailure } from '../ui/LoadFailure';
import { Photo } from '../ui/Photo';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { TopicProgress } from './TopicProgress';

const SKELETON_COUNT = 4;
const CELL_PADDING = spacing.md / 2;
/** Below this window width, in text-scaled points, a topic's name would break inside a word. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 300;

interface Props {
  query: UseQueryResult<Challenge[]>;
}

function TopicCard({ name, coverImageKey, challenges }: PracticeTopic): ReactElement {
  return (
    <Touchable
      aria-label={`${name}, ${formatProgress(challenges)}`}
      onPress={() => router.navigate({ pathname: '/topic', params: { name } })}
      style={styles.button}
    >
      <Card style={styles.card}>
        <Photo photo={{ storageKey: coverImageKey }} variant="thumbnail" style={styles.cover} />
        <View style={styles.texts}>
          <AppText variant="subheading">{name}</AppText>
          <TopicProgress challenges={challenges} />
        </View>
      </Card>
    </Touchable>
  );
}

export function PracticeSection({ query }: Props): ReactElement | null {
  const { data: challenges, error, refetch } = query;
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = [
    styles.cell,
    width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS && styles.halfCell,
  ];
  if (challenges?.length === 0) return null;
  return (
    <Section title="Practice">
      {query.isLoadingError && (
        <LoadFailure
          title="Practice didn’t load"
          errorCode={getErrorCode(error)}
          onRetry={refetch}
        />
      )}
      {query.isPending && (
        <View accessible aria-label="Loading practice" aria-busy style={styles.grid}>
          {Array.from({ length: SKELETON_COUNT }, (_, index) => (
            <View key={index} style={cellStyle}>
              <Skeleton height={136} borderRadius={radius.lg} />
            </View>
          ))}
        </View>
      )}
      {challenges && (
        <View style={styles.grid}>
          {groupByTopic(challenges).map((topic) => (
            <View key={topic.name} style={cellStyle}>
              <TopicCard {...topic} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  halfCell: { width: '50%' },
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden', borderColor: colors.borderStrong },
  cover: { height: 72 },
  texts: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.md, paddingTop: 10 },
});
