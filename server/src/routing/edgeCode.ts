import {
  getWayDifficulty,
  MAX_SAC_GRADE,
  type WayAttributes,
  type WayDifficulty,
} from './wayRules';

// A Valhalla route reports one stored value for each of its segments: the speed limit. Grades and
// bridges would take a second, map-matching request, and MTB grades are not stored at all. Walkers
// and cyclists need no speed limit, so that field holds an index into the table below.

/** Valhalla keeps speed limits from 10 to 140. */
const FIRST_CODE = 10;
/** Hikers use paths of every MTB grade. */
const HIGHEST_MTB_GRADE = 6;

interface EdgeFacts extends WayDifficulty {
  isOffGround: boolean;
}

function listGrades(minGrade: number, maxGrade: number): (number | null)[] {
  return [null, ...Array.from({ length: maxGrade - minGrade + 1 }, (_, index) => minGrade + index)];
}

/** Imported graphs depend on this order. */
const EDGE_FACTS: EdgeFacts[] = listGrades(1, MAX_SAC_GRADE)
  .flatMap((sacGrade) =>
    listGrades(0, HIGHEST_MTB_GRADE).map((mtbGrade) => ({ sacGrade, mtbGrade })),
  )
  .flatMap((facts) => [false, true].map((isTrail) => ({ ...facts, isTrail })))
  .flatMap((facts) => [false, true].map((isOffGround) => ({ ...facts, isOffGround })));

export function encodeEdge(way: WayAttributes): number {
  const { sacGrade, mtbGrade, isTrail } = getWayDifficulty(way);
  const { bridge = 'no', tunnel = 'no' } = way.tags;
  const isOffGround = bridge !== 'no' || tunnel !== 'no';
  const index = EDGE_FACTS.findIndex(
    (facts) =>
      facts.sacGrade === sacGrade &&
      facts.mtbGrade === mtbGrade &&
      facts.isTrail === isTrail &&
      facts.isOffGround === isOffGround,
  );
  return FIRST_CODE + index;
}

export function decodeEdge(code: number): EdgeFacts {
  return EDGE_FACTS[code - FIRST_CODE];
}
