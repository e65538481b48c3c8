import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { DRIFT_TIME_SEC } from './drift';
import { findStandstill } from './findStandstill';
import { getSmoothingWeight, smoothValue } from './lowPass';
import { findBendIndices, straightenPath, type Sample } from './straightenPath';

/** Receivers that report a better accuracy drift no less. */
const MIN_ERROR_RADIUS_M = 5;
/** Fixes are smoothed over this many error radii of the way, and over no more than this time. */
const SMOOTHING_RADII = 0.15;
const MAX_SMOOTHING_SEC = 4;
/** At climbing pace a sensor alternates between the true speed and 0. The speed is kept this long. */
const MAX_SPEED_DROPOUT_SEC = 8;
const MIN_WALKING_SPEED_MPS = 0.2;
/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.02;
/** The position lags no further behind the fixes, in error radii, when the sensor's speed is too low. */
const MAX_LAG_RADII = 2.5;
/** Drift does not carry the fixes this many error radii away. */
const DEPARTURE_RADII = 4;
/** Points stay provisional no longer than the departure takes at this speed. */
const MIN_DEPARTURE_SPEED_MPS = 0.06;

export interface PathRevision {
  /** New positions for the last points. Empty when all stay where they are. */
  positions: readonly Coordinate[];
  /** The number of last points that a later revision can still move. */
  provisionalCount: number;
}

const FINAL_PATH: PathRevision = { positions: [], provisionalCount: 0 };

/**
 * Keeps drift out of the positions. With a measured speed, the position follows the fixes no faster
 * than that. Without one, only hindsight tells drift from a walk: points stay provisional until the
 * fixes have departed from the last final one, and are then laid along the way that led there.
 */
export function createPositionFilter(first: FilteredFix) {
  let position: Coordinate = first.fix;
  let smoothedFix: Coordinate = first.fix;
  let timeSec = first.timeSec;
  let errorRadiusM = Math.max(MIN_ERROR_RADIUS_M, first.fix.accuracyM);
  let measured = { speedMps: 0, timeSec: -Infinity };
  /** The last final point, then the smoothed fix of each provisional one. */
  let samples: Sample[] = [createSample(position)];
  /** How far the fixes have got from the last final point. `null` holds the position, as in a rest. */
  let reachM: number | null = null;

  const hasMeasuredSpeed = () => timeSec - measured.timeSec <= MAX_SPEED_DROPOUT_SEC;
  const getOffsetM = (sample: Coordinate) => getDistanceM(samples[0], sample);

  function createSample({ lat, lon }: Coordinate): Sample {
    return { lat, lon, timeSec };
  }

  function followFixes(stepM: number, maxLagM = Infinity): void {
    const lagM = getDistanceM(position, smoothedFix);
    if (lagM === 0) return;
    const fraction = clampToRange(stepM, lagM - maxLagM, lagM) / lagM;
    position = interpolateCoordinate(position, smoothedFix, fraction);
  }

  function addFix({ fix, motion, timeSec: fixTimeSec }: FilteredFix): void {
    const stepSec = fixTimeSec - timeSec;
    const fixRadiusM = Math.max(MIN_ERROR_RADIUS_M, fix.accuracyM);
    const decayedRadiusM = smoothValue(errorRadiusM, fixRadiusM, stepSec, DRIFT_TIME_SEC);
    const smoothingSec = Math.min(
      MAX_SMOOTHING_SEC,
      (SMOOTHING_RADII * fixRadiusM) / motion.speedMps,
    );
    timeSec = fixTimeSec;
    errorRadiusM = Math.max(fixRadiusM, decayedRadiusM);
    smoothedFix = interpolateCoordinate(
      smoothedFix,
      fix,
      getSmoothingWeight(stepSec, smoothingSec),
    );
    const speedMps = fix.speedMps ?? 0;
    if (motion.kind === 'measured' || (hasMeasuredSpeed() && speedMps >= MIN_WALKING_SPEED_MPS))
      measured = { speedMps, timeSec };
    if (hasMeasuredSpeed())
      followFixes(measured.speedMps * CATCH_UP_FACTOR * stepSec, MAX_LAG_RADII * errorRadiusM);
  }

  function holdPosition(): PathRevision {
    samples = [createSample(position)];
    reachM = null;
    return FINAL_PATH;
  }

  /** Returns the index of the last sample that belongs to the rest at the last final point. */
  function findDepartureIndex(): number {
    let index = reachM === null ? samples.length - 2 : 0;
    while (getOffsetM(samples[index]) > errorRadiusM) index--;
    return index;
  }

  function revisePath(): PathRevision {
    const departureIndex = findDepartureIndex();
    const path = samples.slice(departureIndex);
    path[0] = { ...samples[0], timeSec: path[0].timeSec };
    const bendIndices = findBendIndices(path, errorRadiusM);
    const line = straightenPath(path, bendIndices);
    // The last leg, or half of the only one, stays provisional: the next bend may lie just ahead.
    const finalIndex =
      bendIndices.length > 2 ? bendIndices[bendIndices.length - 2] : path.length >> 1;
    const positions = Array<Coordinate>(departureIndex).fill(path[0]).concat(line.slice(1));
    samples = [{ ...path[finalIndex], ...line[finalIndex] }, ...path.slice(finalIndex + 1)];
    position = line[line.length - 1];
    reachM = getOffsetM(position);
    return { positions, provisionalCount: samples.length - 1 };
  }

  /** Gathers the samples from `startIndex` on at `center`, unless the position is held near it. */
  function endPathAt(center: Coordinate, startIndex: number): PathRevision {
    if (reachM === null && getOffsetM(center) < MAX_LAG_RADII * errorRadiusM) return holdPosition();
    samples = samples.map((sample, index) =>
      index > 0 && index >= startIndex ? { ...sample, ...center } : sample,
    );
    return endPath();
  }

  function endPath(): PathRevision {
    const { positions } = revisePath();
    return { ...holdPosition(), positions };
  }

  /** To be called after each point that is stored at `getPosition()`. */
  function addSample(): PathRevision {
    if (hasMeasuredSpeed()) return holdPosition();
    samples.push(createSample(smoothedFix));
    const offsetM = getOffsetM(smoothedFix);
    const departureM = DEPARTURE_RADII * errorRadiusM;
    if (offsetM >= departureM) return revisePath();
    const standstill = findStandstill(samples, errorRadiusM);
    if (standstill) return endPathAt(standstill.center, standstill.startIndex);
    if (timeSec - samples[0].timeSec > departureM / MIN_DEPARTURE_SPEED_MPS) return holdPosition();
    if (reachM !== null && offsetM > reachM) {
      followFixes(offsetM - reachM);
      reachM = offsetM;
    }
    return { positions: [position], provisionalCount: samples.length - 1 };
  }

  /** Decides the provisional points with no further hindsight. */
  function finalizePath(): PathRevision {
    if (reachM === null) return holdPosition();
    const revision = samples.length === 1 ? holdPosition() : endPath();
    // The user has not halted, so the position keeps following the fixes.
    reachM = 0;
    return revision;
  }

  /** Returns the distance covered since the last sample. */
  function getStepM(): number {
    return getDistanceM(samples[samples.length - 1], hasMeasuredSpeed() ? position : smoothedFix);
  }

  return { addFix, addSample, finalizePath, getStepM, getPosition: () => position };
}
