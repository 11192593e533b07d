import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftGeoUnit } from '@/src/lib/drafts/draft';
import { formatAge } from '@/src/lib/geology/ages';
import { getUnitColor } from '@/src/lib/geology/unitColors';
import { radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';

interface Props {
  unit: DraftGeoUnit;
  overline?: string;
  /** Defaults to the unit's age. */
  caption?: string;
  note?: string;
  /** Truncates the name and the caption to two lines each. */
  isCompact?: boolean;
  /** A trailing icon or control. */
  children: ReactNode;
}

/** A unit's map colour, name and age, as a row. */
export function UnitSummary({
  unit,
  overline,
  caption = formatAge(unit),
  note,
  isCompact,
  children,
}: Props): ReactElement {
  const maxLineCount = isCompact ? 2 : undefined;
  return (
    <View style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: getUnitColor(unit) }]} />
      <View style={styles.texts}>
        {overline !== undefined && (
          <AppText variant="overline" color="textMuted" maxFontSizeMultiplier={1.4}>
            {overline}
          </AppText>
        )}
        <AppText variant="subheading" numberOfLines={maxLineCount}>
          {unit.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
          {caption}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { width: 10, alignSelf: 'stretch', marginVertical: 2, borderRadius: radius.sm },
  texts: { flex: 1, gap: 1 },
});
