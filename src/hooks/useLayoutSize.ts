import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured dimension, 0 before layout, and the `onLayout` handler for it. */
export function useLayoutSize(
  dimension: 'width' | 'height',
): [number, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view in an inactive screen reports 0, which would unmount content that needs a size.
    if (layout[dimension] > 0) setSize(layout[dimension]);
  }

  return [size, handleLayout];
}
