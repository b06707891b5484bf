import { describe, expect, it } from 'vitest';
import { confirmedOf, detect } from '../test-utils/detect';
import { departing, onFinal } from '../test-utils/pilot';

const circuit = (outboundS: number) => departing('EGCC').fly(outboundS).landAt('EGCC');
const airborneS = ({ reports }) => reports.filter(({ onGround }) => !onGround).length * 10;

describe('return to origin', () => {
  it('needs more than 20 min in the air', () => {
    const flights = Array.from({ length: 30 }, (_, index) => circuit(index * 10));
    const over = flights.find((pilot) => airborneS(pilot) > 1_200);
    const under = flights.findLast((pilot) => airborneS(pilot) <= 1_200);
    expect(airborneS(over) - airborneS(under)).toBeLessThanOrEqual(30);
    expect(confirmedOf('return_to_origin', under)).toEqual([]);
    expect(confirmedOf('return_to_origin', over)).toMatchObject([
      {
        headline: 'Returned to Manchester after 20 min',
        airportIcao: 'EGCC',
        facts: { airborneS: airborneS(over) },
      },
    ]);
  });

  it('needs a landing within 10 km: Northolt is just inside that of Heathrow, Le Bourget just outside that of Paris CDG', () => {
    expect(confirmedOf('return_to_origin', departing('EGLL').fly(1_200).landAt('EGWU'))).toHaveLength(1);
    expect(confirmedOf('return_to_origin', departing('LFPG').fly(1_200).landAt('LFPB'))).toEqual([]);
  });

  it('needs a seen departure', () => {
    expect(detect(circuit(600).reports.slice(40))).toMatchObject({
      events: [],
      flights: [{ origin: null, status: 'landed' }],
    });
  });

  it('does not count unheard taxiing as time in the air', () => {
    const pilot = departing('EGCC').approach('EGCC', 100).set({ onGround: true });
    pilot.fly(40, { toKt: 1, unheard: true }).fly(240, { unheard: true }).fly(60);
    expect(detect(pilot)).toMatchObject({ events: [], flights: [{ destination: { icao: 'EGCC' } }] });
  });

  it('takes no climb for a departure when there was no time to land before it', () => {
    const pilot = onFinal('EGCC', 24, 5_000).fly(60, { toFt: 4_500 });
    pilot.fly(330, { turnDeg: 360, unheard: true }).fly(290, { toFt: 800, unheard: true });
    expect(detect(pilot.fly(90, { toFt: 4_000 }).fly(900).landAt('EGCC')).events).toEqual([]);
  });

  it('needs only one ground report where the descent meets the ground, whatever the speed', () => {
    const pilot = departing('EGCC').fly(900).approach('EGCC', 1_500);
    pilot.set({ gsKt: 240 }).fly(70, { toFt: pilot.now.altFt - 1_500 });
    Object.assign(pilot.reports.at(-1), { onGround: true, altFt: null });
    expect(confirmedOf('return_to_origin', pilot)).toMatchObject([{ flight: { landingInferred: false } }]);
  });
});
