import type { AirportActivity } from '@oddtrack/shared';
import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { totalOf } from '../../lib/activitySummary';
import type { AirportClock } from '../../lib/airportClock';
import { TYPE } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { useKindColors } from './useKindColors';

export const CHART_HEIGHT = 132;
const MARGIN = { top: 8, right: 12, bottom: 20, left: 22 };
/** The axis reaches at least this far, so that a single aircraft does not look like a crowd. */
const MIN_TOP = 4;
const HOURS_PER_LABEL = 6;

interface Props {
  hours: AirportActivity['hours'];
  clock: AirportClock;
  width: number;
}

export function HourBars({ hours, clock, width }: Props) {
  const colors = useColors();
  const fills = useKindColors();
  const x = scaleBand(hours.keys(), [MARGIN.left, width - MARGIN.right]).paddingInner(0.28);
  const y = scaleLinear(
    [0, Math.max(MIN_TOP, ...hours.map(totalOf))],
    [CHART_HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(3);
  const font = { fontFamily: TYPE.badge.fontFamily, fontSize: TYPE.badge.fontSize, fill: colors.muted };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {y.ticks(3).map((count) => (
        <G key={count}>
          <Line x1={MARGIN.left} x2={width} y1={y(count)} y2={y(count)} stroke={colors.border} />
          <Text x={MARGIN.left - 7} y={y(count) + 4} textAnchor="end" {...font}>
            {String(count)}
          </Text>
        </G>
      ))}
      {hours.map((hour, index) => {
        const bar = { x: x(index) ?? 0, width: x.bandwidth(), rx: 2 };
        const [top, middle] = [y(totalOf(hour)), y(hour.holds)];
        return (
          <G key={hour.startsAt}>
            {hour.holds > 0 && <Rect {...bar} y={middle} height={y(0) - middle} fill={fills.holds} />}
            {hour.goArounds > 0 && <Rect {...bar} y={top} height={middle - top} fill={fills.goArounds} />}
            {(index + 1) % HOURS_PER_LABEL === 0 && (
              <Text x={bar.x + bar.width / 2} y={CHART_HEIGHT - 3} textAnchor="middle" {...font}>
                {clock.time(hour.startsAt)}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
