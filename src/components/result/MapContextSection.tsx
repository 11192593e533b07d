import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '@/src/lib/appError';
import type { DraftGeoUnit } from '@/src/lib/drafts/draft';
import { MAP_CONTEXT_BANNER } from '@/src/lib/investigations/labels';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { UnitSummary } from '../explore/UnitSummary';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';

interface Props {
  attachments: (DraftGeoUnit & { isAddedAfterAnalysis?: boolean })[];
  canRemove: boolean;
  onRemove: (id: string) => Promise<void> | void;
}

export function MapContextSection({
  attachments,
  canRemove,
  onRemove,
}: Props): ReactElement | null {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (id: string) => onRemove(id),
  });
  if (attachments.length === 0) return null;
  return (
    <Section title="Map context" icon="map-outline">
      <Card>
        {attachments.map((attachment) => (
          <UnitSummary
            key={attachment.id}
            unit={attachment}
            note={attachment.isAddedAfterAnalysis ? 'Added after the analysis' : undefined}
          >
            <View style={styles.removeButton}>
              <IconButton
                icon="close-circle"
                label={`Remove ${attachment.name}`}
                variant="plain"
                color="textMuted"
                isDisabled={!canRemove || isPending}
                onPress={() => mutate(attachment.id)}
              />
            </View>
          </UnitSummary>
        ))}
        <AppText variant="caption" color="observation">
          {MAP_CONTEXT_BANNER}
        </AppText>
        {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
