import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FlightRecord } from '../../hooks/queries/useFlight';
import { useReplay } from '../../hooks/useReplay';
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
  /** The record was made from a card, and has no track yet. */
  isPreview?: boolean;
  unreachable: boolean;
}

export function FlightDetail({ record, eventId, isPreview = false, unreachable }: Props) {
  const styles = useStyles();
  const wording = useWording();
  const screen = useSafeAreaFrame();
  const topBarBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const stops = useSheetStops(screen.height, topBarBottom);
  const replay = useReplay(record, eventId);
  const { flight, sources } = record;
  const topHeight = topBarBottom + (unreachable ? BANNER_ROOM : 0);
  const awaited = unreachable ? 'unreachable' : 'loading';

  return (
    <View testID="flight-detail" style={styles.screen}>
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
        composeShareText={() => shareText({ flight, event: replay.event, sources }, wording)}
      />
      <FlightSheet
        replay={replay}
        sources={sources}
        trackStatus={isPreview ? awaited : 'loaded'}
        live={flight.status === 'airborne' && !unreachable}
        screen={screen}
        stops={stops}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.ground } }));
