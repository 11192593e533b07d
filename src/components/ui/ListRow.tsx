import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  icon,
  label,
  value,
  onPress,
  isDestructive,
  isDisabled,
}: Props): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'error' : 'textMuted'} />
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {value !== undefined && <AppText color="textMuted">{value}</AppText>}
      </View>
      {onPress && !isDestructive && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  disabled: { opacity: 0.5 },
});
