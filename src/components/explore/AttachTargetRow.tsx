import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccount } from '@/src/context/AccountContext';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { formatDateTime } from '@/src/lib/formatting';
import {
  findAttachmentBlocker,
  MAX_ATTACHMENT_COUNT,
  type AttachmentBlocker,
} from '@/src/lib/fieldbook/attachments';
import { EVIDENCE_LABELS } from '@/src/lib/investigations/labels';
import { attachGeoUnit } from '@/src/lib/queries/geoUnits';
import { useIsOnline } from '@/src/lib/queryClient';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { EVIDENCE_ICONS } from '../ui/evidenceIcons';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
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
  const [photo] = entry.photos;
  const caption = blocker
    ? BLOCKER_LABELS[blocker]
    : `${EVIDENCE_LABELS[entry.evidenceType]} · ${formatDateTime(entry.capturedAt)}`;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${entry.title}, ${caption}`}
        disabled={blocker !== null || isPending}
        onPress={() => mutate(undefined, { onSuccess: () => onAttached(entry) })}
        style={styles.row}
      >
        <View style={styles.thumbnail}>
          <Icon name={EVIDENCE_ICONS[entry.evidenceType]} color="textMuted" />
          {photo && <Photo photo={photo} variant="thumbnail" style={StyleSheet.absoluteFill} />}
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={blocker ? 'textMuted' : 'text'} numberOfLines={2}>
            {entry.title}
          </AppText>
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
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.control,
  },
  texts: { flex: 1, gap: 2 },
});
