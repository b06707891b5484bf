import type { Silhouette } from '@oddtrack/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/useTheme';
import { AircraftSilhouette } from '../aircraft/AircraftSilhouette';
import type { MarkerBox } from './scene';

export const AIRCRAFT_BOX: MarkerBox = { width: 38, height: 38, anchorY: 0.5, layer: 3 };

/** The replayed aircraft, nose up. Each map turns and places it. */
export const AircraftGlyph = memo(function AircraftGlyph({ silhouette }: { silhouette: Silhouette }) {
  const colors = useColors();
  return (
    <View testID="aircraft-marker" aria-hidden>
      <AircraftSilhouette
        silhouette={silhouette}
        size={AIRCRAFT_BOX.width}
        color={colors.text}
        haloColor={colors.card}
      />
    </View>
  );
});
