import { densifyLine } from '@forcella/core/geometry/densifyLine';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import type { ElevationReader } from '../elevation/elevationModel';

/** Over a shorter distance, the error of the elevation model outweighs the rise. */
const MIN_BASELINE_M = 160;
const MAX_SAMPLE_SPACING_M = 180;

export interface Slope {
  lengthM: number;
  /** The rise per metre, in the way's forward direction. 0 where elevations are unknown. */
  gradient: number;
}

/** The slopes from the end of the previous section to a node of the way. */
export interface SlopeSection {
  slopes: Slope[];
  endNodeIndex: number;
}

/** Lists points along `line` that are at least the baseline apart, and both its ends. */
function listSamples(line: readonly Coordinate[]) {
  const points = densifyLine(line, MAX_SAMPLE_SPACING_M);
  const samples = [{ point: points[0], distanceM: 0 }];
  let distanceM = 0;
  for (let index = 1; index < points.length; index++) {
    distanceM += getDistanceM(points[index - 1], points[index]);
    const isTooClose = distanceM - samples[samples.length - 1].distanceM < MIN_BASELINE_M;
    if (isTooClose && index < points.length - 1) continue;
    if (isTooClose && samples.length > 1) samples.pop();
    samples.push({ point: points[index], distanceM });
  }
  return samples;
}

function listSections(
  nodes: readonly Coordinate[],
  samples: ReturnType<typeof listSamples>,
  elevationsM: readonly (number | undefined)[],
): SlopeSection[] {
  const sections: SlopeSection[] = [];
  let slopes: Slope[] = [];
  for (let index = 1; index < samples.length; index++) {
    const lengthM = samples[index].distanceM - samples[index - 1].distanceM;
    const [fromM, toM] = [elevationsM[index - 1], elevationsM[index]];
    const riseM = fromM === undefined || toM === undefined ? 0 : toM - fromM;
    slopes.push({ lengthM, gradient: riseM / Math.max(lengthM, MIN_BASELINE_M / 2) });
    const endNodeIndex = nodes.indexOf(samples[index].point);
    if (endNodeIndex < 0) continue;
    sections.push({ slopes, endNodeIndex });
    slopes = [];
  }
  return sections;
}

/** Resolves to the sections of each line. Nearby lines share their reads of the elevation model. */
export async function measureSlopes(
  lines: readonly (readonly Coordinate[])[],
  elevationModel: ElevationReader,
): Promise<SlopeSection[][]> {
  const samplesByLine = lines.map(listSamples);
  const elevationsM = await elevationModel.getElevations(
    samplesByLine.flat().map(({ point }) => point),
  );
  let endIndex = 0;
  return samplesByLine.map((samples, index) => {
    endIndex += samples.length;
    return listSections(
      lines[index],
      samples,
      elevationsM.slice(endIndex - samples.length, endIndex),
    );
  });
}
