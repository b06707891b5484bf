import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Replay } from '../../hooks/useReplay';
import type { Size } from '../../lib/boxes';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { PlayControls } from './PlayControls';
import { Readouts } from './Readouts';
import { Scrubber } from './Scrubber';

const SCRUBBER_SHARE_OF_SCREEN = 0.1;
const MIN_SCRUBBER_HEIGHT = 64;
/** The readouts and the controls. A track that is on its way has the same room kept for it, so that nothing jumps. */
const HEIGHT_AROUND_SCRUBBER = 95;

export type TrackStatus = 'loaded' | 'loading' | 'unreachable';

interface Props {
  replay: Replay;
  screen: Size;
  status: TrackStatus;
}

export function ReplayPanel({ replay, screen, status }: Props) {
  const { t } = useTranslation('flight');
  const styles = useStyles();
  const scrubberHeight = Math.max(MIN_SCRUBBER_HEIGHT, Math.round(screen.height * SCRUBBER_SHARE_OF_SCREEN));

  if (replay.track.length === 0) {
    return (
      <View style={[styles.panel, styles.empty, { minHeight: scrubberHeight + HEIGHT_AROUND_SCRUBBER }]}>
        {status === 'loading' ? (
          <Spinner size="small" />
        ) : (
          <Text variant="caption" tone="muted" style={styles.reason}>
            {t(status === 'loaded' ? 'replay.noPositions' : 'replay.notSaved')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <Readouts track={replay.track} playback={replay.playback} />
      <Scrubber replay={replay} width={screen.width - 2 * GUTTER} height={scrubberHeight} />
      <PlayControls replay={replay} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: 7, marginTop: 12 },
  empty: {
    justifyContent: 'center',
    padding: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  reason: { textAlign: 'center' },
}));
