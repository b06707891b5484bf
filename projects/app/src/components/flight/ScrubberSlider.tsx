import { TICK_S } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { View, type NativeSyntheticEvent, type ViewProps } from 'react-native';
import { usePlayheadS } from '../../hooks/usePlayback';
import { clockTime } from '../../lib/clockTime';
import type { Playback } from '../../lib/replay/playback';
import { clampTo, type Stretch } from '../../lib/replay/stretch';

const STEPS_END_TO_END = 40;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_INPUT: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/** The scrubber as a screen reader and a keyboard meet it. */
export function ScrubberSlider({
  stretch,
  playback,
  ...props
}: ViewProps & { stretch: Stretch; playback: Playback }) {
  const { t } = useTranslation('flight');
  const timeS = clampTo(stretch, usePlayheadS(playback));
  const lengthS = stretch.endS - stretch.startS;

  function step(input: string): void {
    const steps = STEPS_BY_INPUT[input];
    if (steps) playback.seek(clampTo(stretch, timeS + steps * Math.max(TICK_S, lengthS / STEPS_END_TO_END)));
  }
  // React Native's types leave out key events.
  const keyboard = {
    onKeyDown: ({ nativeEvent }: NativeSyntheticEvent<{ key: string }>) => step(nativeEvent.key),
  };

  return (
    <View
      testID="scrubber"
      accessible
      // `role="slider"` would not make it adjustable on iOS.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={t('replay.scrubber')}
      aria-valuemin={0}
      aria-valuemax={lengthS}
      aria-valuenow={timeS - stretch.startS}
      aria-valuetext={clockTime(timeS, 'second')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...keyboard}
      {...props}
    />
  );
}
