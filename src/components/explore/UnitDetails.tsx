import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { DraftGeoUnit } from '@/src/lib/drafts/draft';
import { MAP_CONTEXT_BANNER } from '@/src/lib/investigations/labels';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Disclaimer } from '../ui/Disclaimer';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { AgeCard } from './AgeCard';

/** A longer name is set smaller, so that it leaves room for the rest of the sheet. */
const MAX_TITLE_LENGTH = 36;

interface Props {
  unit: DraftGeoUnit;
  /** Omitted in a sheet that has its own close button. */
  onClose?: () => void;
  /** Shown below the heading. */
  children?: ReactNode;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function UnitDetails({ unit, onClose, children }: Props): ReactElement {
  const { name, lithology = null, description = null, sourceCitation = null } = unit;
  useAnnouncement(name);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
            {name}
          </AppText>
          {lithology !== null && (
            <AppText color="textSecondary">{capitalizeText(lithology)}</AppText>
          )}
        </View>
        {onClose && <IconButton icon="close" label="Close unit" onPress={onClose} />}
      </View>
      {children}
      <Notice tone="info" message={MAP_CONTEXT_BANNER} />
      <AgeCard unit={unit} />
      <View style={styles.description}>
        {description !== null && <AppText color="textSecondary">{description}</AppText>}
        {sourceCitation !== null && (
          <AppText variant="caption" color="textMuted">
            Source: {sourceCitation}
          </AppText>
        )}
      </View>
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'center' },
  description: { gap: spacing.xs },
});
