import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, for what must be drawn to fit it. It is 0 until the view's `onLayout` has first run. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A hidden screen may measure nothing; its drawing is kept for when it returns.
  return [width, ({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)];
}
