export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its middle. */
export interface Box extends Point, Size {}

interface Mark extends Point {
  radius: number;
  labelSize: Size;
  /** Its label may cover other marks when nothing else is free. */
  urgent: boolean;
}

export interface PlacedLabel extends Box {
  leader: [from: Point, to: Point];
}

/** In order of preference. Diagonals come first, since a leader to a corner is the least ambiguous. */
const DIRECTIONS = [
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
] as const;
const LEADER_LENGTHS = [4, 16] as const;

/** Gives each mark, in order, the first spot in `area` clear of marks, earlier labels and `reserved`; null if there is none. */
export function placeLabels(marks: Mark[], area: Size, reserved: Box[]): (PlacedLabel | null)[] {
  const markBoxes = marks.map(({ x, y, radius }) => ({ x, y, width: 2 * radius, height: 2 * radius }));
  const taken = [...reserved];

  return marks.map((mark, index) => {
    const surroundings = surroundingsOf(mark);
    const nearTaken = taken.filter((box) => overlap(box, surroundings));
    const nearMarks = markBoxes.filter((box, other) => other !== index && overlap(box, surroundings));
    const label =
      firstFreeSpot(mark, area, [...nearTaken, ...nearMarks]) ??
      (mark.urgent ? firstFreeSpot(mark, area, nearTaken) : null);
    if (label) taken.push(label, boxAround(label.leader));
    return label;
  });
}

export function overlap(a: Box, b: Box): boolean {
  return 2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;
}

/** All that a mark's label could touch. */
function surroundingsOf({ x, y, radius, labelSize }: Mark): Box {
  const reach = radius + LEADER_LENGTHS[1];
  return { x, y, width: 2 * (reach + labelSize.width), height: 2 * (reach + labelSize.height) };
}

function firstFreeSpot(mark: Mark, area: Size, obstacles: Box[]): PlacedLabel | null {
  const isFree = (box: Box) => !obstacles.some((obstacle) => overlap(obstacle, box));
  for (const leaderLength of LEADER_LENGTHS) {
    for (const direction of DIRECTIONS) {
      const spot = spotToward(direction, leaderLength, mark);
      if (isInside(area, spot) && isFree(spot) && isFree(boxAround(spot.leader))) return spot;
    }
  }
  return null;
}

function spotToward([right, down]: readonly [number, number], leaderLength: number, mark: Mark): PlacedLabel {
  const step = 1 / Math.hypot(right, down);
  const pointAt = (distance: number) => ({
    x: mark.x + right * step * distance,
    y: mark.y + down * step * distance,
  });
  const tip = pointAt(mark.radius + leaderLength);
  const { width, height } = mark.labelSize;
  return {
    x: tip.x + (right * width) / 2,
    y: tip.y + (down * height) / 2,
    width,
    height,
    leader: [pointAt(mark.radius), tip],
  };
}

function isInside(area: Size, { x, y, width, height }: Box): boolean {
  return Math.min(x, area.width - x) >= width / 2 && Math.min(y, area.height - y) >= height / 2;
}

function boxAround([from, to]: [Point, Point]): Box {
  return {
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    width: Math.abs(to.x - from.x),
    height: Math.abs(to.y - from.y),
  };
}
