import { colors, FADE_DURATION_MS } from '.';

export const STACK_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  animationDuration: FADE_DURATION_MS,
  contentStyle: { backgroundColor: colors.page },
} as const;
