// Usage: npm run replay -- FILE...
// Prints one line per JSON file of { track, fixes }: the status and remaining distance at each fix.
import { readFile } from 'node:fs/promises';
import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { createProgressState } from '@forcella/core/guidance/progress/progressState';
import { updateProgress } from '@forcella/core/guidance/progress/updateProgress';
import {
  createRouteIndex,
  getRemainingDistanceM,
} from '@forcella/core/guidance/route-index/routeIndex';
import { z } from 'zod';

const replaySchema = z.object({
  track: z.array(coordinateSchema),
  fixes: z.array(coordinateSchema.extend({ timestampMs: z.number(), accuracyM: z.number() })),
});

function replayFixes({ track, fixes }: z.infer<typeof replaySchema>) {
  const routeIndex = createRouteIndex(track);
  let state = createProgressState();
  return fixes.map((position) => {
    const fix = { ...position, altitudeM: null, speedMps: null, headingDeg: null };
    state = updateProgress(routeIndex, state, fix).state;
    const distanceRemainingM = getRemainingDistanceM(routeIndex, state.distanceAlongM);
    return { status: state.status, distanceRemainingM };
  });
}

for (const path of process.argv.slice(2)) {
  const replay = replaySchema.parse(JSON.parse(await readFile(path, 'utf8')));
  console.log(JSON.stringify(replayFixes(replay)));
}
