import Flatbush from 'flatbush';
import type { LocatedPlace } from '../network/locatePlaces';
import type { SamplePlaceKind } from '../network/places';
import type { SampleOsmWay } from '../osmData';
import { getAngleRad, getPlaneDistanceM, movePoint, resampleLine, type PlanePoint } from '../plane';
import { createRandom, type Random } from '../random';

const SETTLEMENTS: Partial<Record<SamplePlaceKind, { buildingCount: number; radiusM: number }>> = {
  village: { buildingCount: 170, radiusM: 430 },
  hamlet: { buildingCount: 18, radiusM: 190 },
  hut: { buildingCount: 2, radiusM: 40 },
  station: { buildingCount: 1, radiusM: 30 },
  chapel: { buildingCount: 1, radiusM: 30 },
};
const ATTEMPTS_PER_BUILDING = 12;
const MIN_SETBACK_M = 15;
const MAX_SETBACK_M = 48;
const MIN_BUILDING_SPACING_M = 25;
const LINE_SAMPLE_SPACING_M = 4;

function createNearestPointFinder(ways: SampleOsmWay[]): (point: PlanePoint) => PlanePoint {
  const points = ways.flatMap((way) => resampleLine(way.points, LINE_SAMPLE_SPACING_M));
  const pointIndex = new Flatbush(points.length);
  for (const { x, y } of points) pointIndex.add(x, y);
  pointIndex.finish();
  return ({ x, y }) => points[pointIndex.neighbors(x, y, 1)[0]];
}

function createFootprint(
  center: PlanePoint,
  facingAngleRad: number,
  getRandom: Random,
): SampleOsmWay {
  const halfDiagonalM = getRandom(7.5, 12);
  const cornerAngleRad = getRandom(0.55, 1);
  const corners = [
    cornerAngleRad,
    Math.PI - cornerAngleRad,
    Math.PI + cornerAngleRad,
    -cornerAngleRad,
  ].map((angleRad) => movePoint(center, facingAngleRad + angleRad, halfDiagonalM));
  return { points: [...corners, corners[0]], tags: { building: 'yes' } };
}

/** Scatters buildings around each settlement, facing the nearest way and clear of the water. */
export function createBuildings(
  places: LocatedPlace[],
  highways: SampleOsmWay[],
  waterways: SampleOsmWay[],
): SampleOsmWay[] {
  const findHighwayPoint = createNearestPointFinder(highways);
  const findWaterPoint = createNearestPointFinder(waterways);
  const getRandom = createRandom(71);

  function isBuildable(site: PlanePoint, neighbors: PlanePoint[]): boolean {
    const setbackM = getPlaneDistanceM(site, findHighwayPoint(site));
    return (
      setbackM >= MIN_SETBACK_M &&
      setbackM <= MAX_SETBACK_M &&
      getPlaneDistanceM(site, findWaterPoint(site)) >= MIN_BUILDING_SPACING_M &&
      neighbors.every((neighbor) => getPlaneDistanceM(site, neighbor) >= MIN_BUILDING_SPACING_M)
    );
  }

  return places.flatMap(({ kind, point }) => {
    const { buildingCount = 0, radiusM = 0 } = SETTLEMENTS[kind] ?? {};
    const sites: PlanePoint[] = [];
    for (let attempt = 0; attempt < buildingCount * ATTEMPTS_PER_BUILDING; attempt++) {
      const site = movePoint(point, getRandom(0, 2 * Math.PI), getRandom(0, radiusM));
      if (sites.length < buildingCount && isBuildable(site, sites)) sites.push(site);
    }
    return sites.map((site) =>
      createFootprint(site, getAngleRad(site, findHighwayPoint(site)), getRandom),
    );
  });
}
