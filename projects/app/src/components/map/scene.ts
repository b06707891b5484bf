import type { LatLon, Silhouette } from '@oddtrack/shared';
import type { LucideIcon } from 'lucide-react-native';

export const DASH_PATTERN = [7, 6];
export const REFRAME_MS = 450;

/** No step of a line crosses 180°. */
export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  dashed: boolean;
  /** Narrower than usual where many tracks share a map. */
  width?: number;
}

export const lineWidthOf = ({ width, dashed }: MapLine): number => width ?? (dashed ? 2.5 : 4);

export interface MapPin extends LatLon {
  id: string;
  label: string;
  color: string;
  icon?: LucideIcon;
  /** An airport's code, which hangs under the point. */
  code?: string;
  /** The event that the map is about. It stands above its point, where other pins sit on theirs. */
  featured?: boolean;
  onPress?: () => void;
}

export interface MarkerBox {
  width: number;
  height: number;
  /** How far down the box, from 0 to 1, its point lies. */
  anchorY: number;
  /** A higher layer is drawn on top. */
  layer: number;
}

export interface Pose extends LatLon {
  headingDeg: number;
}

/** The aircraft moves every frame, so it reaches the map by subscription and not through a render. */
export interface MapAircraft {
  silhouette: Silhouette;
  /** The same object until the aircraft moves. */
  getPose: () => Pose;
  subscribe: (onMove: () => void) => () => void;
}

/** What the view shows. Its width sets the scale. The map moves only when it is given another frame object. */
export interface MapFrame {
  centre: LatLon;
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** One scene, which the app computes and every map draws alike. The map fills its parent. */
export interface MapViewProps {
  label: string;
  frame: MapFrame;
  /** How much of the map's foot lies under a sheet. The frame and the map's own logo stay above it. */
  coveredHeight?: number;
  lines?: MapLine[];
  pins?: MapPin[];
  aircraft?: MapAircraft;
  /** False for a map that is only a backdrop. */
  interactive: boolean;
  /** The map has come to rest, whoever moved it. */
  onSettled?: (shown: MapFrame) => void;
}
