import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/src/lib/formatting';
import { formatUnitPrice, type PackOffer } from '@/src/lib/purchases/offers';
import { colors, getCircleStyle, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';

const BADGE_SIZE = 44;
const BUTTON_MIN_WIDTH = 92;

interface Props {
  offer: PackOffer;
  isBusy: boolean;
  isDisabled: boolean;
  onBuy: () => void;
}

export function PackCard({ offer, isBusy, isDisabled, onBuy }: Props): ReactElement {
  const title = formatCount(offer.creditCount, 'credit');
  const unitPrice = formatUnitPrice(offer);
  return (
    <Card style={[styles.card, isBusy && styles.busy]}>
      <View style={styles.summary}>
        <View style={styles.badge}>
          {isBusy ? (
            <Spinner label={`Buying ${title}`} />
          ) : (
            <AppText
              aria-hidden
              variant="mono"
              color="accent"
              maxFontSizeMultiplier={1.4}
              style={styles.count}
            >
              {offer.creditCount}
            </AppText>
          )}
        </View>
        <View accessible style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          {unitPrice !== null && (
            <AppText variant="caption" color="textMuted">
              {unitPrice} each
            </AppText>
          )}
        </View>
      </View>
      <Button
        label={offer.displayPrice}
        accessibilityLabel={`Buy ${title} for ${offer.displayPrice}`}
        isCompact
        isDisabled={isDisabled}
        haptic="medium"
        onPress={onBuy}
        style={styles.button}
      />
    </Card>
  );
}

export function PackCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Skeleton height={BADGE_SIZE} width={BADGE_SIZE} borderRadius={radius.pill} />
        <View style={styles.skeletonTexts}>
          <Skeleton height={16} width={80} />
          <Skeleton height={12} width={64} />
        </View>
      </View>
      <Skeleton height={TOUCH_TARGET_SIZE} width={BUTTON_MIN_WIDTH} borderRadius={radius.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 14 },
  busy: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  // The summary takes the free width, so the button grows only when it wraps to its own line.
  summary: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  button: { flexGrow: 1, minWidth: BUTTON_MIN_WIDTH },
  badge: {
    ...getCircleStyle(BADGE_SIZE),
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  count: { fontSize: 15 },
  texts: { flexShrink: 1 },
  skeletonTexts: { gap: 6 },
});
