// Usage: npm run record -- FILE...
// Records each JSON file of { fixes } with the app's stores, and prints the saved route's statistics.
import { readFile } from 'node:fs/promises';
import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { launchStores } from '@forcella/test/builders/stores';
import { z } from 'zod';

const fileSchema = z.object({
  fixes: z
    .array(
      coordinateSchema.extend({
        timestampMs: z.number(),
        accuracyM: z.number(),
        altitudeM: z.number().nullable().default(null),
        pressureHpa: z.number().optional(),
        speedMps: z.number().nullable().default(null),
      }),
    )
    .min(1),
});

async function recordFixes({ fixes }: z.infer<typeof fileSchema>) {
  const { services, stores } = await launchStores();
  services.clock.setTimestampMs(fixes[0].timestampMs);
  stores.outing.startRecording('hiking');
  for (const fix of fixes) {
    services.clock.advanceTimeTo(fix.timestampMs);
    services.location.emitFix({ ...fix, headingDeg: null });
  }
  const route = await stores.outing.saveOuting({ name: 'Recording', activity: 'hiking' });
  return { distanceM: route.distanceM, ascentM: route.ascentM, durationSec: route.durationSec };
}

for (const path of process.argv.slice(2)) {
  const file = fileSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  console.log(JSON.stringify(await recordFixes(file)));
}
