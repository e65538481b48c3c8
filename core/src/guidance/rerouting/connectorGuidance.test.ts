import { createRoute } from '@forcella/test/builders/progress';
import { createFix, createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { filterFix, INITIAL_LOCATION_FILTER } from '../../location/locationFilter';
import { createGuidedRoute } from '../session/guidedRoute';
import { getDistanceToJoinM, startConnectorGuidance, trackConnector } from './connectorGuidance';

it.each([20, 70, 300])(
  "counts the %d m that the user is beyond the connector's start",
  (beyondM) => {
    const connector = {
      route: createGuidedRoute(createRoute('0,0 0,210'), 'hiking', []),
      lengthM: 110,
      joinM: 0,
      skippedLandmarks: [],
      hasUnknownAccess: false,
    };
    const { filteredFix } = filterFix(
      INITIAL_LOCATION_FILTER,
      createFix(createPoint([0, -beyondM])),
    );

    const { guidance } = trackConnector(startConnectorGuidance(connector), filteredFix);

    expect(getDistanceToJoinM(guidance)).toBeCloseTo(110 + beyondM, 0);
  },
);
