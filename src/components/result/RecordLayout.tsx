import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { colors, spacing } from '@/src/theme';
import { STAGES } from '../ui/StageProgress';
import { StageBar, type Stage } from './StageBar';

/** A stage becomes current this far before its top reaches the stage bar. */
const STAGE_THRESHOLD = 120;

export interface RecordLayoutHandle {
  scrollToTop(): void;
  scrollToStage(stage: Stage): void;
  /** Brings `view`, a descendant of `children`, to just below the stage bar. */
  scrollToView(view: View): void;
}

interface Props {
  header: ReactNode;
  /** The photos and the summary. */
  top: ReactNode;
  hasStageBar: boolean;
  observationStage: ReactNode;
  interpretationStage: ReactNode;
  /** The verification stage, and all that follows it. */
  children: ReactNode;
  footer: ReactNode;
  ref: Ref<RecordLayoutHandle>;
}

/** One scrolling page, with a stage bar that sticks below the header. */
export function RecordLayout({
  header,
  top,
  hasStageBar,
  observationStage,
  interpretationStage,
  children,
  footer,
  ref,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const verificationRef = useRef<View>(null);
  const [currentStage, setCurrentStage] = useState<Stage>('observation');
  const [topSize, handleTopLayout] = useLayoutSize();
  const [observationSize, handleObservationLayout] = useLayoutSize();
  const [interpretationSize, handleInterpretationLayout] = useLayoutSize();
  const stageOffsets: Record<Stage, number> = {
    observation: topSize.height,
    interpretation: topSize.height + observationSize.height,
    verification: topSize.height + observationSize.height + interpretationSize.height,
  };

  function scrollToOffset(y: number): void {
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function scrollToStage(stage: Stage): void {
    scrollToOffset(stageOffsets[stage]);
  }

  function updateStage({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    // A short last stage never reaches the stage bar.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const position = isAtEnd ? contentSize.height : contentOffset.y + STAGE_THRESHOLD;
    setCurrentStage(STAGES.findLast((stage) => stageOffsets[stage] <= position) ?? 'observation');
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollToOffset(0),
    scrollToStage,
    scrollToView(view) {
      if (!verificationRef.current) return;
      view.measureLayout(verificationRef.current, (_left, viewTop) =>
        scrollToOffset(stageOffsets.verification + viewTop - spacing.sm),
      );
    },
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <ScrollView
        ref={scrollRef}
        testID="record-scroll-view"
        stickyHeaderIndices={[1]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateStage(nativeEvent)}
        contentContainerStyle={{ paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }}
      >
        <View testID="record-top" onLayout={handleTopLayout}>
          {top}
        </View>
        <View>
          {hasStageBar && <StageBar currentStage={currentStage} onSelect={scrollToStage} />}
        </View>
        <View onLayout={handleObservationLayout} style={styles.stage}>
          {observationStage}
        </View>
        <View onLayout={handleInterpretationLayout} style={styles.stage}>
          {interpretationStage}
        </View>
        <View ref={verificationRef} style={styles.stage}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  stage: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
