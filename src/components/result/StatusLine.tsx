import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  icon: IconName;
  color: ColorName;
  text: string;
  children?: ReactNode;
}

export function StatusLine({ icon, color, text, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 2 },
  text: { flex: 1 },
});
