import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback';
import type { Replay } from '../../hooks/useReplay';
import { REPLAY_SPEEDS } from '../../lib/replay/playback';
import { MIN_TARGET, RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Segmented } from '../ui/Segmented';
import { Tappable } from '../ui/Tappable';
import { PlayheadClock } from './PlayheadClock';

export function PlayControls({ replay }: { replay: Replay }) {
  const { t } = useTranslation('flight');
  const styles = useStyles();
  const colors = useColors();
  const { playback } = replay;
  const playing = usePlayback(playback, (state) => state.playing);
  const speed = usePlayback(playback, (state) => state.speed);
  const Icon = playing ? Pause : Play;

  return (
    <View style={styles.controls}>
      <Tappable
        haptic
        aria-label={t(playing ? 'replay.pause' : 'replay.play')}
        onPress={playing ? playback.pause : playback.play}
        style={styles.play}
      >
        <Icon size={18} color={colors.onAccent} fill={colors.onAccent} />
      </Tappable>
      <PlayheadClock replay={replay} />
      <Segmented
        label={t('replay.speed')}
        options={REPLAY_SPEEDS.map((value) => ({ value, label: t('replay.times', { speed: value }) }))}
        value={speed}
        onChange={playback.setSpeed}
        style={styles.speeds}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  speeds: { width: REPLAY_SPEEDS.length * (MIN_TARGET + 2) },
}));
