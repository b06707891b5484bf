import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FlightRecord } from '../../hooks/queries/useFlight';
import { useReplay } from '../../hooks/useReplay';
import { useSize } from '../../hooks/useSize';
import { useWording } from '../../hooks/useWording';
import { shareText } from '../../lib/shareText';
import { themedStyles } from '../../theme/useTheme';
import { FlightMap } from './FlightMap';
import { FlightSheet } from './FlightSheet';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar';
import { useSheetStops } from './useSheetStops';

/** The room that the offline banner takes from the map. */
const BANNER_ROOM = 52;

interface Props {
  record: FlightRecord;
  /** The event to open on. Without one, the whole flight shows. */
  eventId?: string;
  /** A record made from a card has no track yet. */
  origin: 'server' | 'saved' | 'card';
  unreachable: boolean;
}

export function FlightDetail({ record, eventId, origin, unreachable }: Props) {
  const styles = useStyles();
  const wording = useWording();
  const [screen, onLayout] = useSize(useSafeAreaFrame());
  const topBarBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const stops = useSheetStops(screen.height, topBarBottom);
  const replay = useReplay(record, eventId);
  const { flight, sources } = record;
  const topHeight = topBarBottom + (unreachable ? BANNER_ROOM : 0);
  // A sheet that is first laid out beneath another screen comes to rest at the wrong stop.
  const mayLayOut = useIsFocused() || stops.isMeasured;
  const awaited = unreachable ? 'unreachable' : 'loading';

  return (
    <View testID="flight-detail" onLayout={onLayout} style={styles.screen}>
      {stops.isMeasured && (
        <FlightMap
          replay={replay}
          room={{ screen, topHeight, coveredHeight: stops.resting, loweredBy: stops.loweredBy }}
          sheetTop={stops.top}
        />
      )}
      <TopBar
        replay={replay}
        unreachable={unreachable}
        isUpdating={origin === 'saved' && !unreachable}
        composeShareText={() => shareText({ flight, event: replay.event, sources }, wording)}
      />
      {mayLayOut && (
        <FlightSheet
          replay={replay}
          sources={sources}
          trackStatus={origin === 'card' ? awaited : 'loaded'}
          live={flight.status === 'airborne' && origin !== 'saved' && !unreachable}
          screen={screen}
          stops={stops}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.ground } }));
