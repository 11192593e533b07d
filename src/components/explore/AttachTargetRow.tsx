import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccount } from '@/src/context/AccountContext';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import {
  findAttachmentBlocker,
  MAX_ATTACHMENT_COUNT,
  type AttachmentBlocker,
} from '@/src/lib/fieldbook/attachments';
import { formatShortCaptureTime } from '@/src/lib/investigations/captureTime';
import { EVIDENCE_LABELS } from '@/src/lib/investigations/labels';
import { attachGeoUnit } from '@/src/lib/queries/geoUnits';
import { useIsOnline } from '@/src/lib/queryClient';
import { colors, spacing } from '@/src/theme';
import { EntryThumbnail } from '../fieldbook/EntryRow';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BLOCKER_LABELS: Record<AttachmentBlocker, string> = {
  attached: 'Already attached',
  full: `Already holds ${MAX_ATTACHMENT_COUNT} map units`,
  locked: 'Being sent',
  offline: 'Needs a connection',
};

interface Props {
  entry: FieldbookEntry;
  unit: GeoUnit;
  onAttached: (entry: FieldbookEntry) => void;
}

export function AttachTargetRow({ entry, unit, onAttached }: Props): ReactElement {
  const account = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => attachGeoUnit(account, entry, unit),
  });
  const blocker = findAttachmentBlocker(entry, unit.id, useIsOnline());
  const { title, subtitle } = entry.headline;
  const caption = blocker
    ? BLOCKER_LABELS[blocker]
    : `${EVIDENCE_LABELS[entry.evidenceType]} · ${formatShortCaptureTime(entry)}`;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${title}, ${caption}`}
        disabled={blocker !== null || isPending}
        onPress={() => mutate(undefined, { onSuccess: () => onAttached(entry) })}
        style={styles.row}
      >
        <EntryThumbnail entry={entry} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={blocker ? 'textMuted' : 'text'}>
            {title}
          </AppText>
          {subtitle !== null && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
        {isPending && <ActivityIndicator color={colors.accent} />}
        {!isPending && !blocker && <Icon name="add-circle-outline" size={24} color="accent" />}
        {!isPending && blocker === 'attached' && (
          <Icon name="checkmark-circle" size={24} color="success" />
        )}
      </Touchable>
      {error && blocker !== 'attached' && <ErrorNotice errorCode={getErrorCode(error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
