import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../lib/boxes';

/** A view's size, for what must be drawn to fit it. `guess` stands until the view's `onLayout` has first run. */
export function useSize(
  guess: Size = { width: 0, height: 0 },
): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(guess);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen may measure nothing; its drawing is kept for when it returns.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onLayout];
}
