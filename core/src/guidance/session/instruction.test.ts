import {
  createRouteWithManeuvers,
  createTurn,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import { describe, expect, it } from 'vitest';
import { getInstruction } from './instruction';

const LEFT_TURN = createTurn(200, 'left');
const HUT = { type: 'landmark', kind: 'hut', name: 'Hut', distanceAlongM: 180 };

/** Walks north along a 1 km line, through the given distances from its start. */
function getInstructionAfter(maneuvers, ...positionsM) {
  const createLine = (distancesM) => [0, ...distancesM].map((northM) => [0, northM]);
  const route = createRouteWithManeuvers(createLine([1000]), maneuvers);
  return getInstruction(route, replaySession(route, createWalk(createLine(positionsM))).session);
}

describe('getInstruction', () => {
  it('gives the next maneuver and the distance to it', () => {
    expect(getInstructionAfter([LEFT_TURN], 50)).toEqual({
      maneuver: LEFT_TURN,
      distanceM: expect.closeTo(150, 0),
      following: null,
    });
  });

  it('keeps an instruction up until its turn is passed', () => {
    expect(getInstructionAfter([LEFT_TURN], 205).maneuver).toBe(LEFT_TURN);
    expect(getInstructionAfter([LEFT_TURN], 215).maneuver.type).toBe('arrival');
  });

  it('does not return to a passed turn when the position jitters back', () => {
    expect(getInstructionAfter([LEFT_TURN], 212, 204).maneuver.type).toBe('arrival');
  });

  it('adds the following maneuver when it is close', () => {
    const rightTurn = createTurn(260, 'right');
    expect(getInstructionAfter([LEFT_TURN, rightTurn], 50).following).toBe(rightTurn);
  });

  it('moves on halfway between two very close turns', () => {
    const rightTurn = createTurn(210, 'right');
    expect(getInstructionAfter([LEFT_TURN, rightTurn], 206).maneuver).toBe(rightTurn);
  });

  it('shows a turn rather than a hut just before it', () => {
    expect(getInstructionAfter([HUT, LEFT_TURN], 150).maneuver).toBe(LEFT_TURN);
  });
});
