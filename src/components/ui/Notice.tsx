import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { getTint, radius, spacing, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const TONES = {
  info: { color: 'observation', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
  offline: { color: 'textMuted', icon: 'cloud-offline-outline' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Props {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  action?: NoticeAction;
}

export function Notice({ tone, title, message, action }: Props): ReactElement {
  const { color, icon } = TONES[tone];

  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
