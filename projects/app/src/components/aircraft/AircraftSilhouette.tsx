import type { Silhouette } from '@oddtrack/shared';
import Svg, { Path } from 'react-native-svg';
import { SILHOUETTE_PATHS } from './silhouettePaths';

interface Props {
  silhouette: Silhouette;
  size: number;
  color: string;
  /** An outline that lifts the shape off a map. */
  haloColor?: string;
}

export function AircraftSilhouette({ silhouette, size, color, haloColor }: Props) {
  const outline = SILHOUETTE_PATHS[silhouette];
  return (
    <Svg width={size} height={size} viewBox="-56 -56 112 112">
      {haloColor !== undefined && (
        <Path d={outline} fill={haloColor} stroke={haloColor} strokeWidth={11} strokeLinejoin="round" />
      )}
      <Path d={outline} fill={color} stroke={color} strokeWidth={1.2} strokeLinejoin="round" />
    </Svg>
  );
}
