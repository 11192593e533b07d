import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { ItemMarker } from './ItemMarker';

const SKELETON_WIDTHS = ['82%', '64%', '74%'] as const;

interface Props {
  /** Null while the model is still looking. */
  observations: string[] | null;
  photoCount: number;
}

export function ObservationsSection({ observations, photoCount }: Props): ReactElement {
  const source = photoCount > 1 ? 'Seen in the photos' : 'Seen in the photo';
  return (
    <Section
      title="Observations"
      icon="eye-outline"
      color="observation"
      caption={observations ? source : 'Looking closely…'}
    >
      <Card>
        {observations?.map((text, index) => (
          <View key={index} accessible style={styles.observation}>
            <ItemMarker label={index + 1} color="observation" />
            <AppText selectable>{text}</AppText>
          </View>
        ))}
        {!observations &&
          SKELETON_WIDTHS.map((width) => (
            <View key={width} style={styles.observation}>
              <Skeleton width={22} height={22} />
              <Skeleton width={width} height={22} />
            </View>
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  observation: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
});
