import type { Silhouette, TrackPoint } from '@oddtrack/shared';
import { momentAt } from '../../lib/replay/moment';
import type { Playback } from '../../lib/replay/playback';
import type { MapAircraft, Pose } from '../map/scene';

export function replayedAircraft(
  silhouette: Silhouette,
  track: TrackPoint[],
  playback: Playback,
): MapAircraft {
  let latest: { timeS: number; pose: Pose } | undefined;

  function getPose(): Pose {
    const { timeS } = playback.getState();
    if (latest?.timeS !== timeS) {
      const { lat, lon, headingDeg } = momentAt(track, timeS);
      // A balloon is drawn from the side, and stays upright.
      latest = { timeS, pose: { lat, lon, headingDeg: silhouette === 'balloon' ? 0 : headingDeg } };
    }
    return latest.pose;
  }
  return { silhouette, getPose, subscribe: playback.subscribe };
}
