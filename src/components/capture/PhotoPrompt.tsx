import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoImport } from '@/src/hooks/usePhotoImport';
import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import { colors, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { CAPTURE_TIPS } from './captureTips';

interface Props {
  evidenceType: EvidenceType;
  photoImport: PhotoImport;
}

/** Shown until the draft has its first photo. */
export function PhotoPrompt({ evidenceType, photoImport }: Props): ReactElement {
  const { title, advice } = CAPTURE_TIPS[evidenceType];
  const { isImporting, takePhoto, pickPhotos } = photoImport;
  return (
    <Card style={styles.card}>
      <View style={styles.tip}>
        <View style={styles.icon}>
          {isImporting ? (
            <Spinner label="Adding photos" />
          ) : (
            <Icon name="scan-outline" size={36} color="accent" />
          )}
        </View>
        <AppText variant="subheading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {advice}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Camera"
          icon="camera"
          isCompact
          isDisabled={isImporting}
          onPress={takePhoto}
          style={styles.button}
        />
        <Button
          label="Library"
          icon="images-outline"
          variant="secondary"
          isCompact
          isDisabled={isImporting}
          onPress={pickPhotos}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  tip: { alignItems: 'center', gap: spacing.xs },
  icon: { height: 44, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 120 },
});
