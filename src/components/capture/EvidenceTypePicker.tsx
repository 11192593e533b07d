import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import { EVIDENCE_LABELS, EVIDENCE_TYPES } from '@/src/lib/investigations/labels';
import { spacing } from '@/src/theme';
import { Chip } from '../ui/Chip';

const MIN_CHIP_WIDTH = 88;

interface Props {
  selectedType: EvidenceType;
  onSelect: (evidenceType: EvidenceType) => void;
}

export function EvidenceTypePicker({ selectedType, onSelect }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Evidence" style={styles.chips}>
      {EVIDENCE_TYPES.map((evidenceType) => (
        <Chip
          key={evidenceType}
          label={EVIDENCE_LABELS[evidenceType]}
          isSelected={evidenceType === selectedType}
          onPress={() => onSelect(evidenceType)}
          style={[styles.chip, { minWidth: MIN_CHIP_WIDTH * fontScale }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  chip: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.sm },
});
