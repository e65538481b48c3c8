import type { Places } from '../network/locatePlaces';
import type { PlaceId } from '../network/places';
import type { SampleOsmWay, SampleTags } from '../osmData';
import type { PlanePoint } from '../plane';

const definePiste = (difficulty: string, name: string): SampleTags => ({
  'piste:type': 'downhill',
  'piste:difficulty': difficulty,
  name,
});

const WINTER_LINES: [via: PlaceId[], tags: SampleTags][] = [
  [['topStation', 'forestFork', 'oberlarch'], definePiste('easy', 'Familienabfahrt')],
  [['topStation', 'valleyStation'], definePiste('intermediate', 'Talabfahrt')],
  [['topStation', 'pulpit', 'valleyStation'], definePiste('advanced', 'Kanzelhang')],
  [
    ['innerfald', 'faldAlp', 'faldSaddle'],
    { 'piste:type': 'skitour', name: 'Skitour Falder Joch' },
  ],
  [['sportsGround', 'millBridge', 'narrows'], { 'piste:type': 'nordic', name: 'Auenloipe' }],
];

const POINT_SPACING_M = 25;
const CURVE_LENGTH_M = 400;
const CURVE_AMPLITUDE_M = 55;

/** Returns a sine curve that leaves out `start`. */
function traceCurves(start: PlanePoint, end: PlanePoint): PlanePoint[] {
  const [eastM, northM] = [end.x - start.x, end.y - start.y];
  const lengthM = Math.hypot(eastM, northM);
  const curveCount = Math.ceil(lengthM / CURVE_LENGTH_M);
  const pointCount = Math.ceil(lengthM / POINT_SPACING_M);
  return Array.from({ length: pointCount }, (_, index) => {
    const along = (index + 1) / pointCount;
    const across = (CURVE_AMPLITUDE_M * Math.sin(along * curveCount * Math.PI)) / lengthM;
    return {
      x: start.x + along * eastM - across * northM,
      y: start.y + along * northM + across * eastM,
    };
  });
}

export function createWinterWays(places: Places): SampleOsmWay[] {
  return WINTER_LINES.map(([via, tags]) => {
    const corners = via.map((id) => places[id].point);
    const curves = corners.slice(1).flatMap((end, index) => traceCurves(corners[index], end));
    return { points: [corners[0], ...curves], tags };
  });
}
