import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { colors } from '@/src/theme';

/** On Android, the scroll view passes itself in as `children`, with its `style`. */
interface Props extends Pick<ViewProps, 'children' | 'style'> {
  /** Reports its own failure, and never rejects. */
  onRefresh: () => Promise<unknown>;
}

export function PullToRefresh({ onRefresh, ...viewProps }: Props): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: () => onRefresh() });
  return (
    <RefreshControl
      {...viewProps}
      refreshing={isPending}
      onRefresh={mutate}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
