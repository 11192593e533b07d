import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { zDetermination } from '@/src/lib/api/generated/zod.gen';
import { getErrorCode } from '@/src/lib/appError';
import { rankCandidates } from '@/src/lib/investigations/ranking';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { TextEntryDialog } from '../ui/TextEntryDialog';
import { Touchable } from '../ui/Touchable';

const PROMPT = 'What do you think it is?';

interface SectionProps {
  record: Investigation;
  onEdit: () => void;
}

export function DeterminationSection({ record, onEdit }: SectionProps): ReactElement {
  const { determination } = record;
  const isOnline = useIsOnline();
  const { updateText } = useRecordActions(record.id);
  const clearMutation = useMutation({
    mutationFn: (expectedText: string) => updateText('determination', '', expectedText),
  });
  return (
    <Section title="Your determination" icon="person-outline" color="text">
      <View style={styles.field}>
        <Touchable
          aria-label={determination === null ? PROMPT : `${determination}. Change determination`}
          disabled={!isOnline}
          onPress={onEdit}
          style={styles.name}
        >
          <AppText
            variant={determination === null ? 'body' : 'subheading'}
            color={determination === null ? 'textMuted' : 'text'}
          >
            {determination ?? PROMPT}
          </AppText>
          {isOnline && (
            <Icon name={determination === null ? 'add' : 'create-outline'} color="accent" />
          )}
        </Touchable>
        {determination !== null && (
          <IconButton
            icon="close-circle"
            label="Clear determination"
            variant="plain"
            color="textMuted"
            isDisabled={!isOnline || clearMutation.isPending}
            onPress={() => clearMutation.mutate(determination)}
          />
        )}
      </View>
      {clearMutation.error && determination !== null && (
        <ErrorNotice errorCode={getErrorCode(clearMutation.error)} />
      )}
    </Section>
  );
}

interface DialogProps {
  record: Investigation;
  onClose: () => void;
}

export function DeterminationDialog({ record, onClose }: DialogProps): ReactElement {
  const { updateText } = useRecordActions(record.id);
  const candidates = record.result ? rankCandidates(record.result, record.findings) : [];
  return (
    <TextEntryDialog
      title="Your determination"
      message="Your Fieldbook shows this name, marked as yours."
      label="Name"
      suggestions={candidates.map(({ label }) => label)}
      schema={zDetermination}
      initialText={record.determination ?? ''}
      onSave={(text, expectedText) => updateText('determination', text, expectedText)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  name: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
