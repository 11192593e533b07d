import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  description: string;
  isSelected: boolean;
  isAvailable: boolean;
  onSelect: () => void;
  /** The last line: the cost, or a link to where the mode can be made available. */
  footer: { cost: string } | { linkLabel: string; onPress: () => void };
}

export function ModeCard({
  title,
  description,
  isSelected,
  isAvailable,
  onSelect,
  footer,
}: Props): ReactElement {
  const isActive = isSelected && isAvailable;
  const cost = 'cost' in footer ? footer.cost : undefined;
  const selectionIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <View style={[styles.card, isActive && styles.active]}>
      <Touchable
        role="radio"
        aria-label={[title, description, cost].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={!isAvailable}
        haptic="selection"
        onPress={onSelect}
        style={[styles.option, cost === undefined && styles.optionAboveLink]}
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
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
        {cost !== undefined && (
          <AppText
            variant="captionStrong"
            color={isAvailable ? 'accent' : 'textSecondary'}
            style={styles.cost}
          >
            {cost}
          </AppText>
        )}
      </Touchable>
      {'linkLabel' in footer && (
        <Touchable
          role="link"
          aria-label={footer.linkLabel}
          onPress={footer.onPress}
          style={styles.link}
        >
          <AppText variant="captionStrong" color="accent">
            {footer.linkLabel} →
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 156,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  option: { flexGrow: 1, padding: spacing.md },
  optionAboveLink: { paddingBottom: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  cost: { marginTop: spacing.xs },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -10,
    paddingHorizontal: spacing.md,
  },
});
