// Usage: npm run --silent transcript -- [--language de] [--units imperial] [--activity cycling] [--gps forest] SOURCE...
// Walks each GPX file or tour id and prints what the app says. Tours and junctions come from SERVER_URL.
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { tourSchema } from '@forcella/core/api/tours';
import { importGpx } from '@forcella/core/gpx/importGpx';
import { isSilent } from '@forcella/core/guidance/announcements/announcement';
import { applyFix } from '@forcella/core/guidance/session/applyFix';
import { startSession, type SessionUpdate } from '@forcella/core/guidance/session/session';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { LANGUAGES } from '@forcella/core/model/language';
import type { Coordinate } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { UNIT_SYSTEMS } from '@forcella/core/model/units';
import { formatLocalDate } from '@forcella/core/ways/closures';
import { createObservable } from '@forcella/mobile/src/events/observable';
import { formatAnnouncement } from '@forcella/mobile/src/i18n/instructions/announcementText';
import type { GuidanceTarget } from '@forcella/mobile/src/stores/guidance/guidanceState';
import { createRouteBuilder } from '@forcella/mobile/src/stores/guidance/routeBuilder';
import { createLocalizationStore } from '@forcella/mobile/src/stores/localization/localizationStore';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { z } from 'zod';
import { createGpsError, GPS_PROFILES } from '../simulation/gpsError';
import { simulatePacedWalk } from '../simulation/simulatePacedWalk';
import { fetchTile } from './fetchTile';

const { values, positionals: sources } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    units: { type: 'string' },
    activity: { type: 'string' },
    gps: { type: 'string' },
  },
});
const options = z
  .object({
    language: z.enum(LANGUAGES).default('en'),
    units: z.enum(UNIT_SYSTEMS).default('metric'),
    activity: z.enum(ACTIVITIES).optional(),
    gps: z.enum(['open', 'bike', 'forest']).default('open'),
  })
  .parse(values);
const serverUrl = process.env.SERVER_URL;
const settings = createObservable({ locale: options.language, units: options.units });
const localization = createLocalizationStore(settings, { getLanguageTags: () => [] }).getState();

async function loadTargets(source: string): Promise<GuidanceTarget[]> {
  if (existsSync(source)) {
    const { routes } = runToCompletion(importGpx(readFileSync(source), basename(source)));
    return routes.map(({ name, track, activity = 'hiking' }) => ({ name, track, activity }));
  }
  if (!serverUrl)
    throw new Error(`SOURCE must be a file when SERVER_URL is not set, received ${source}`);
  const response = await fetch(`${serverUrl}/tours/${encodeURIComponent(source)}`);
  if (!response.ok) throw new Error(`GET /tours/${source} failed with status ${response.status}`);
  const tour = tourSchema.parse(await response.json());
  return [{ ...tour, track: getTourTrack(tour) }];
}

function formatLine(
  { session, announcements }: SessionUpdate,
  { lat, lon }: Coordinate,
  timeSec: number,
): string {
  const spoken = announcements.filter((announcement) => !isSilent(announcement));
  if (spoken.length === 0) return '';
  const columns = [
    localization.formatter.formatStopwatch(timeSec),
    `${(session.progress.distanceAlongM / 1000).toFixed(2).padStart(6)} km`,
    `${lat.toFixed(5)},${lon.toFixed(5)}`,
    spoken.map((announcement) => formatAnnouncement(localization, announcement)).join(' '),
  ];
  return `${columns.join('  ')}\n`;
}

async function createTranscript(target: GuidanceTarget): Promise<string> {
  const { name, track } = target;
  const activity = options.activity ?? target.activity;
  const builder = createRouteBuilder(
    { name, track, activity },
    { getTile: async (kind, address) => (serverUrl ? fetchTile(serverUrl, kind, address) : null) },
    createFakeErrorLog(),
  );
  const date = formatLocalDate(START_TIMESTAMP_MS);
  const request = { isReversed: false, distanceAlongM: 0, date, hasSlopeClasses: true };
  await builder.buildRoute(request);
  await builder.loadTiles(() => Promise.resolve());
  if (serverUrl && builder.getTileStatus().hasMissingTiles)
    throw new Error(`SERVER_URL must serve the tiles of ${name}, received ${serverUrl}`);
  const route = await builder.buildRoute(request);
  const addError = createGpsError(1, GPS_PROFILES[options.gps]);
  const fixes = simulatePacedWalk(route, START_TIMESTAMP_MS, addError);

  let update = startSession(route);
  let transcript = `# ${name} (${activity})\n${formatLine(update, track[0], 0)}`;
  for (const filteredFix of filterFixes(fixes)) {
    update = applyFix(route, update.session, filteredFix);
    transcript += formatLine(update, filteredFix.fix, filteredFix.timeSec);
  }
  return transcript;
}

for (const source of sources) {
  for (const target of await loadTargets(source)) console.log(await createTranscript(target));
}
