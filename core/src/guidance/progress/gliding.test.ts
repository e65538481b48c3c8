import { createWalk, replaySession } from '@forcella/test/builders/guidedRoute';
import { parsePoints } from '@forcella/test/builders/progress';
import { createTrack } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';
import { createGuidedRoute } from '../session/guidedRoute';

/** Switchbacks with legs of 200 m, down a slope that falls to the north. */
const DESCENT = '0,0,2000 200,50,1970 0,100,1940 200,150,1910 0,200,1880 200,250,1850';
/** The second traverse crosses the third leg against its direction. */
const TRAVERSES = '0,0 200,50 0,100 190,125 10,115 0,200 200,250';
const BACK_ALONG_LEG = '0,0 200,50 0,100 180,145 40,110';

function countAlarms(routePoints, walkPoints, activity, speedMps) {
  const routeIndex = createRouteIndex(createTrack(parsePoints(routePoints), 10));
  const fixes = createWalk(parsePoints(walkPoints), { speedMps });
  const { filterByType } = replaySession(createGuidedRoute(routeIndex, activity, []), fixes);
  return filterByType('wrongDirection').length;
}

describe('the wrong direction on a descent', () => {
  it('is not reported to a ski tourer who glides across its switchbacks', () => {
    expect(countAlarms(DESCENT, TRAVERSES, 'skiTouring', 6)).toBe(0);
  });

  it('is reported to a ski tourer who climbs back', () => {
    expect(countAlarms(DESCENT, BACK_ALONG_LEG, 'skiTouring', 1)).toBe(1);
  });

  it('is reported to a rider who climbs back as fast as a skier glides', () => {
    expect(countAlarms(DESCENT, BACK_ALONG_LEG, 'mountainBiking', 4)).toBe(1);
  });
});

it('reports the wrong direction to a ski tourer who glides back down a counter-climb', () => {
  const route = '0,0,2000 1000,0,1700 1500,0,1800 2500,0,1500';
  expect(countAlarms(route, '900,0 1400,0 1250,0', 'skiTouring', 6)).toBe(1);
});
