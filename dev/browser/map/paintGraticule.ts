import { latAt } from '@oddtrack/app/src/components/map/mercator';
import type { Chart } from './chart';

const STEPS_ARC_MINUTES = [0.25, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1_800];
const MIN_SPACING_PX = 44;

export function paintGraticule({ pen, colors, edges, width, height, pxPerDeg, yOf }: Chart): void {
  const stepDeg =
    (STEPS_ARC_MINUTES.find((minutes) => (minutes / 60) * pxPerDeg >= MIN_SPACING_PX) ?? 1_800) / 60;
  const firstAfter = (deg: number) => Math.ceil(deg / stepDeg) * stepDeg;

  pen.fillStyle = colors.graticule;
  for (let lon = firstAfter(edges.west); lon < edges.east; lon += stepDeg) {
    pen.fillRect((lon - edges.west) * pxPerDeg, 0, 1, height);
  }
  for (let lat = firstAfter(latAt(edges.south)); lat < latAt(edges.north); lat += stepDeg) {
    pen.fillRect(0, yOf(lat), width, 1);
  }
}
