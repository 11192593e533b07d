import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;

interface Props {
  title?: string;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  children?: ReactNode;
}

export function ScreenHeader({ title, onClose, children }: Props): ReactElement {
  const navigateBack = useNavigateBack();
  const titleVariant =
    useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE ? 'subheading' : 'heading';
  return (
    <HeaderRow style={styles.header}>
      {onClose ? (
        <IconButton icon="close" label="Close" onPress={onClose} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  title: { flex: 1 },
});
