import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { createRoute, walkAlong } from '@forcella/test/builders/progress';
import { createFix, createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { createGuidedRoute } from '../session/guidedRoute';
import {
  getConnectorStatus,
  getDistanceToJoinM,
  startConnectorGuidance,
  trackConnector,
} from './connectorGuidance';

function startConnector(points, lengthM, activity = 'hiking') {
  const route = createGuidedRoute(createRoute(points), activity, []);
  return startConnectorGuidance({
    route,
    lengthM,
    joinM: 0,
    skippedLandmarks: [],
    hasUnknownAccess: false,
  });
}

function walkConnector(initialGuidance, points) {
  return filterFixes(walkAlong(points)).reduce(
    (guidance, filteredFix) => trackConnector(guidance, filteredFix).guidance,
    initialGuidance,
  );
}

it.each([20, 70, 300])(
  "counts the %d m that the user is beyond the connector's start",
  (beyondM) => {
    const [filteredFix] = filterFixes([createFix(createPoint([0, -beyondM]))]);

    const { guidance } = trackConnector(startConnector('0,0 0,210', 110), filteredFix);

    expect(getDistanceToJoinM(guidance)).toBeCloseTo(110 + beyondM, 0);
  },
);

it('is no longer followed by a user who cuts across to the route beyond the join', () => {
  const guidance = walkConnector(startConnector('0,0 0,130 40,30', 130), '0,0 0,30 40,30');
  expect(getConnectorStatus(guidance)).not.toBe('following');
});

it('is abandoned by a skier who goes back from its highest point', () => {
  const guidance = startConnector('0,0,1000 0,300,1100 0,500,1050', 400, 'skiTouring');
  expect(getConnectorStatus(walkConnector(guidance, '0,0 0,300 0,150'))).toBe('abandoned');
});
