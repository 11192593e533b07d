import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { EVIDENCE_LABELS, MODE_LABELS } from '@/src/lib/investigations/labels';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  entry: FieldbookEntry;
  canRename: boolean;
  onRename: () => void;
}

export function EntryTitle({ entry, canRename, onRename }: Props): ReactElement {
  return (
    <>
      <AppText variant="overline">
        {EVIDENCE_LABELS[entry.evidenceType]}
        {entry.mode && ` · ${MODE_LABELS[entry.mode]}`}
      </AppText>
      <Touchable
        aria-label={`${entry.title}. Edit title`}
        disabled={!canRename}
        onPress={onRename}
        style={styles.title}
      >
        <AppText variant="title">{entry.title}</AppText>
        {canRename && <Icon name="create-outline" size={18} color="textMuted" />}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
