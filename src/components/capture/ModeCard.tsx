import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  /** The cost, or what would make the mode available. */
  caption: string;
  isSelected: boolean;
  isAvailable: boolean;
  onSelect: () => void;
  /** Makes the card of an unavailable mode a link, which `caption` names. */
  onUnlock?: () => void;
}

export function ModeCard({
  title,
  caption,
  isSelected,
  isAvailable,
  onSelect,
  onUnlock,
}: Props): ReactElement {
  const isActive = isSelected && isAvailable;
  const selectionIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={`${title}, ${caption}`}
        aria-checked={isSelected}
        disabled={!isAvailable}
        haptic="selection"
        onPress={onSelect}
        style={[styles.card, isActive && styles.active]}
      >
        <View style={styles.titleLine}>
          <AppText variant="subheading" color={isAvailable ? 'text' : 'textMuted'}>
            {title}
          </AppText>
          <Icon
            name={isAvailable ? selectionIcon : 'lock-closed'}
            size={18}
            color={isActive ? 'accent' : 'textMuted'}
          />
        </View>
        <AppText
          variant="captionStrong"
          color={isAvailable || onUnlock ? 'accent' : 'textSecondary'}
        >
          {caption}
        </AppText>
      </Touchable>
      {!isAvailable && onUnlock && (
        <Touchable
          role="link"
          aria-label={caption}
          onPress={onUnlock}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '48%' },
  card: {
    flexGrow: 1,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
