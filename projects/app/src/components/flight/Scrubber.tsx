import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Replay } from '../../hooks/useReplay';
import { includes, shareOf } from '../../lib/replay/stretch';
import { GUTTER, MIN_TARGET } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { chapterLook } from './chapterLook';
import { ProfileGraph } from './ProfileGraph';
import { ScrubberSlider } from './ScrubberSlider';
import { useScrubGesture } from './useScrubGesture';

const THUMB_SIZE = 18;
const MARK_SIZE = 12;
/** The share of the graph that the vertical rate takes. */
const RATE_SHARE = 0.3;

interface Props {
  replay: Replay;
  width: number;
  height: number;
}

/** The graph and the rail under it are one control: a drag anywhere on them moves the playhead. */
export function Scrubber({ replay, width, height }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { track, chapters, event, stretch, playback } = replay;
  const graphHeight = height - THUMB_SIZE;
  const rateHeight = Math.round(graphHeight * RATE_SHARE);
  const marks = chapters.filter(({ timeS }) => includes(stretch, timeS));
  const { gesture, share } = useScrubGesture(replay, marks, {
    left: GUTTER,
    width,
    marksTop: height - MIN_TARGET,
  });
  const atPlayhead = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));

  return (
    <ScrubberSlider stretch={stretch} playback={playback}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.reach}>
          <View style={styles.plot}>
            <ProfileGraph
              track={track}
              stretch={stretch}
              event={event}
              width={width}
              mainHeight={graphHeight - rateHeight}
              rateHeight={rateHeight}
            />
            <View style={styles.rail} />
            {marks.map((chapter) => (
              <View
                key={chapter.id}
                testID="chapter-mark"
                style={[
                  styles.mark,
                  {
                    left: shareOf(stretch, chapter.timeS) * width,
                    backgroundColor: chapterLook(chapter, colors).color,
                  },
                ]}
              />
            ))}
            <Animated.View style={[styles.playhead, atPlayhead]}>
              <View style={styles.needle} />
              <View style={styles.thumb} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </ScrubberSlider>
  );
}

const useStyles = themedStyles((colors) => ({
  // It reaches into the gutters, so that a thumb at either end can still be caught.
  reach: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER, cursor: 'pointer' },
  plot: { pointerEvents: 'none' },
  rail: { height: 4, marginVertical: (THUMB_SIZE - 4) / 2, borderRadius: 2, backgroundColor: colors.border },
  mark: {
    position: 'absolute',
    bottom: (THUMB_SIZE - MARK_SIZE) / 2,
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  playhead: { position: 'absolute', top: 0, bottom: 0, left: -THUMB_SIZE / 2, alignItems: 'center' },
  needle: { flex: 1, width: 1.5, borderRadius: 1, backgroundColor: colors.text },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 5,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
