import type { FilteredFix } from '../location/locationFilter';
import { createAltitudeErrorEstimator } from './altitudeError';
import { advanceSlope, createSlope, type Slope } from './slope';
import { createMovingMedian } from './movingMedian';
import type { Revision } from './trackBuffer';

/** A median over this time removes spikes, and the wrong altitudes of a receiver's first fixes. */
const MEDIAN_WINDOW_SEC = 6;
/** A faster change, beyond this tolerance, is a correction by the receiver and no climb. */
const MAX_VERTICAL_SPEED_MPS = 10;
const SHIFT_TOLERANCE_M = 10;
/** Limits the points that a reversal rewrites in storage: 10 minutes, or 600 m or more. */
const MAX_PROVISIONAL_COUNT = 120;

/** Returns `heightsM` as elevations that lead monotonically from `startM` to the slope's extreme. */
function fitElevations(heightsM: readonly number[], startM: number, slope: Slope) {
  const { direction } = slope;
  let ele = slope.extremeHeightM;
  const reversed = [...heightsM].reverse().map((heightM) => {
    if ((ele - heightM) * direction > 0) ele = heightM;
    if ((startM - ele) * direction > 0) ele = startM;
    return { ele };
  });
  return reversed.reverse();
}

/**
 * Keeps drift out of the elevations. The elevation follows a climb to its very top, and stays there
 * until the altitude has fallen by more than drift explains; the same holds for a descent. The
 * points since the top are then revised, so the threshold takes nothing off a hill or its shape.
 */
export function createElevationFilter() {
  const updateMedian = createMovingMedian(MEDIAN_WINDOW_SEC);
  const updateError = createAltitudeErrorEstimator();
  let startedAtSec: number | undefined;
  let slope: Slope | null = null;
  /** The last final point, and the heights of the provisional points after it. */
  let held = { elevationM: 0, direction: 0, heightsM: [] as number[] };

  /** Returns `shifted`, and changes no elevation, when no movement explains the new altitude. */
  function addFix({ fix: { altitudeM }, motion, timeSec }: FilteredFix): 'accepted' | 'shifted' {
    if (altitudeM === null) return 'accepted';
    startedAtSec ??= timeSec;
    const medianM = updateMedian(altitudeM, timeSec);
    if (slope) {
      const maxChangeM = SHIFT_TOLERANCE_M + MAX_VERTICAL_SPEED_MPS * (timeSec - slope.timeSec);
      if (Math.abs(medianM - slope.altitudeM) > maxChangeM) return 'shifted';
      const errorM = updateError(medianM, timeSec);
      advanceSlope(slope, { timeSec, altitudeM: medianM, errorM, motion });
    } else if (timeSec - startedAtSec >= MEDIAN_WINDOW_SEC) {
      slope = createSlope(timeSec, medianM);
    }
    return 'accepted';
  }

  /** To be called after each point that is stored at `getElevationM()`. */
  function addSample(): Revision {
    if (!slope) return { changes: [], provisionalCount: 0 };
    const { elevationM, direction, heightsM } = held;
    heightsM.push(slope.heightM);
    if (heightsM.length > MAX_PROVISIONAL_COUNT) heightsM.shift();
    if (slope.extremeHeightM === elevationM)
      return { changes: [], provisionalCount: heightsM.length };
    held = { elevationM: slope.extremeHeightM, direction: slope.direction, heightsM: [] };
    const isReversal = slope.direction !== direction && heightsM.length > 1;
    const changes = isReversal ? fitElevations(heightsM, elevationM, slope) : [];
    return { changes, provisionalCount: 0 };
  }

  /** Adds the part of the current climb or descent by which the elevation lags behind. */
  function removeLag(): void {
    if (slope && (slope.altitudeM - slope.extremeHeightM) * slope.direction > 0)
      slope.extremeHeightM = slope.altitudeM;
  }

  function finalizeElevations(): void {
    held.heightsM = [];
  }

  const getElevationM = () => slope && slope.extremeHeightM;
  return { addFix, addSample, removeLag, finalizeElevations, getElevationM };
}
