import type { LatLon } from '@oddtrack/shared';

export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  dashed: boolean;
}

export interface MapPin extends LatLon {
  id: string;
  label: string;
  color: string;
  onPress?: () => void;
}

/** What the whole view shows. The map moves only when it is given another frame object. */
export interface MapFrame {
  centre: LatLon;
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** One scene, which the app computes and every map draws alike. The map fills its parent. */
export interface MapViewProps {
  label: string;
  frame: MapFrame;
  lines?: MapLine[];
  pins?: MapPin[];
  /** False for a map that is only a backdrop. */
  interactive: boolean;
}
