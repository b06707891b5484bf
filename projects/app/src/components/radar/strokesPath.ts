import type { Stroke } from '../../lib/boxes';

/** Many straight strokes as one SVG path, which is far cheaper than an element each. */
export function strokesPath(strokes: Stroke[]): string {
  return strokes.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');
}
