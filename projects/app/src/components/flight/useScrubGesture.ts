import { selectionAsync } from 'expo-haptics';
import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Replay } from '../../hooks/useReplay';
import type { Chapter } from '../../lib/replay/chapters';
import { shareOf, timeAt } from '../../lib/replay/stretch';

/** A tap this close to a chapter's mark means that chapter. */
const MARK_REACH = 22;
/** Sideways is a scrub, and up or down belongs to the sheet. */
const SCRUB_AFTER = 4;
const YIELD_AFTER = 12;

interface Layout {
  /** The room to the left of the plot. */
  left: number;
  width: number;
  /** Taps above this, on the graph, go to the very moment and never to a mark. */
  marksTop: number;
}

/** The scrubber's gestures, and how far along the thumb is. The thumb follows a finger on the UI thread. */
export function useScrubGesture({ stretch, playback, jumpTo }: Replay, marks: Chapter[], layout: Layout) {
  const { left, width, marksTop } = layout;
  const playedShare = useSharedValue(shareOf(stretch, playback.getState().timeS));
  const draggedShare = useSharedValue<number | null>(null);
  const share = useDerivedValue(() => draggedShare.get() ?? playedShare.get());

  useLayoutEffect(() => {
    const follow = () => playedShare.set(shareOf(stretch, playback.getState().timeS));
    follow();
    return playback.subscribe(follow);
  }, [playback, playedShare, stretch]);

  const seekShare = (next: number) => playback.seek(timeAt(stretch, next));

  const tapAt = (x: number, y: number) => {
    const distanceTo = ({ timeS }: Chapter) => Math.abs(left + shareOf(stretch, timeS) * width - x);
    const [nearest] = [...marks].sort((a, b) => distanceTo(a) - distanceTo(b));
    if (y >= marksTop && nearest && distanceTo(nearest) <= MARK_REACH) {
      void selectionAsync();
      jumpTo(nearest);
    } else {
      seekShare(clamp((x - left) / width, 0, 1));
    }
  };

  const drag = Gesture.Pan()
    .activeOffsetX([-SCRUB_AFTER, SCRUB_AFTER])
    .failOffsetY([-YIELD_AFTER, YIELD_AFTER])
    .onUpdate(({ x }) => {
      const next = clamp((x - left) / width, 0, 1);
      draggedShare.set(next);
      scheduleOnRN(seekShare, next);
    })
    .onFinalize(() => draggedShare.set(null));
  const tap = Gesture.Tap()
    .maxDistance(YIELD_AFTER)
    .onEnd(({ x, y }) => scheduleOnRN(tapAt, x, y));

  return { gesture: Gesture.Race(drag, tap), share };
}
