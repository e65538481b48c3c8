import {
  createRoute,
  replayProgress,
  replayWalk,
  SHAPES,
  walkAlong,
} from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';

describe('arrival', () => {
  it('fires once, although the user walks on and returns', () => {
    expect(replayWalk(SHAPES.straight, '0,0 2300,0 2000,0').eventTypes).toEqual([
      'routeJoined',
      'arrived',
    ]);
  });

  it('does not fire at the end of the first of two laps', () => {
    expect(replayWalk(SHAPES.twoLaps, `${SHAPES.loop} 100,0`).state.status).toBe('onRoute');
  });

  it('does not fire for a user who starts at the end', () => {
    expect(replayWalk(SHAPES.straight, '2000,0 1990,0 2000,0').state.status).toBe('onRoute');
  });

  it('does not fire for a user who returns to the start of a round trip after 250 m', () => {
    const { state } = replayWalk(SHAPES.outAndBack, '0,0 250,0 0,0 100,0');
    expect(state).toMatchObject({ status: 'onRoute', distanceAlongM: expect.closeTo(100, 0) });
  });

  it('does not fire for one wild fix at the end after an hour without a signal', () => {
    const fixes = [
      ...walkAlong('0,0 500,0'),
      ...walkAlong('1995,0', { startTimestampMs: 4_000_000 }),
    ];
    expect(replayProgress(createRoute(SHAPES.straight), fixes).state.status).toBe('onRoute');
  });

  it.each([140, 50])('fires for a user who joins %i m before the end', (remainingM) => {
    const eastM = 2000 - remainingM;
    expect(replayWalk(SHAPES.straight, `${eastM},200 ${eastM},0 2000,0`).state.status).toBe(
      'arrived',
    );
  });

  it('fires for a skier who descends the ascent track of a round trip', () => {
    const { state } = replayWalk('0,0 0,2000 600,1000 80,0', '0,0 0,2000 0,0', { speedMps: 8 });
    expect(state.status).toBe('arrived');
  });

  it('fires for a user who leaves a round trip at its start and returns along its end', () => {
    const { state } = replayWalk(SHAPES.loop, '0,0 60,0 60,-1200 -300,-1200 -300,200 0,200 0,0');
    expect(state.status).toBe('arrived');
  });

  it('does not fire two switchbacks below the end', () => {
    const climb = SHAPES.switchbacks.split(' ').slice(0, -1).join(' ');
    expect(replayWalk(SHAPES.switchbacks, climb).eventTypes).toEqual(['routeJoined']);
  });

  it('fires after a shortcut to the end of a loop', () => {
    expect(replayWalk(SHAPES.loop, '0,0 500,0 500,500 0,0').state.status).toBe('arrived');
  });

  it('fires where a recording was left running at the destination', () => {
    const route = `0,0 500,0${' 512,5 505,-8'.repeat(20)}`;
    expect(replayWalk(route, '0,0 505,0').state.status).toBe('arrived');
  });

  it('fires where the recording wandered up to 50 m around the destination', () => {
    const route = `0,0 500,0${' 545,10 505,-8'.repeat(5)}`;
    expect(replayWalk(route, '0,0 505,0').state.status).toBe('arrived');
  });

  it.each([
    { remainingM: 30, expected: 'arrived' },
    { remainingM: 60, expected: 'onRoute' },
  ])('is $expected after a rest $remainingM m before the end', ({ remainingM, expected }) => {
    const distanceM = 2000 - remainingM;
    const rests = [{ distanceM, durationSec: 180 }];
    expect(replayWalk(SHAPES.straight, `0,0 ${distanceM},0`, { rests }).state.status).toBe(
      expected,
    );
  });

  it.each([
    { accuracyM: 5, remainingM: 28, expected: 'onRoute' },
    { accuracyM: 8, remainingM: 28, expected: 'arrived' },
    { accuracyM: 45, remainingM: 35, expected: 'onRoute' },
  ])(
    'is $expected $remainingM m before the end at an accuracy of $accuracyM m',
    ({ accuracyM, remainingM, expected }) => {
      const fixes = walkAlong(`0,0 ${2000 - remainingM},0`).map((fix) => ({ ...fix, accuracyM }));
      expect(replayProgress(createRoute(SHAPES.straight), fixes).state.status).toBe(expected);
    },
  );

  it('does not fire for a user who starts backward from the end of a hairpin', () => {
    const { state } = replayWalk('0,-900 0,0 80,0 80,6 0,6', '0,3 80,3 0,3 0,-100');
    expect(state.status).toBe('wrongDirection');
  });

  it.each(['0,0', '0,0 0,0 0,0'])('fires on reaching the zero-length track %s', (route) => {
    expect(replayWalk(route, '100,0 0,0').eventTypes).toEqual(['arrived']);
  });
});

