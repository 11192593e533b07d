import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { Badge } from '../ui/Badge';
import { Disclaimer } from '../ui/Disclaimer';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PhotoPager } from './PhotoPager';

const PAGER_HEIGHT_FRACTION = 0.36;
const HEADING_OVERLAP = 52;
const HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm;

export interface DetailLayoutHandle {
  /** Brings the top of `view` to just below the header. */
  scrollToView(view: View): void;
}

interface Props {
  entry: FieldbookEntry;
  headerActions: ReactNode;
  /** Overlaps the bottom of the photo. */
  heading: ReactNode;
  footer?: ReactNode;
  ref?: Ref<DetailLayoutHandle>;
  children: ReactNode;
}

/** The frame of a draft or record: photos on top, and the disclaimer last in every state. */
export function DetailLayout({
  entry,
  headerActions,
  heading,
  footer,
  ref,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { photos, title } = entry;
  const pagerHeight = Math.round(useWindowDimensions().height * PAGER_HEIGHT_FRACTION);
  const headerBottom = insets.top + HEADER_HEIGHT;
  const headingTop = photos.length > 0 ? pagerHeight - HEADING_OVERLAP : headerBottom + spacing.lg;
  const contentSpacing = {
    marginTop: photos.length > 0 ? -HEADING_OVERLAP : headingTop,
    paddingBottom: spacing.lg + (footer ? 0 : insets.bottom),
  };

  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        const y = headingTop + top - headerBottom - spacing.sm;
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
  }));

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
        {photos.length > 0 && (
          <PhotoPager photos={photos} height={pagerHeight} onIndexChange={setPhotoIndex} />
        )}
        <View ref={contentRef} style={[styles.content, contentSpacing]}>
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
