import { useState, type ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { colors } from '@/src/theme';

/** On Android, the scroll view passes itself in as `children`, with its `style`. */
interface Props extends Pick<ViewProps, 'children' | 'style'> {
  /** Reports its own failure, and never rejects. */
  onRefresh: () => Promise<unknown>;
}

export function PullToRefresh({ onRefresh, ...viewProps }: Props): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  // RefreshControl stops the native spinner unless `refreshing` is true in the very next render.
  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
