import type { FlightEvent, TrackPoint } from '@oddtrack/shared';
import { memo, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { profileOf, type ProfileSize } from '../../lib/replay/profile';
import { shareOf, type Stretch } from '../../lib/replay/stretch';
import { ALTITUDE_BAND_FLOORS_FT, altitudeColor } from '../../theme/altitudeBands';
import { useColors } from '../../theme/useTheme';

/** Two minutes of a ten-hour flight would otherwise be too thin to see. */
const MIN_SHADE_WIDTH = 6;

interface Props extends ProfileSize {
  track: TrackPoint[];
  stretch: Stretch;
  /** The stretch that met its rule is shaded. */
  event: FlightEvent | undefined;
}

export const ProfileGraph = memo(function ProfileGraph({ track, stretch, event, ...size }: Props) {
  const colors = useColors();
  const rampId = `ramp${useId().replace(/\W/g, '')}`;
  const { width, mainHeight, rateHeight } = size;
  const height = mainHeight + rateHeight;
  const profile = profileOf(track, stretch, size);

  // Two stops at each band's floor make a hard edge.
  const stops = ALTITUDE_BAND_FLOORS_FT.flatMap((floorFt) => {
    const offset = Math.max(0, Math.min(1, 1 - profile.yOfAltitude(floorFt) / height));
    return [floorFt - 1, floorFt].map((altFt) => (
      <Stop key={altFt} offset={offset} stopColor={altitudeColor(colors, altFt)} />
    ));
  });

  function shade({ windowStart, windowEnd, family }: FlightEvent) {
    const [left, right] = [shareOf(stretch, windowStart) * width, shareOf(stretch, windowEnd) * width];
    const shadeWidth = Math.max(MIN_SHADE_WIDTH, right - left);
    const box = { x: (left + right - shadeWidth) / 2, width: shadeWidth, height, rx: 3 };
    return <Rect testID="evidence-stretch" {...box} fill={colors.family[family]} fillOpacity={0.11} />;
  }

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={rampId} gradientUnits="userSpaceOnUse" x1={0} y1={height} x2={0} y2={0}>
          {stops}
        </LinearGradient>
      </Defs>
      {event && shade(event)}
      <Line x2={width} y1={mainHeight} y2={mainHeight} stroke={colors.border} />
      <Line x2={width} y1={profile.levelY} y2={profile.levelY} stroke={colors.muted} strokeOpacity={0.35} />
      <Path d={profile.altitudeArea} fill={`url(#${rampId})`} fillOpacity={0.18} />
      <Path d={profile.rateArea} fill={colors.muted} fillOpacity={0.6} />
      <Path d={profile.gapLine} stroke={colors.muted} strokeDasharray={[2, 4]} {...STROKED} />
      <Path d={profile.speedLine} stroke={colors.accent} strokeWidth={1.25} {...STROKED} />
      <Path d={profile.altitudeLine} stroke={`url(#${rampId})`} strokeWidth={2.25} {...STROKED} />
    </Svg>
  );
});

const STROKED = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
