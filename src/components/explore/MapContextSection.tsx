import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftGeoUnit } from '@/src/lib/drafts/draft';
import { formatAge } from '@/src/lib/geology/ages';
import { MAP_CONTEXT_BANNER } from '@/src/lib/investigations/labels';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { UnitDetails } from './UnitDetails';
import { UnitSummary } from './UnitSummary';

type Attachment = DraftGeoUnit & { isAddedAfterAnalysis?: boolean };

interface Props {
  attachments: Attachment[];
  canRemove: boolean;
  onRemove: (id: string) => Promise<void> | void;
}

/** The units attached to a record or a draft. */
export function MapContextSection({
  attachments,
  canRemove,
  onRemove,
}: Props): ReactElement | null {
  const [overlay, setOverlay] = useState<{ kind: 'details' | 'removal'; unit: Attachment } | null>(
    null,
  );
  if (attachments.length === 0 && !overlay) return null;
  return (
    <Section title="Map context" icon="map-outline">
      <Card>
        {attachments.map((unit) => (
          <View key={unit.id} style={styles.row}>
            <Touchable
              aria-label={`${unit.name}, ${formatAge(unit)}`}
              onPress={() => setOverlay({ kind: 'details', unit })}
              style={styles.summary}
            >
              <UnitSummary
                unit={unit}
                note={unit.isAddedAfterAnalysis ? 'Added after the analysis' : undefined}
              >
                <Icon name="chevron-forward" size={16} color="textMuted" />
              </UnitSummary>
            </Touchable>
            <IconButton
              icon="close-circle"
              label={`Remove ${unit.name}`}
              variant="plain"
              color="textMuted"
              isDisabled={!canRemove}
              onPress={() => setOverlay({ kind: 'removal', unit })}
            />
          </View>
        ))}
        <AppText variant="caption" color="observation">
          {MAP_CONTEXT_BANNER}
        </AppText>
      </Card>
      {overlay?.kind === 'details' && (
        <Sheet title="Map context" onClose={() => setOverlay(null)}>
          <UnitDetails unit={overlay.unit} />
        </Sheet>
      )}
      {overlay?.kind === 'removal' && (
        <ConfirmDialog
          title="Remove this map unit?"
          message={`${overlay.unit.name} will no longer be attached. You can attach it again from Explore.`}
          confirmLabel="Remove unit"
          onConfirm={() => onRemove(overlay.unit.id)}
          onClose={() => setOverlay(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  summary: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
