import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ViewSize } from '@/lib/mapCamera';

/** Returns a view's size and its `onLayout` handler. The empty layout of an undisplayed screen is ignored. */
export function useMeasuredSize(
  initialSize: ViewSize = { width: 0, height: 0 },
): [size: ViewSize, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
