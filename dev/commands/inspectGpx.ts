// Usage: npm run --silent inspect-gpx -- FILE...
// Prints one JSON line per file with what the app imports from it, or the cause of its refusal.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { GpxError } from '@forcella/core/gpx/gpxError';
import { importGpx } from '@forcella/core/gpx/importGpx';
import { findRouteStartMs } from '@forcella/core/gpx/measuredTimes';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';

function formatTime(timestampMs: number | undefined): string | undefined {
  return timestampMs === undefined ? undefined : new Date(timestampMs).toISOString();
}

function inspectFile(path: string) {
  try {
    const content = runToCompletion(importGpx(readFileSync(path), basename(path)));
    return {
      routes: content.routes.map((route) => ({
        name: route.name,
        activity: route.activity,
        pointCount: route.track.length,
        momentCount: route.moments?.length,
        recordedAt: formatTime(findRouteStartMs(route)),
        ...getTrackStatistics(route.track),
      })),
      poiCount: content.waypoints.length,
      skippedPointCount: content.skipped.pointCount,
      skippedElevationCount: content.skipped.elevationCount,
      skippedTimeCount: content.skipped.timeCount,
      noisyProfileCount: content.skipped.noisyProfileCount,
    };
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    return { error: error.message };
  }
}

for (const path of process.argv.slice(2)) console.log(JSON.stringify(inspectFile(path)));
