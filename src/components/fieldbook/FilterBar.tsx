import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { zAnalysisMode } from '@/src/lib/api/generated/zod.gen';
import type { FieldbookFilter } from '@/src/lib/fieldbook/search';
import { SHORT_MODE_LABELS } from '@/src/lib/investigations/labels';
import { colors, spacing } from '@/src/theme';
import { Chip } from '../ui/Chip';
import { EvidenceFilterSheet, getEvidenceFilterLabel } from './EvidenceFilterSheet';

interface Props {
  filter: FieldbookFilter;
  onChange: (filter: FieldbookFilter) => void;
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const evidenceLabel = getEvidenceFilterLabel(filter.evidenceType);
  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.content}
      >
        <View role="radiogroup" aria-label="Mode" style={styles.modes}>
          {[null, ...zAnalysisMode.unwrap().options].map((mode) => (
            <Chip
              key={mode}
              label={mode ? SHORT_MODE_LABELS[mode] : 'All'}
              isSelected={filter.mode === mode}
              onPress={() => onChange({ ...filter, mode })}
            />
          ))}
        </View>
        <Chip
          label={filter.evidenceType ? evidenceLabel : 'Type'}
          accessibilityLabel={`Evidence type: ${evidenceLabel}`}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
          style={filter.evidenceType !== null && styles.activeChip}
        />
      </ScrollView>
      {isSheetOpen && (
        <EvidenceFilterSheet
          selectedType={filter.evidenceType}
          onSelect={(evidenceType) => {
            setIsSheetOpen(false);
            onChange({ ...filter, evidenceType });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  modes: { flexDirection: 'row', gap: spacing.sm },
  activeChip: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
