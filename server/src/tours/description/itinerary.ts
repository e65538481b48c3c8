import { isDeepStrictEqual } from 'node:util';
import type { Activity } from '@forcella/core/model/activity';
import { isOnSnow } from '@forcella/core/analysis/hazard';
import { isOnBicycle } from '../osm/assessDifficulty';
import {
  compareHighlights,
  isHighlight,
  type TourLandmark,
  type LandmarkVisit,
} from '../osm/landmarks';
import { sumDistanceM, type TourSegment, type WayAttributes } from '../osm/routeRelation';

const MAX_WAYPOINT_COUNT = 8;
/**
 * The distance of a waypoint from the ends and from other waypoints: 150 m for a highlight, and 12%
 * of the tour's length for a village.
 */
const MIN_HIGHLIGHT_SPACING_M = 150;
const MIN_VILLAGE_SPACING_FRACTION = 0.12;
const MAX_WAY_COUNT_PER_LEG = 2;
/** A way is named if it makes up at least 15% of a leg. */
const MIN_WAY_FRACTION = 0.15;

/** A way's name or route number. */
interface WayLabel {
  text: string;
  isNumber: boolean;
}

export interface ItineraryLeg {
  /** The last leg has none. */
  landmark?: TourLandmark;
  /** From the tour's start to the leg's end. */
  distanceAlongM: number;
  /** The longest labelled ways, in order. Empty if they are those of the previous leg. */
  ways: WayLabel[];
}

function getWayLabel(activity: Activity, way: WayAttributes): WayLabel | undefined {
  if (way.name) return { text: way.name, isNumber: false };
  const routeNumber = isOnBicycle(activity) ? way.cyclingRouteNumber : way.hikingRouteNumber;
  return routeNumber && !isOnSnow(activity) ? { text: routeNumber, isNumber: true } : undefined;
}

function listMainWays(activity: Activity, segments: readonly TourSegment[]): WayLabel[] {
  const totals = new Map<string, { label: WayLabel; distanceM: number }>();
  for (const { way, distanceM } of segments) {
    const label = way && getWayLabel(activity, way.attributes);
    if (!label) continue;
    totals.set(label.text, {
      label,
      distanceM: distanceM + (totals.get(label.text)?.distanceM ?? 0),
    });
  }
  const minDistanceM = sumDistanceM(segments) * MIN_WAY_FRACTION;
  const longTotals = [...totals.values()].filter(({ distanceM }) => distanceM >= minDistanceM);
  const longestTotals = longTotals
    .toSorted((first, second) => second.distanceM - first.distanceM)
    .slice(0, MAX_WAY_COUNT_PER_LEG);
  return longTotals.filter((total) => longestTotals.includes(total)).map(({ label }) => label);
}

function selectWaypoints(visits: readonly LandmarkVisit[], totalM: number): LandmarkVisit[] {
  const usedDistancesM = [0, totalM];
  const waypoints: LandmarkVisit[] = [];
  for (const visit of visits.toSorted((first, second) =>
    compareHighlights(first.landmark, second.landmark),
  )) {
    const { landmark, distanceAlongM } = visit;
    const spacingM = isHighlight(landmark)
      ? MIN_HIGHLIGHT_SPACING_M
      : totalM * MIN_VILLAGE_SPACING_FRACTION;
    const isTooClose = usedDistancesM.some((usedM) => Math.abs(usedM - distanceAlongM) < spacingM);
    if (isTooClose || landmark.kind === 'locality') continue;
    usedDistancesM.push(distanceAlongM);
    if (waypoints.push(visit) === MAX_WAYPOINT_COUNT) break;
  }
  return visits.filter((visit) => waypoints.includes(visit));
}

/** Cuts a tour into legs at its most notable `visits`. */
export function createItinerary(
  activity: Activity,
  segments: readonly TourSegment[],
  visits: readonly LandmarkVisit[],
): ItineraryLeg[] {
  let totalM = 0;
  const middlesM = segments.map(({ distanceM }) => (totalM += distanceM) - distanceM / 2);
  const waypoints = selectWaypoints(visits, totalM);
  const legs = [...waypoints, { distanceAlongM: totalM }].map((waypoint, index) => {
    const startM = index > 0 ? waypoints[index - 1].distanceAlongM : 0;
    const legSegments = segments.filter(
      (_, segmentIndex) =>
        middlesM[segmentIndex] >= startM && middlesM[segmentIndex] < waypoint.distanceAlongM,
    );
    return { ...waypoint, ways: listMainWays(activity, legSegments) };
  });
  return legs.map((leg, index) =>
    index > 0 && isDeepStrictEqual(leg.ways, legs[index - 1].ways) ? { ...leg, ways: [] } : leg,
  );
}
