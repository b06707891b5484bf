import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import { useWording } from '../../hooks/useWording';
import type { Box } from '../../lib/boxes';
import type { ScopeFace } from '../../lib/scopeFace';
import { LABEL_TYPE } from '../../lib/scopePlots';
import { FONT } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { strokesPath } from './strokesPath';

const BEARINGS_DEG = Array.from({ length: 35 }, (_, index) => (index + 1) * 10);

/** Range rings and bearing marks, on a veil that quiets the map but spares its logo in the corner. */
export const ScopeRings = memo(function ScopeRings({ face }: { face: ScopeFace }) {
  const { t } = useTranslation('radar');
  const colors = useColors();
  const wording = useWording();
  const { size, radius, centre, pointAt } = face;
  const around = { cx: centre.x, cy: centre.y };
  const marks = strokesPath(
    BEARINGS_DEG.map((deg) => ({
      from: pointAt(deg, radius),
      to: pointAt(deg, radius + (deg % 30 === 0 ? 8 : 4)),
    })),
  );

  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="veil" {...around} r={size * Math.SQRT1_2} gradientUnits="userSpaceOnUse">
          <Stop offset={0.72} stopColor={colors.card} stopOpacity={0.4} />
          <Stop offset={0.95} stopColor={colors.card} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={size} height={size} fill="url(#veil)" />
      <Circle {...around} r={radius} fill={colors.card} fillOpacity={0.3} />
      <Path d={marks} stroke={colors.accent} strokeOpacity={0.55} />
      {face.rings.map(({ distanceKm, radius: r, label }) => (
        <G key={distanceKm}>
          <Circle
            {...around}
            r={r}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={r === radius ? 0.55 : 0.3}
          />
          <Rect
            {...label}
            x={label.x - label.width / 2}
            y={label.y - label.height / 2}
            rx={label.height / 2}
            fill={colors.card}
          />
          <Caption box={label} color={colors.accent} text={wording.range(distanceKm)} />
        </G>
      ))}
      <Caption box={face.north} color={colors.text} text={t('north')} />
      <Circle {...around} r={4.5} fill={colors.accent} stroke={colors.card} strokeWidth={2} />
    </Svg>
  );
});

function Caption({ box, color, text }: { box: Box; color: string; text: string }) {
  const { fontSize } = LABEL_TYPE;
  return (
    <Text
      x={box.x}
      y={box.y + fontSize * 0.35}
      textAnchor="middle"
      fontFamily={FONT.bold}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
}
