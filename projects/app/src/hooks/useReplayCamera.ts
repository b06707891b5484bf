import { useEffect, useRef, useState } from 'react';
import { frameAround, frameCentredOn, isInFrame, type Insets } from '../components/map/framing';
import type { MapFrame } from '../components/map/scene';
import type { Size } from '../lib/boxes';
import { momentAt } from '../lib/replay/moment';
import { subjectOf } from '../lib/replay/subject';
import type { Replay } from './useReplay';

export interface MapRoom {
  screen: Size;
  /** The height of the controls along the top. */
  topHeight: number;
  /** The height of the sheet and what rides on it, at rest. */
  coveredHeight: number;
  /** How far the sheet has been pulled down from there. */
  loweredBy: number;
}

/** Room around the track. The event's pin stands above its point. */
const FRAMING_MARGIN: Insets = { top: 52, right: 40, bottom: 34, left: 40 };
/** The map follows an aircraft that comes closer than this to an edge. */
const SIGHT_MARGIN: Insets = { top: 12, right: 12, bottom: 0, left: 12 };

function insetsOf(
  { topHeight, loweredBy }: Pick<MapRoom, 'topHeight' | 'loweredBy'>,
  margin: Insets,
): Insets {
  return { ...margin, top: margin.top + topHeight, bottom: margin.bottom - loweredBy };
}

/** Frames whatever the user asks to see, and keeps a replayed aircraft in sight. New points never move the map. */
export function useReplayCamera({ track, event, scope, stretch, endsLive, playback }: Replay, room: MapRoom) {
  const { screen, topHeight, coveredHeight, loweredBy } = room;
  const request = [
    scope,
    scope === 'event' && event?.id,
    track.length > 0,
    screen.width,
    screen.height,
  ].join();

  function frameSubject() {
    const view = { width: screen.width, height: screen.height - coveredHeight };
    const points = subjectOf(track, stretch, endsLive, event);
    return { request, view, coveredHeight, frame: frameAround(points, view, insetsOf(room, FRAMING_MARGIN)) };
  }
  const [camera, setCamera] = useState(frameSubject);
  if (camera.request !== request) setCamera(frameSubject());

  const { frame, view } = camera;
  const shown = useRef(frame);
  useEffect(() => void (shown.current = frame), [frame]);

  useEffect(() => {
    const insets = insetsOf({ topHeight, loweredBy }, SIGHT_MARGIN);
    return playback.subscribe((movedByUser) => {
      if (!movedByUser || track.length === 0) return;
      const aircraft = momentAt(track, playback.getState().timeS);
      if (isInFrame(aircraft, shown.current, view, insets)) return;
      const following = frameCentredOn(aircraft, shown.current.lonSpanDeg, view, insets);
      shown.current = following;
      setCamera((current) => ({ ...current, frame: following }));
    });
  }, [playback, track, view, topHeight, loweredBy]);

  return {
    frame,
    coveredHeight: camera.coveredHeight,
    onSettled: (settled: MapFrame) => void (shown.current = settled),
    reframe: () => setCamera(frameSubject()),
  };
}
