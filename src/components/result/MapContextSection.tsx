import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '@/src/lib/appError';
import type { DraftGeoUnit } from '@/src/lib/drafts/draft';
import { formatAgeRange } from '@/src/lib/geology/ages';
import { MAP_CONTEXT_BANNER } from '@/src/lib/investigations/labels';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { IconButton } from '../IconButton';
import { Section } from '../Section';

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
          <View key={attachment.id} style={styles.attachment}>
            <View
              style={[styles.swatch, { backgroundColor: attachment.color ?? colors.textMuted }]}
            />
            <View style={styles.texts}>
              <AppText variant="subheading">{attachment.name}</AppText>
              <AppText variant="caption" color="textMuted">
                {[attachment.ageName, formatAgeRange(attachment)].filter(Boolean).join(' · ')}
              </AppText>
              {attachment.isAddedAfterAnalysis && (
                <AppText variant="caption" color="textSecondary">
                  Added after the analysis
                </AppText>
              )}
            </View>
            <IconButton
              icon="close-circle"
              label={`Remove ${attachment.name}`}
              variant="plain"
              color="textMuted"
              isDisabled={!canRemove || isPending}
              onPress={() => mutate(attachment.id)}
            />
          </View>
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
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.md,
  },
  swatch: { width: 10, height: 36, borderRadius: radius.sm },
  texts: { flex: 1 },
});
