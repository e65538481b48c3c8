import { importGpx } from '@forcella/core/gpx/importGpx';
import type { Track } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { readFileSync } from 'node:fs';
import { SAMPLE_FILES } from './sampleFiles';

export function readSampleTrack(): Track {
  return runToCompletion(importGpx(readFileSync(SAMPLE_FILES.track), SAMPLE_FILES.track)).routes[0]
    .track;
}
