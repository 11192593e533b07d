import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import { EVIDENCE_LABELS, EVIDENCE_TYPES } from '@/src/lib/investigations/labels';
import { spacing } from '@/src/theme';
import { Chip } from '../ui/Chip';
import { EVIDENCE_ICONS } from '../ui/evidenceIcons';
import { Sheet } from '../ui/Sheet';

interface Props {
  selectedType: EvidenceType | null;
  onSelect: (evidenceType: EvidenceType | null) => void;
  onClose: () => void;
}

export function getEvidenceFilterLabel(evidenceType: EvidenceType | null): string {
  return evidenceType ? EVIDENCE_LABELS[evidenceType] : 'Any evidence';
}

export function EvidenceFilterSheet({ selectedType, onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet title="Evidence type" onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {[null, ...EVIDENCE_TYPES].map((evidenceType) => (
          <Chip
            key={evidenceType}
            label={getEvidenceFilterLabel(evidenceType)}
            icon={evidenceType ? EVIDENCE_ICONS[evidenceType] : undefined}
            isSelected={evidenceType === selectedType}
            onPress={() => onSelect(evidenceType)}
            style={evidenceType ? styles.halfWidth : styles.fullWidth}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { flexBasis: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
