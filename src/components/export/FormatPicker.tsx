import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportFormat } from '@/src/lib/fieldbook/export/exporter';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface FormatOption {
  format: ExportFormat;
  title: string;
  description: string;
}

interface Props {
  options: FormatOption[];
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

export function FormatPicker({ options, selectedFormat, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Format" style={styles.options}>
      {options.map(({ format, title, description }) => {
        const isSelected = format === selectedFormat;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={`${title}, ${description}`}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onSelect(format)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.texts}>
              <AppText variant="subheading">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {description}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  texts: { flex: 1 },
});
