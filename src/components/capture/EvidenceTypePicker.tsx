import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import { EVIDENCE_LABELS, EVIDENCE_TYPES } from '@/src/lib/investigations/labels';
import { spacing } from '@/src/theme';
import { Chip } from '../ui/Chip';
import { EVIDENCE_ICONS } from '../ui/evidenceIcons';
import { Section } from '../ui/Section';

const MIN_CHIP_WIDTH = 104;

interface Props {
  selectedType: EvidenceType;
  onSelect: (evidenceType: EvidenceType) => void;
}

export function EvidenceTypePicker({ selectedType, onSelect }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Section title="Evidence">
      <View role="radiogroup" style={styles.chips}>
        {EVIDENCE_TYPES.map((evidenceType) => (
          <Chip
            key={evidenceType}
            label={EVIDENCE_LABELS[evidenceType]}
            icon={EVIDENCE_ICONS[evidenceType]}
            isSelected={evidenceType === selectedType}
            onPress={() => onSelect(evidenceType)}
            style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
