// Usage: npm run --silent transcript -- [--language de] [--units imperial] [--activity cycling] SOURCE...
// Walks each GPX file or tour id and prints what the app says. Tours and junctions come from SERVER_URL.
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { tourSchema } from '@forcella/core/api/tours';
import { importGpx } from '@forcella/core/gpx/importGpx';
import { isSilent } from '@forcella/core/guidance/announcements/announcement';
import { buildManeuvers } from '@forcella/core/guidance/maneuvers/buildManeuvers';
import { applyFix } from '@forcella/core/guidance/session/applyFix';
import { createGuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import { startSession, type SessionUpdate } from '@forcella/core/guidance/session/session';
import { ACTIVITIES, getRoutingProfile } from '@forcella/core/model/activity';
import { LANGUAGES } from '@forcella/core/model/language';
import type { Coordinate } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { UNIT_SYSTEMS } from '@forcella/core/model/units';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { createObservable } from '@forcella/mobile/src/events/observable';
import { formatAnnouncement } from '@forcella/mobile/src/i18n/instructions/announcementText';
import type { GuidanceTarget } from '@forcella/mobile/src/stores/guidance/guidanceState';
import { createLocalizationStore } from '@forcella/mobile/src/stores/localization/localizationStore';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import { z } from 'zod';
import { createGpsError, GPS_PROFILES } from '../simulation/gpsError';
import { simulateWalk } from '../simulation/simulateWalk';
import { fetchJunctionTiles } from './fetchJunctionTiles';

const SPEEDS_MPS = { hike: 1.1, mtb: 4.2, road: 7 };

const { values, positionals: sources } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    units: { type: 'string' },
    activity: { type: 'string' },
  },
});
const options = z
  .object({
    language: z.enum(LANGUAGES).default('en'),
    units: z.enum(UNIT_SYSTEMS).default('metric'),
    activity: z.enum(ACTIVITIES).optional(),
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

async function createTranscript({ name, activity, track }: GuidanceTarget): Promise<string> {
  const routeIndex = createRouteIndex(track);
  const tiles = serverUrl ? await fetchJunctionTiles(serverUrl, track) : [];
  const profile = getRoutingProfile(options.activity ?? activity);
  const route = createGuidedRoute(
    routeIndex,
    options.activity ?? activity,
    runToCompletion(buildManeuvers(routeIndex, tiles, options.activity ?? activity)),
  );
  const fixes = simulateWalk(track, {
    speedMps: SPEEDS_MPS[profile],
    startTimestampMs: START_TIMESTAMP_MS,
    addError: createGpsError(1, GPS_PROFILES.open),
  });

  let update = startSession(route);
  let transcript = `# ${name} (${profile})\n${formatLine(update, track[0], 0)}`;
  for (const filteredFix of filterFixes(fixes)) {
    update = applyFix(route, update.session, filteredFix);
    transcript += formatLine(update, filteredFix.fix, filteredFix.timeSec);
  }
  return transcript;
}

for (const source of sources) {
  for (const target of await loadTargets(source)) console.log(await createTranscript(target));
}
