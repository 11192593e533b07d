import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/src/lib/investigations/marks';

/** Returns a view's size, which is 0 × 0 until it is laid out, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
