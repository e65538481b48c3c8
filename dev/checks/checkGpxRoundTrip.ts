// Usage: tsx dev/checks/checkGpxRoundTrip.ts DIRECTORY
// Imports every GPX file under DIRECTORY, passes it through the storage codec and exports it. The
// export must validate against DIRECTORY/gpx-1.1.xsd (needs xmllint) and import to the same content.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { GpxError } from '@forcella/core/gpx/gpxError';
import type { GpxContent } from '@forcella/core/gpx/gpxModel';
import { importGpx } from '@forcella/core/gpx/importGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { storedTrackSchema } from '@forcella/mobile/src/storage/trackCodec';
import { createGpxText } from '@forcella/test/builders/gpx';

/** Returns `null` for a file with nothing to import. */
function importContent(bytes: Uint8Array): GpxContent | null {
  try {
    const { routes, waypoints } = runToCompletion(importGpx(bytes, 'Unnamed.gpx'));
    return { routes, waypoints };
  } catch (error) {
    if (error instanceof GpxError && error.code === 'empty') return null;
    throw error;
  }
}

function findFailure(content: GpxContent, schemaPath: string): string | null {
  const routes = content.routes.map((route) => ({
    ...route,
    track: storedTrackSchema.decode(storedTrackSchema.encode(route.track)),
  }));
  const bytes = Buffer.from(createGpxText({ ...content, routes }));
  const xmllint = spawnSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, '-'], {
    input: bytes,
    encoding: 'utf8',
  });
  if (xmllint.error) throw xmllint.error;
  if (xmllint.status !== 0) return xmllint.stderr.split('\n')[0];
  return isDeepStrictEqual(importContent(bytes), content) ? null : 'the export imports differently';
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('usage: checkGpxRoundTrip.ts DIRECTORY');

let fileCount = 0;
let passedCount = 0;
for (const path of readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
  const content = path.endsWith('.gpx') && importContent(readFileSync(join(directory, path)));
  if (!content) continue;
  fileCount++;
  const failure = findFailure(content, join(directory, 'gpx-1.1.xsd'));
  if (failure === null) passedCount++;
  else console.log(`FAIL ${path}: ${failure}`);
}
console.log(`${passedCount} of ${fileCount} importable files pass`);
process.exitCode = fileCount > 0 && passedCount === fileCount ? 0 : 1;
