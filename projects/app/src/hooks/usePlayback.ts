import { useSyncExternalStore } from 'react';
import type { Playback, PlaybackState } from '../lib/replay/playback';

/** One value of the playback. The caller renders again only when that value changes. */
export function usePlayback<T extends number | boolean>(
  playback: Playback,
  pick: (state: PlaybackState) => T,
): T {
  return useSyncExternalStore(playback.subscribe, () => pick(playback.getState()));
}

/** The playhead, to the second. */
export function usePlayheadS(playback: Playback): number {
  return usePlayback(playback, ({ timeS }) => Math.round(timeS));
}
