import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates, type Coordinates } from '@/src/lib/formatting';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface Props {
  coordinates: Coordinates;
}

export function LocationLine({ coordinates }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="location" size={16} color="observation" />
      <AppText variant="mono" color="textSecondary" selectable>
        {formatCoordinates(coordinates)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
