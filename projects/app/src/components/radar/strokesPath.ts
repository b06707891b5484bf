import type { Point } from '../../lib/labelPlacement';

/** Many straight strokes as one SVG path, which is far cheaper than an element each. */
export function strokesPath(strokes: [from: Point, to: Point][]): string {
  return strokes.map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');
}
