import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { Badge } from '../Badge';
import { Disclaimer } from '../Disclaimer';
import { ScreenHeader } from '../ScreenHeader';
import { PAGER_HEIGHT, PhotoPager } from './PhotoPager';

const HEADING_OVERLAP = 52;
const HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm;

interface Props {
  entry: FieldbookEntry;
  headerActions: ReactNode;
  /** Lies over the foot of the photo. */
  heading: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of a draft or record: photos on top, and the disclaimer last in every state. */
export function DetailLayout({
  entry,
  headerActions,
  heading,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { photos, title } = entry;
  const headerBottom = insets.top + HEADER_HEIGHT;
  const headingTop = photos.length > 0 ? PAGER_HEIGHT - HEADING_OVERLAP : headerBottom + spacing.lg;
  const contentSpacing = {
    marginTop: photos.length > 0 ? -HEADING_OVERLAP : headingTop,
    paddingBottom: spacing.lg + (footer ? 0 : insets.bottom),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[styles.header, { paddingTop: insets.top }, isCollapsed && styles.collapsedHeader]}
      >
        <ScreenHeader title={isCollapsed ? title : undefined}>
          {photos.length > 1 && !isCollapsed && (
            <Badge label={`${photoIndex + 1} / ${photos.length}`} isOverPhoto />
          )}
          {headerActions}
        </ScreenHeader>
      </View>
      <ScrollView
        ref={scrollRef}
        testID="detail-scroll-view"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > headingTop - headerBottom)
        }
      >
        {photos.length > 0 && <PhotoPager photos={photos} onIndexChange={setPhotoIndex} />}
        <View style={[styles.content, contentSpacing]}>
          <View>{heading}</View>
          {children}
          <Disclaimer />
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  collapsedHeader: { backgroundColor: colors.page, pointerEvents: 'auto' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