describe('joining a round trip on its last stretch', () => {
  const loop = '0,0 1500,0 1500,1500 0,1500';

  it.each([
    { shape: 'a loop', route: `${loop} 0,0`, walk: `0,400 ${loop} 0,400` },
    { shape: 'an out-and-back', route: '0,0 0,3000 0,0', walk: '0,400 0,0 0,3000 0,400' },
  ])('guides round $shape to an arrival where the user joined', ({ route, walk }) => {
    const { state, eventTypes } = replayWalk(route, walk);
    expect(state).toMatchObject({ status: 'arrived', distanceAlongM: expect.closeTo(5600, 0) });
    expect(eventTypes.indexOf('arrived')).toBe(eventTypes.length - 1);
  });

  it('guides on to the end if the user walks on from there', () => {
    const { eventTypes, remainingM } = replayWalk(`${loop} 0,0`, `0,400 ${loop} 0,0`);
    expect(eventTypes).toEqual(['routeJoined', 'arrived', 'routeJoined', 'arrived']);
    expect(remainingM).toBe(0);
  });

  it('keeps the end as the finish for a user who joins 100 m before it', () => {
    expect(replayWalk(`${loop} 0,0`, '0,100 0,0 200,0').state.trip.finishM).toBeNull();
  });
});

describe('joining a round trip midway and bypassing its trailhead', () => {
  const loop = '0,0 0,1000 1000,1000 1000,0 0,0';
  const lollipop = `0,-1000 ${loop} 0,-1000`;

  it.each([
    { bypass: 'its stem', route: lollipop, via: '0,0', expectedM: 2500 },
    { bypass: 'a corner', route: loop, via: '300,0 0,300', expectedM: 1500 },
  ])('arrives where the user joined after skipping $bypass', ({ route, via, expectedM }) => {
    const { state } = replayWalk(route, `500,1000 1000,1000 1000,0 ${via} 0,1000 500,1000`);
    expect(state).toMatchObject({
      status: 'arrived',
      distanceAlongM: expect.closeTo(expectedM, 0),
    });
  });

  it('keeps the end as the finish for a user who only walks back over that point', () => {
    const { state } = replayWalk(lollipop, '500,1000 900,1000 200,1000 400,1000');
    expect(state.trip.finishM).toBeNull();
  });
});

describe('after an arrival', () => {
  it.each(['loop', 'outAndBack'])(
    'guides a user who went back to the car along the %s',
    (shape) => {
      const { states, eventTypes } = replayWalk(SHAPES[shape], `0,0 500,0 ${SHAPES[shape]}`);
      expect(states[1150]).toMatchObject({
        status: 'onRoute',
        distanceAlongM: expect.closeTo(150, 0),
      });
      expect(eventTypes.at(-1)).toBe('arrived');
    },
  );

  it('guides a user who joined a loop midway round to where they joined', () => {
    const { state, eventTypes } = replayWalk(
      SHAPES.loop,
      '500,200 500,500 0,500 0,0 500,0 500,200',
    );
    expect(eventTypes).toEqual(['routeJoined', 'arrived', 'routeJoined', 'arrived']);
    expect(state.distanceAlongM).toBeCloseTo(700, 0);
  });

  it('guides that user to the end again if they walk on from there', () => {
    const { state } = replayWalk(SHAPES.loop, '500,200 500,500 0,500 0,0 500,0 500,400');
    expect(state).toMatchObject({ status: 'onRoute', trip: { finishM: null } });
  });

  it('guides a user who joined an out-and-back on its way home round to that point', () => {
    const { state } = replayWalk(SHAPES.outAndBack, '1000,0 0,0 2000,0 1000,0');
    expect(state).toMatchObject({ status: 'arrived', distanceAlongM: expect.closeTo(3000, 0) });
  });

  it('lasts while the user moves about a car park whose GPS drift begins the track', () => {
    const drift = '0,0 25,5 0,10 28,0 0,-10 25,10 5,0 28,0';
    const loop = '500,0 500,500 0,500 0,0';
    const { eventTypes } = replayWalk(`${drift} ${loop}`, `28,0 ${loop} ${drift}`);
    expect(eventTypes.at(-1)).toBe('arrived');
  });

  it('raises no alarm on the drive home', () => {
    const { eventTypes } = replayWalk(SHAPES.loop, `${SHAPES.loop} 0,150 -3000,150`, {
      speedMps: 5,
    });
    expect(eventTypes).toEqual(['routeJoined', 'arrived']);
  });

  it('reports the wrong direction to a user who walks the route back', () => {
    expect(replayWalk(SHAPES.straight, '0,0 2000,0 1850,0').state.status).toBe('wrongDirection');
  });
});
