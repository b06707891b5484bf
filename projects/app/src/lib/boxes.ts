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

export interface Stroke {
  from: Point;
  to: Point;
}

export function overlap(a: Box, b: Box): boolean {
  return 2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;
}

export function isInside(area: Size, { x, y, width, height }: Box): boolean {
  return Math.min(x, area.width - x) >= width / 2 && Math.min(y, area.height - y) >= height / 2;
}

/** They meet unless they lie apart across, down, or at right angles to the stroke. */
export function crosses({ from, to }: Stroke, box: Box): boolean {
  const run = to.x - from.x;
  const drop = to.y - from.y;
  const twiceAcross = from.x + to.x - 2 * box.x;
  const twiceDown = from.y + to.y - 2 * box.y;
  return (
    Math.abs(twiceAcross) < box.width + Math.abs(run) &&
    Math.abs(twiceDown) < box.height + Math.abs(drop) &&
    Math.abs(run * twiceDown - drop * twiceAcross) < box.width * Math.abs(drop) + box.height * Math.abs(run)
  );
}
