import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MIN_WIDTH = 136;

interface Props {
  title: string;
  /** The cost, or what would make the mode available. */
  caption: string;
  isSelected: boolean;
  isAvailable: boolean;
  onSelect: () => void;
  /** Leads to where the mode can be made available. It takes the right half of the card. */
  link?: { label: string; onPress: () => void };
}

export function ModeCard({
  title,
  caption,
  isSelected,
  isAvailable,
  onSelect,
  link,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isActive = isSelected && isAvailable;
  const selectionIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <View style={[styles.cell, { flexBasis: MIN_WIDTH * fontScale }]}>
      <Touchable
        role="radio"
        aria-label={`${title}, ${caption}`}
        aria-checked={isSelected}
        disabled={!isAvailable}
        haptic="selection"
        onPress={onSelect}
        style={[styles.card, isActive && styles.active]}
      >
        <View style={styles.line}>
          <AppText variant="bodyStrong" color={isAvailable ? 'text' : 'textMuted'}>
            {title}
          </AppText>
          <Icon
            name={isAvailable ? selectionIcon : 'lock-closed'}
            size={18}
            color={isActive ? 'accent' : 'textMuted'}
          />
        </View>
        <View style={styles.line}>
          <AppText variant="captionStrong" color={isAvailable ? 'accent' : 'textSecondary'}>
            {caption}
          </AppText>
          {link && (
            <AppText variant="captionStrong" color="accent">
              {link.label}
            </AppText>
          )}
        </View>
      </Touchable>
      {link && (
        <Touchable role="link" aria-label={link.label} onPress={link.onPress} style={styles.link} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2 },
  link: { position: 'absolute', top: 0, right: 0, bottom: 0, left: '51%' },
});
