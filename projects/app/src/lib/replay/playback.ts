import { clampTo, shareOf, type Stretch } from './stretch';

export const REPLAY_SPEEDS = [1, 4, 16] as const;

export interface PlaybackState {
  timeS: number;
  playing: boolean;
  speed: (typeof REPLAY_SPEEDS)[number];
}

/** Frames stop while the app is in the background, and that time is not played. */
const MAX_FRAME_MS = 250;
/** An event at the landing leaves only the roll-out ahead, so from this share of the stretch on, Play starts over. */
const START_OVER_FROM = 0.97;

/**
 * The playhead. It changes every frame, so it lives outside React and only its subscribers render.
 * Left at the end of a live track, it keeps to that end; anywhere else, new points do not move it.
 */
export function createPlayback(startAt: number | 'live') {
  const listeners = new Set<(movedByUser: boolean) => void>();
  let state: PlaybackState = { timeS: startAt === 'live' ? 0 : startAt, playing: false, speed: 16 };
  let stretch: Stretch = { startS: state.timeS, endS: state.timeS };
  let endsLive = false;
  let keepsToEnd = startAt === 'live';
  let frameRequest = 0;

  function update(change: Partial<PlaybackState>, movedByUser = false): void {
    state = { ...state, ...change };
    for (const listener of listeners) listener(movedByUser);
  }

  function moveTo(timeS: number, playing: boolean): void {
    keepsToEnd = endsLive && timeS >= stretch.endS;
    update({ timeS, playing }, true);
  }

  function playFrom(previousMs?: number): void {
    frameRequest = requestAnimationFrame((nowMs) => {
      const elapsedS = Math.min(MAX_FRAME_MS, nowMs - (previousMs ?? nowMs)) / 1000;
      const timeS = clampTo(stretch, state.timeS + elapsedS * state.speed);
      moveTo(timeS, timeS < stretch.endS);
      if (state.playing) playFrom(nowMs);
    });
  }

  return {
    getState: () => state,
    subscribe: (listener: (movedByUser: boolean) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    play: () => {
      if (state.playing) return;
      moveTo(shareOf(stretch, state.timeS) < START_OVER_FROM ? state.timeS : stretch.startS, true);
      playFrom();
    },
    pause: () => {
      cancelAnimationFrame(frameRequest);
      update({ playing: false });
    },
    /** Pauses there. The moment may lie in a stretch that is about to be set. */
    seek: (timeS: number) => {
      cancelAnimationFrame(frameRequest);
      moveTo(timeS, false);
    },
    keepToEnd: () => void (keepsToEnd = true),
    setSpeed: (speed: PlaybackState['speed']) => update({ speed }),
    setStretch: (next: Stretch, nextEndsLive: boolean) => {
      [stretch, endsLive] = [next, nextEndsLive];
      update({ timeS: keepsToEnd ? next.endS : clampTo(next, state.timeS) });
      keepsToEnd &&= endsLive;
    },
  };
}
export type Playback = ReturnType<typeof createPlayback>;
