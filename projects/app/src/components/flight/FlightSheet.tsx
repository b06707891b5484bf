import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import type { SourceCredit } from '@oddtrack/shared';
import { useDeferredValue, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Replay } from '../../hooks/useReplay';
import type { Size } from '../../lib/boxes';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Evidence } from './Evidence';
import { Facts } from './Facts';
import { Headline } from './Headline';
import { AircraftParticulars, TrackParticulars } from './Particulars';
import { ReplayPanel, type TrackStatus } from './ReplayPanel';
import { SheetFooter } from './SheetFooter';
import { Story } from './Story';
import { HANDLE_HEIGHT, STOP, type SheetStops } from './useSheetStops';

/** A drag moves the sheet only once it is clearly not a scrub. */
const DRAG_AFTER: [number, number] = [-12, 12];

interface Props {
  replay: Replay;
  sources: SourceCredit[];
  trackStatus: TrackStatus;
  live: boolean;
  screen: Size;
  stops: SheetStops;
}

/** At rest it shows the event and its replay. The story, the evidence and the aircraft follow as it is pulled up. */
export function FlightSheet({ replay, sources, trackStatus, live, screen, stops }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  // What lies below the screen's edge waits, so that the screen opens sooner.
  const hasOpened = useDeferredValue(stops.isMeasured, false);
  const { flight, event, track } = replay;
  const isExpanded = stops.current === STOP.expanded;

  function showMap(): void {
    scroller.current?.scrollTo({ y: 0, animated: false });
    sheet.current?.snapToIndex(STOP.resting);
  }

  return (
    <BottomSheet
      ref={sheet}
      index={STOP.resting}
      snapPoints={stops.heights}
      animatedPosition={stops.top}
      onChange={stops.setCurrent}
      enableDynamicSizing={false}
      animateOnMount={false}
      activeOffsetY={DRAG_AFTER}
      handleComponent={Handle}
      backgroundComponent={Background}
      // By default the whole sheet is one slider to a screen reader, which hides its contents.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        ref={scroller}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View onLayout={stops.measureSummary}>
          <View onLayout={stops.measureHeadline}>
            <Headline flight={flight} event={event} live={live} />
          </View>
          <Facts flight={flight} event={event} />
          <ReplayPanel replay={replay} screen={screen} status={trackStatus} />
          <SheetFooter
            sources={sources}
            isExpanded={isExpanded}
            onToggle={isExpanded ? showMap : () => sheet.current?.expand()}
          />
        </View>
        {hasOpened && (
          <View style={[styles.details, { paddingTop: bottom, paddingBottom: bottom + GUTTER }]}>
            <Story
              replay={replay}
              onJump={(chapter) => {
                replay.jumpTo(chapter);
                showMap();
              }}
            />
            {event && <Evidence event={event} flight={flight} />}
            <AircraftParticulars flight={flight} />
            {track.length > 0 && <TrackParticulars track={track} sources={sources} />}
          </View>
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, 0 -4px 20px rgba(8, 11, 18, 0.12)`,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.muted, opacity: 0.4 },
  content: { paddingHorizontal: GUTTER },
  details: { gap: 24, marginTop: 8 },
}));
