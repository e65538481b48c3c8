// Usage: npm run replay -- FILE...
// Prints one line per JSON file of { track, fixes }: the status and remaining distance at each fix.
import { readFile } from 'node:fs/promises';
import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { createProgressState } from '@forcella/core/guidance/progress/progressState';
import { updateProgress } from '@forcella/core/guidance/progress/updateProgress';
import { createRouteIndex, getRemainingDistanceM } from '@forcella/core/route-index/routeIndex';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { z } from 'zod';

const replaySchema = z.object({
  track: z.array(coordinateSchema),
  fixes: z.array(coordinateSchema.extend({ timestampMs: z.number(), accuracyM: z.number() })),
});

function replayFixes({ track, fixes }: z.infer<typeof replaySchema>) {
  const routeIndex = createRouteIndex(track);
  const sensorFixes = fixes.map((fix) => ({
    ...fix,
    altitudeM: null,
    speedMps: null,
    headingDeg: null,
  }));
  let state = createProgressState(routeIndex);
  return filterFixes(sensorFixes).map((filteredFix) => {
    state = updateProgress(routeIndex, state, filteredFix);
    return {
      // With no usable fix so far, the user has not reached the route.
      status: state.status === 'locating' ? 'approaching' : state.status,
      distanceRemainingM: getRemainingDistanceM(routeIndex, state.distanceAlongM),
    };
  });
}

for (const path of process.argv.slice(2)) {
  const replay = replaySchema.parse(JSON.parse(await readFile(path, 'utf8')));
  console.log(JSON.stringify(replayFixes(replay)));
}
