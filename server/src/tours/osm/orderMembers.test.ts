import { createPoint, createTrack } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { orderMembers } from './orderMembers';

const POINTS = {
  A: [0, 0],
  B: [0, 1000],
  C: [1000, 1000],
  D: [1000, 2000],
  E: [0, 2000],
  F: [-2000, 1000],
  /** 20 m from B. */
  b: [20, 1000],
  /** 100 m from B. */
  x: [100, 1010],
};

/** Each word is a way through the named points, with an optional role after a colon. */
function createWays(text, attributes = {}) {
  return text.split(' ').map((word) => {
    const [names, role = ''] = word.split(':');
    return { role, attributes, line: createTrack([...names].map((name) => POINTS[name])) };
  });
}

function getName({ lat, lon }) {
  return Object.keys(POINTS).find((name) => {
    const point = createPoint(POINTS[name]);
    return point.lat === lat && point.lon === lon;
  });
}

function getOrder(text, options, attributes) {
  const segments = orderMembers(createWays(text, attributes), options);
  return segments && [segments[0].from, ...segments.map(({ to }) => to)].map(getName).join('');
}

describe('orderMembers', () => {
  it('joins ways in any order and direction', () => {
    const wayArbitrary = fc.tuple(
      ...['AB', 'BC', 'CD', 'DE'].map((way) => fc.constantFrom(way, way[1] + way[0])),
    );
    fc.assert(
      fc.property(
        wayArbitrary.chain((ways) => fc.shuffledSubarray(ways, { minLength: 4 })),
        (ways) => {
          expect(['ABCDE', 'EDCBA']).toContain(getOrder(ways.join(' ')));
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    ['starts at the first member', 'CD BC AB', 'DCBA'],
    ['closes a gap of 20 m', 'AB bC', 'ABbC'],
    ['rejects a gap of 100 m', 'AB xC', undefined],
    ['leaves out a short stub', 'ABE Bx', 'ABE'],
    ['rejects a network', 'ABE BC BF', undefined],
    ['uses a repeated member once', 'AB BC AB', 'ABC'],
    ['walks a loop once', 'BC CD ED EB', 'BCDEB'],
    ['walks the access to a loop twice', 'AB BCDEB', 'ABCDEBA'],
    ['follows the direction of roles', 'BCD:backward DEB:backward', 'BEDCB'],
  ])('%s', (_title, ways, expectedOrder) => {
    expect(getOrder(ways)).toBe(expectedOrder);
  });

  it('returns along a line that is tagged as a round trip', () => {
    expect(getOrder('AB BC', { isRoundTrip: true })).toBe('ABCBA');
  });

  it('repeats only the section that two one-way loops share', () => {
    const order = getOrder('BAC:forward CB:forward BEDC:forward', { isRoundTrip: true });
    expect(order).toBe('BACBEDCB');
  });

  it('rejects a one-way loop with a gap, rather than return against its direction', () => {
    expect(getOrder('BCDE:forward', { isRoundTrip: true })).toBeUndefined();
  });

  it('returns along a member that is listed in both directions', () => {
    expect(getOrder('AB:forward AB:backward', { isRoundTrip: true })).toBe('ABA');
  });

  it('starts at the end that the name gives', () => {
    expect(getOrder('AB BC', { start: createPoint([1200, 1000]) })).toBe('CBA');
  });

  it('does not send a cyclist against one-way streets', () => {
    expect(getOrder('BA CB', { followsOneways: true }, { bikeAccess: 'forward' })).toBe('CBA');
  });
});
