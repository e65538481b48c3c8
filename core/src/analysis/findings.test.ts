import { analyzePoints, analyzeWayChain } from '@forcella/test/builders/analysis';
import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';

const SUMMER = { mode: 'foot', firstDay: '03-15', lastDay: '09-15', weekdays: null };
const BIKE = { activity: 'mountainBiking' };

const listKinds = ({ findings }) => findings.map(({ kind }) => kind);
const matchRange = (startM, endM) => ({
  startM: expect.closeTo(startM, 0),
  endM: expect.closeTo(endM, 0),
});

describe('hard sections', () => {
  it('reports the position and length of a grade', () => {
    const T4 = { sacGrade: 4 };
    expect(analyzeWayChain([{}, T4, {}, T4, {}, {}, T4]).findings).toMatchObject([
      {
        grade: 'T4',
        lengthM: expect.closeTo(600, 0),
        sections: [matchRange(200, 800), matchRange(1200, 1400)],
      },
    ]);
  });

  it('reports no finding for T2', () => {
    expect(analyzeWayChain([{ sacGrade: 2 }]).findings).toEqual([]);
  });

  it('names the hardest grade of the via ferratas', () => {
    const ways = [2, 4, null].map((viaFerrataGrade) => ({ isViaFerrata: true, viaFerrataGrade }));
    expect(analyzeWayChain(ways).findings).toMatchObject([{ scales: { viaFerrataGrade: 4 } }]);
  });

  it('finds a ladder of 2 m between two samples', () => {
    const ladder = { points: '203,0 205,0', hasLadder: true };
    const tiles = createJunctionTiles(['0,0 203,0', ladder, '205,0 400,0']);
    expect(listKinds(analyzePoints('0,0 400,0', tiles))).toEqual(['grade', 'ladder']);
  });

  it('lists the most serious first', () => {
    const ways = [{ hasFord: true }, { sacGrade: 3 }, { sacGrade: 5 }, { closures: [SUMMER] }];
    const names = analyzeWayChain(ways).findings.map(({ kind, grade }) => grade ?? kind);
    expect(names).toEqual(['closure', 'T5', 'T3', 'ford']);
  });
});

describe('conditions', () => {
  it.each([
    ['rope', 'hiking', { sacGrade: 2, hasRope: true }],
    ['faint', 'hiking', { visibility: 'faint' }],
    ['abandoned', 'hiking', { isAbandoned: true }],
    ['bikeTrail', 'hiking', { isBikeTrail: true }],
    ['dangerousRoad', 'cycling', { kind: 'road', traffic: 'dangerous' }],
    ['unpaved', 'roadCycling', { kind: 'track', surface: 'gravel' }],
    ['unpaved', 'roadCycling', { sacGrade: 2 }],
    ['pushing', 'cycling', { kind: 'steps' }],
  ])('reports %s for %s on %j', (kind, activity, way) => {
    expect(listKinds(analyzeWayChain([way], { activity }))).toEqual([kind]);
  });

  it.each([
    ['uphill', '0,0,500 300,0,560', ['pushing']],
    ['downhill', '0,0,560 300,0,500', []],
  ])('applies the uphill grade of a trail that is ridden %s', (_, points, kinds) => {
    const tiles = createJunctionTiles([{ points: '0,0 300,0', mtbUphillGrade: 4 }]);
    expect(listKinds(analyzePoints(points, tiles, BIKE))).toEqual(kinds);
  });
});

describe('closures', () => {
  it.each([
    ['2026-07-01', true],
    ['2026-01-08', false],
  ])('reports a summer closure on %s with isActive %s', (date, isActive) => {
    expect(analyzeWayChain([{ closures: [SUMMER] }], { date }).findings).toMatchObject([
      { kind: 'closure', closure: SUMMER, isActive },
    ]);
  });

  it('leaves out a closure for bikes on a hike', () => {
    expect(analyzeWayChain([{ closures: [{ ...SUMMER, mode: 'bike' }] }]).findings).toEqual([]);
  });

  it('leaves out a closure that has ended and does not recur', () => {
    const closure = { ...SUMMER, firstDay: '2025-03-15', lastDay: '2025-09-15' };
    expect(analyzeWayChain([{ closures: [closure] }]).findings).toEqual([]);
  });
});

describe('bans', () => {
  const ONE_WAY = { points: '0,0 300,0', kind: 'street', bikeAccess: 'forward' };

  it('reports a cycling ban to cyclists only', () => {
    const ways = [{ bikeAccess: 'none' }];
    expect([analyzeWayChain(ways, BIKE), analyzeWayChain(ways)].map(listKinds)).toEqual([
      ['ban'],
      [],
    ]);
  });

  it('reports a locked gate', () => {
    const gate = { points: '203,0 205,0', footAccess: 'none', hasBarrier: true };
    const tiles = createJunctionTiles(['0,0 203,0', gate, '205,0 400,0']);
    expect(listKinds(analyzePoints('0,0 400,0', tiles))).toEqual(['ban']);
  });

  it('reports a one-way street only against its direction', () => {
    const tiles = createJunctionTiles([ONE_WAY]);
    const analyses = ['0,0 300,0', '300,0 0,0'].map((points) => analyzePoints(points, tiles, BIKE));
    expect(analyses.map(listKinds)).toEqual([[], ['oneWay']]);
  });

  it('reports no one-way street for a ride that was recorded on the other carriageway', () => {
    const tiles = createJunctionTiles([ONE_WAY, { ...ONE_WAY, points: '300,18 0,18' }]);
    expect(analyzePoints('20,18 280,18', tiles, BIKE).findings).toEqual([]);
  });

  it('reports no ban for a ride that was recorded on the sidewalk beside its street', () => {
    const tiles = createJunctionTiles([ONE_WAY, { points: '0,8 300,8', bikeAccess: 'none' }]);
    expect(analyzePoints('20,8 280,8', tiles, BIKE).findings).toEqual([]);
  });
});
