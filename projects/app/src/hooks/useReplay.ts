import { fromTrackRow } from '@oddtrack/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { chaptersOf, type Chapter } from '../lib/replay/chapters';
import { leadEventOf } from '../lib/replay/leadEvent';
import { createPlayback } from '../lib/replay/playback';
import { clampTo, eventStretch, includes, wholeStretch } from '../lib/replay/stretch';
import type { FlightRecord } from './queries/useFlight';
import { useWording } from './useWording';

/** What the graph and the map show: the minutes around one event, or everything. */
type Scope = 'event' | 'flight';

/** The state that the map, the scrubber and the story share. */
export function useReplay({ flight, events, track: rows }: FlightRecord, openedEventId?: string) {
  const wording = useWording();
  const track = useMemo(() => rows.map(fromTrackRow), [rows]);

  const [eventId, setEventId] = useState(openedEventId);
  const [chosenScope, setScope] = useState<Scope>(openedEventId === undefined ? 'flight' : 'event');
  const event = events.find(({ id }) => id === eventId) ?? leadEventOf(events);
  const scope = event ? chosenScope : 'flight';
  const chapters = useMemo(
    () => chaptersOf(flight, events, track, wording, event?.id),
    [flight, events, track, wording, event],
  );
  const stretch = useMemo(
    () => (event && scope === 'event' ? eventStretch(event, track) : wholeStretch(track)),
    [event, scope, track],
  );
  const endsLive = flight.status === 'airborne' && stretch.endS === track.at(-1)?.t;

  const [playback] = useState(() =>
    createPlayback(scope === 'flight' && endsLive ? 'live' : (event?.eventTime ?? stretch.startS)),
  );
  const hasTrack = track.length > 0;
  useLayoutEffect(() => {
    if (hasTrack) playback.setStretch(stretch, endsLive);
  }, [playback, hasTrack, stretch, endsLive]);
  useFocusEffect(useCallback(() => playback.pause, [playback]));

  const seek = (timeS: number) => playback.seek(hasTrack ? clampTo(wholeStretch(track), timeS) : timeS);

  function jumpTo(chapter: Chapter): void {
    seek(chapter.timeS);
    if (chapter.kind === 'airborne') playback.keepToEnd();
    if (chapter.event) setEventId(chapter.event.id);
    else if (!includes(stretch, chapter.timeS)) setScope('flight');
  }

  function changeScope(next: Scope): void {
    const isPlayheadLeftOut =
      event && next === 'event' && !includes(eventStretch(event, track), playback.getState().timeS);
    if (isPlayheadLeftOut) seek(event.eventTime);
    setScope(next);
  }

  return { flight, track, chapters, event, scope, stretch, endsLive, playback, jumpTo, changeScope };
}
export type Replay = ReturnType<typeof useReplay>;
