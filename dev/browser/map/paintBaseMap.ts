import type { Chart } from './chart';
import { paintGraticule } from './paintGraticule';
import { paintLand } from './paintLand';
import { paintPlaces } from './paintPlaces';

/** Importing this file unpacks the outlines, the airports and the towns. */
export function paintBaseMap(chart: Chart): void {
  paintLand(chart);
  paintPlaces(chart);
  paintGraticule(chart);
}
