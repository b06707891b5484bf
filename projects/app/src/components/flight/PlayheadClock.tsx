import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayheadS } from '../../hooks/usePlayback';
import type { Replay } from '../../hooks/useReplay';
import { useWording } from '../../hooks/useWording';
import { clockTime } from '../../lib/clockTime';
import { momentAt } from '../../lib/replay/moment';
import { wholeStretch } from '../../lib/replay/stretch';
import { Text } from '../ui/Text';

/** The playhead's time of day, and where that falls in the flight. */
export function PlayheadClock({ replay: { track, event, playback } }: { replay: Replay }) {
  const { t } = useTranslation('flight');
  const wording = useWording();
  const timeS = usePlayheadS(playback);

  function describe(): string {
    const { startS, endS } = wholeStretch(track);
    if (timeS === event?.eventTime) return t('replay.atEvent');
    if (momentAt(track, timeS).inGap) return t('replay.gap');
    if (timeS >= endS) return t('replay.last');
    if (timeS <= startS) return t('replay.first');
    if (!event) return t('replay.elapsed', { duration: wording.duration(timeS - startS) });
    const duration = wording.duration(Math.abs(timeS - event.eventTime));
    return t(timeS < event.eventTime ? 'replay.before' : 'replay.after', { duration });
  }

  return (
    <View accessible style={styles.clock}>
      <Text testID="playhead-time" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {clockTime(timeS, 'second')}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {describe()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ clock: { flex: 1 } });
