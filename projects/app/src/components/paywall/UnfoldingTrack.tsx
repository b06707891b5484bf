import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme/useTheme';
import { SILHOUETTE_PATHS } from '../aircraft/silhouettePaths';

/** A climb-out that loops back on itself, a piece for each altitude band. */
const TRACK_PIECES = [
  'M18 172 Q50 170 78 161',
  'M78 161 Q120 147 160 134',
  'M160 134 C205 119 214 82 200 60',
  'M200 60 C184 35 138 40 130 74',
  'M130 74 C122 108 160 128 204 119',
  'M204 119 Q240 111 266 88',
];
const RING_RADII = [36, 66, 96];

export function UnfoldingTrack() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.space}>
      <Svg viewBox="0 0 340 200" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={168}
            cy={98}
            r={radius}
            fill={colors.accent}
            fillOpacity={0.05}
            stroke={colors.border}
          />
        ))}
        {TRACK_PIECES.map((piece, band) => (
          <Path
            key={piece}
            d={piece}
            fill="none"
            stroke={colors.altitude[band]}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
        <Circle cx={18} cy={172} r={6} fill={colors.ground} stroke={colors.text} strokeWidth={3} />
        <Path
          d={SILHOUETTE_PATHS.widebody}
          fill={colors.text}
          transform="translate(293 64) rotate(48) scale(0.62)"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ space: { flexGrow: 1, minHeight: 56 } });
