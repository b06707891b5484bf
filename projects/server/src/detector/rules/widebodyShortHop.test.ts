import { describe, expect, it } from 'vitest';
import { confirmedOf } from '../test-utils/detect';
import { departing } from '../test-utils/pilot';

const hop = (from: string, to: string, typeCode = 'B772') =>
  confirmedOf('widebody_short_hop', departing(from, { typeCode }).landAt(to));

describe('wide-body short hop', () => {
  it('needs under 300 km: Frankfurt is 286 km from Zurich and 304 from Brussels', () => {
    expect(hop('LSZH', 'EDDF')).toMatchObject([
      { airportIcao: 'EDDF', facts: { origin: { icao: 'LSZH' }, sectorKm: expect.closeTo(286, -1) } },
    ]);
    expect(hop('EBBR', 'EDDF')).toEqual([]);
  });

  it('needs a wide-body, and two different airports', () => {
    expect(hop('EGKK', 'EGLL', 'A320')).toEqual([]);
    expect(hop('EGLL', 'EGLL')).toEqual([]);
  });

  it('is not for a long flight that ends next door', () => {
    expect(
      confirmedOf('widebody_short_hop', departing('EGLL', { typeCode: 'B772' }).fly(4_500).landAt('EGKK')),
    ).toEqual([]);
  });
});
