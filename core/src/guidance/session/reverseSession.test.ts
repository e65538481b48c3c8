import {
  createRouteWithManeuvers,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import { parsePoints } from '@forcella/test/builders/progress';
import { expect, it } from 'vitest';
import { reverseSession } from './reverseSession';

it('keeps the direction of a return when the course still points back, as after a hairpin', () => {
  const route = createRouteWithManeuvers(parsePoints('0,0 0,900'));
  const { session } = replaySession(route, createWalk(parsePoints('0,0 0,900 0,740')));
  session.pendingReturn.matcher.lastFix.motion.courseDeg = 0;
  const reversedRoute = createRouteWithManeuvers(parsePoints('0,900 0,0'));
  expect(reverseSession(reversedRoute, session).session).toMatchObject({
    pendingReturn: null,
    progress: { status: 'onRoute' },
  });
});
