import { Hangar } from './airframes';
import { durationS, type Path } from './flight/path';
import { seededRandom, type Random } from './random';
import { callsignOf, type Route } from './routes';
import { SCENARIOS, type ScenarioName } from './scenarios';
import type { Sortie } from './sortie';

/** Between the cues of a scenario's aircraft. */
const CAST_SPACING_S = 70;

/** What happens at the moment given: the first take-off, the cue (before which nothing is heard), or the rule being met. */
type Timing = 'takeOff' | 'cue' | 'due';

export interface Showing {
  sorties: Sortie[];
  /** About when the last aircraft meets its rule, in epoch seconds. */
  dueS: number;
}

/** Turns routes and scenarios into sorties, each with an airframe of its own. */
export class Dispatcher {
  readonly hangar = new Hangar();
  readonly random: Random;
  private readonly showings = new Map<ScenarioName, number>();

  constructor(seed: number) {
    this.random = seededRandom(seed);
  }

  dispatch(route: Route, path: Path, startS: number, heardFromS = startS): Sortie {
    const airframe = this.hangar.book(route.fleet, startS, startS + durationS(path));
    return { airframe, callsign: callsignOf(route, airframe.registration), path, startS, heardFromS };
  }

  stage(name: ScenarioName, timing: Timing, atS: number): Showing {
    const { cast, fly } = SCENARIOS[name];
    const showing = this.showings.get(name) ?? 0;
    this.showings.set(name, showing + 1);

    // Times here count from the first aircraft's cue.
    const flights = cast(showing, this.random).map((route, place) => {
      const { path, cueS, dueS } = fly(route, this.random, place);
      const takeOff = place * CAST_SPACING_S - cueS;
      return { route, path, takeOff, cue: takeOff + cueS, due: takeOff + dueS };
    });
    const originS = atS - Math.min(...flights.map((flight) => flight[timing]));
    return {
      sorties: flights.map(({ route, path, takeOff, cue }) =>
        this.dispatch(route, path, originS + takeOff, originS + (timing === 'cue' ? cue : takeOff)),
      ),
      dueS: originS + Math.max(...flights.map(({ due }) => due)),
    };
  }
}
