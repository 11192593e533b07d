import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { colors, getTint, radius, spacing, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const TONES = {
  info: { color: 'observation', tint: 'observation', icon: 'information-circle' },
  success: { color: 'success', tint: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', tint: 'textMuted', icon: 'alert-circle-outline' },
  /** The only yellow box, so that physical danger looks like nothing else. */
  hazard: { color: 'warning', tint: 'warning', icon: 'warning' },
  error: { color: 'error', tint: 'error', icon: 'alert-circle-outline' },
  offline: { color: 'textMuted', tint: 'textMuted', icon: 'cloud-offline-outline' },
} satisfies Record<string, { color: ColorName; tint: ColorName; icon: IconName }>;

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
  const { color, tint, icon } = TONES[tone];

  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);

  return (
    <View
      style={[
        styles.notice,
        tone === 'hazard' && styles.hazard,
        { backgroundColor: getTint(tint) },
      ]}
    >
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
  hazard: { borderWidth: 1, borderColor: colors.warning },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
