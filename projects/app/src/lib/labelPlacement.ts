import { RAD_PER_DEG } from '@oddtrack/shared';
import { crosses, isInside, overlap, type Box, type Point, type Size, type Stroke } from './boxes';

interface Mark extends Point {
  radius: number;
  labelSize: Size;
  /** Its label may cover other marks when nothing else is free. */
  urgent: boolean;
}

export interface PlacedLabel extends Box {
  leader: Stroke;
}

/** In order of preference. Diagonals come first, since a leader to a corner is the least ambiguous. */
const BEARINGS_DEG = [45, 135, 315, 225, 90, 270, 0, 180, 68, 112, 292, 248, 22, 158, 338, 202];
const DIRECTIONS = BEARINGS_DEG.map((deg) => ({
  x: Math.sin(deg * RAD_PER_DEG),
  y: -Math.cos(deg * RAD_PER_DEG),
}));
/** Among many marks, the eye loses a long leader. */
const LEADER_LENGTHS = { few: [4, 16, 30, 46], many: [4, 16] };
const MANY_MARKS = 60;
/** A silhouette's corners are empty, so a label may come this far in. */
export const SOLID_SHARE = 0.8;

/** Gives each mark, in order, the first spot in `area` clear of marks, earlier labels and `reserved`; null if there is none. */
export function placeLabels(marks: Mark[], area: Size, reserved: Box[]): (PlacedLabel | null)[] {
  const lengths = LEADER_LENGTHS[marks.length > MANY_MARKS ? 'many' : 'few'];
  const solids = marks.map(({ x, y, radius }) => ({
    x,
    y,
    width: 2 * radius * SOLID_SHARE,
    height: 2 * radius * SOLID_SHARE,
  }));
  const taken = [...reserved];
  const leaders: Stroke[] = [];

  return marks.map((mark, index) => {
    const surroundings = surroundingsOf(mark, Math.max(...lengths));
    const nearSolids = solids.filter((box, other) => other !== index && overlap(box, surroundings));
    const nearTaken = taken.filter((box) => overlap(box, surroundings));
    const nearLeaders = leaders.filter((leader) => crosses(leader, surroundings));
    const isLegible = (spot: PlacedLabel) =>
      isInside(area, spot) && avoids(spot, nearTaken) && !nearLeaders.some((leader) => crosses(leader, spot));

    const label =
      firstSpot(mark, lengths, (spot) => avoids(spot, nearSolids) && isLegible(spot)) ??
      (mark.urgent ? firstSpot(mark, lengths, isLegible) : null);
    if (label) {
      taken.push(label);
      leaders.push(label.leader);
    }
    return label;
  });
}

/** All that a mark's label could touch. */
function surroundingsOf({ x, y, radius, labelSize }: Mark, leaderLength: number): Box {
  const reach = radius + leaderLength;
  return { x, y, width: 2 * (reach + labelSize.width), height: 2 * (reach + labelSize.height) };
}

function avoids(spot: PlacedLabel, boxes: Box[]): boolean {
  return !boxes.some((box) => overlap(box, spot) || crosses(spot.leader, box));
}

function firstSpot(
  mark: Mark,
  lengths: number[],
  accepts: (spot: PlacedLabel) => boolean,
): PlacedLabel | null {
  for (const length of lengths) {
    for (const direction of DIRECTIONS) {
      const spot = spotToward(direction, length, mark);
      if (accepts(spot)) return spot;
    }
  }
  return null;
}

/** The label's edge touches the tip of its leader. */
function spotToward({ x, y }: Point, leaderLength: number, mark: Mark): PlacedLabel {
  const from = { x: mark.x + x * mark.radius, y: mark.y + y * mark.radius };
  const to = { x: from.x + x * leaderLength, y: from.y + y * leaderLength };
  const { width, height } = mark.labelSize;
  const toMiddle = 0.5 / Math.max(Math.abs(x), Math.abs(y));
  return {
    x: to.x + x * toMiddle * width,
    y: to.y + y * toMiddle * height,
    width,
    height,
    leader: { from, to },
  };
}
