import { sumValues } from '../math/sumValues';
import type { RouteAnalysis } from './analyzeRoute';
import { DIFFICULTY_CLASSES, findHardestGrade, SURFACE_CLASSES } from './breakdowns';
import { compareFindings, MAX_INTERRUPTION_M, type Finding } from './finding';
import { createBreakdown, mergeRanges, sumLengthsM } from './ranges';
import type { Slopes } from './slopes';
import { getHardestScales } from './wayFindings';

/** Equal for the findings of one subject in different windows. */
function getSubjectKey(finding: Finding): string {
  return JSON.stringify({ ...finding, sections: null, lengthM: null, scales: null });
}

function joinFindings(findings: Finding[]): Finding {
  const joined = {
    ...findings[0],
    sections: mergeRanges(
      findings.flatMap(({ sections }) => sections),
      MAX_INTERRUPTION_M,
    ),
    lengthM: sumValues(findings.map(({ lengthM }) => lengthM)),
  };
  const scales = findings.flatMap((finding) => (finding.kind === 'grade' ? finding.scales : []));
  return joined.kind === 'grade' ? { ...joined, scales: getHardestScales(scales) } : joined;
}

function joinSlopes(slopes: Slopes[]): Slopes | null {
  if (slopes.length === 0) return null;
  return {
    steepTerrain: slopes[0].steepTerrain.map(({ minDeg }, index) => {
      const ranges = mergeRanges(slopes.flatMap(({ steepTerrain }) => steepTerrain[index].ranges));
      return { minDeg, ranges, lengthM: sumLengthsM(ranges) };
    }),
    unknownM: sumValues(slopes.map(({ unknownM }) => unknownM)),
  };
}

/** `analyses` are those of all windows of one route, in route order. */
export function joinAnalyses(analyses: RouteAnalysis[]): RouteAnalysis {
  const groups = new Map<string, Finding[]>();
  for (const finding of analyses.flatMap(({ findings }) => findings)) {
    const key = getSubjectKey(finding);
    groups.set(key, (groups.get(key) ?? []).concat(finding));
  }
  const difficultyRanges = analyses.flatMap(({ difficulty }) => difficulty.ranges);
  const surfaceRanges = analyses.flatMap(({ surface }) => surface.ranges);
  const difficulty = createBreakdown(difficultyRanges, DIFFICULTY_CLASSES);
  return {
    ...analyses[0],
    difficulty,
    surface: createBreakdown(surfaceRanges, SURFACE_CLASSES),
    hardestGrade: findHardestGrade(difficulty),
    findings: [...groups.values()].map(joinFindings).sort(compareFindings),
    slopes: joinSlopes(analyses.flatMap(({ slopes }) => slopes ?? [])),
    isIncomplete: analyses.some(({ isIncomplete }) => isIncomplete),
  };
}
