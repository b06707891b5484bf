import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const STOP = { lowered: 0, resting: 1, expanded: 2 };
export const HANDLE_HEIGHT = 16;

/** However large the text, the map keeps the rest. */
const MAX_RESTING_SHARE = 0.66;
const GAP_UNDER_TOP_BAR = 8;

const heightOf = ({ nativeEvent }: LayoutChangeEvent) => Math.round(nativeEvent.layout.height);

/** The sheet's three heights, which follow from its content: the headline alone, the replay too, and everything. */
export function useSheetStops(screenHeight: number, topBarBottom: number) {
  const { bottom } = useSafeAreaInsets();
  const top = useSharedValue(screenHeight);
  const [current, setCurrent] = useState(STOP.resting);
  const [headlineHeight, setHeadlineHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState<number | null>(null);

  const chrome = HANDLE_HEIGHT + bottom;
  const resting = Math.round(
    Math.min(chrome + (summaryHeight ?? screenHeight / 2), screenHeight * MAX_RESTING_SHARE),
  );
  const lowered = Math.min(chrome + headlineHeight, resting - 1);
  const expanded = screenHeight - topBarBottom - GAP_UNDER_TOP_BAR;

  return {
    heights: useMemo(() => [lowered, resting, expanded], [lowered, resting, expanded]),
    resting,
    loweredBy: current === STOP.lowered ? resting - lowered : 0,
    isMeasured: summaryHeight !== null,
    /** The sheet's upper edge, as it moves. */
    top,
    current,
    setCurrent: (index: number) => setCurrent(index),
    measureHeadline: (event: LayoutChangeEvent) => heightOf(event) > 0 && setHeadlineHeight(heightOf(event)),
    measureSummary: (event: LayoutChangeEvent) => heightOf(event) > 0 && setSummaryHeight(heightOf(event)),
  };
}
export type SheetStops = ReturnType<typeof useSheetStops>;
