import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { DIFFICULTIES, MAX_RATING, tourIdSchema } from '@forcella/core/api/tours';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { checkGpxSize, importGpx } from '@forcella/core/gpx/importGpx';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { LANGUAGES } from '@forcella/core/model/language';
import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import {
  createTourRecord,
  type LocalizedText,
  type TourRecord,
} from '@forcella/core/tours/tourRecord';
import { z } from 'zod';
import type { ElevationModel } from '../../elevation/elevationModel';
import { formatIssue } from '../../validation/formatIssue';
import { addElevations } from '../../elevation/addElevations';
import { OSM_TOUR_ID_PREFIX } from '../osm/createOsmTour';

const MAX_DESCRIPTION_LENGTH = 20_000;
const MAX_HIGHLIGHT_COUNT = 50;
/** A tour is one line, so GPX segments must meet within the off-route distance. */
const MAX_SEGMENT_GAP_M = 50;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !/\p{Cs}|[^\P{Cc}\s]/u.test(text), 'must hold no control character');
}

/** Accepts one text, or texts by language. A missing language takes English, German or Italian. */
function createLocalizedSchema(maxLength: number) {
  return z
    .preprocess(
      (value) => (typeof value === 'string' ? { en: value } : value),
      z.partialRecord(z.enum(LANGUAGES), createTextSchema(maxLength)),
    )
    .transform(({ de, en, it }): LocalizedText => {
      const fallback = en ?? de ?? it ?? '';
      return { de: de ?? fallback, en: fallback, it: it ?? fallback };
    })
    .refine(({ en }) => en !== '', 'must have a text in de, en or it');
}

const recordSchema = z.strictObject({
  id: tourIdSchema.refine(
    (id) => !id.startsWith(OSM_TOUR_ID_PREFIX),
    `must not start with ${OSM_TOUR_ID_PREFIX}`,
  ),
  name: createLocalizedSchema(MAX_NAME_LENGTH),
  description: createLocalizedSchema(MAX_DESCRIPTION_LENGTH),
  activity: z.enum(ACTIVITIES),
  difficulty: z.enum(DIFFICULTIES),
  gpx: z.string().min(1),
  rating: z
    .strictObject({ average: z.number().min(1).max(MAX_RATING), count: z.int32().min(1) })
    .optional(),
  durationMin: z.int32().min(1).optional(),
  startName: createTextSchema(MAX_NAME_LENGTH).optional(),
  highlights: z.array(createTextSchema(MAX_NAME_LENGTH)).max(MAX_HIGHLIGHT_COUNT).optional(),
  attribution: createTextSchema(MAX_NAME_LENGTH).optional(),
});

async function readGpxTrack(path: string): Promise<Track> {
  checkGpxSize((await stat(path)).size);
  const { routes } = runToCompletion(importGpx(await readFile(path), path));
  if (routes.length !== 1)
    throw new Error(`gpx must hold one track or route, received ${routes.length}`);
  const [{ track }] = routes;
  const hasGap = track.some(
    (point, index) =>
      index > 0 && point.isAfterBreak && getDistanceM(track[index - 1], point) > MAX_SEGMENT_GAP_M,
  );
  if (hasGap) throw new Error(`gpx segments must be at most ${MAX_SEGMENT_GAP_M} m apart`);
  return track;
}

/** Some exporters write 0 for an unknown elevation. */
function hasElevations(track: Track): boolean {
  return track.every(({ ele }) => ele !== undefined) && track.some(({ ele }) => ele !== 0);
}

/** Converts one record of the editorial file, or rejects with the reason. */
export async function convertEditorialRecord(
  json: unknown,
  gpxDirectory: string,
  elevationModel?: Pick<ElevationModel, 'getElevations'>,
): Promise<TourRecord> {
  const result = recordSchema.safeParse(json);
  if (!result.success) throw new Error(formatIssue(result.error));
  const { gpx, rating, ...fields } = result.data;
  const gpxTrack = await readGpxTrack(resolve(gpxDirectory, gpx.replaceAll('\\', '/')));
  const track = hasElevations(gpxTrack)
    ? gpxTrack
    : elevationModel &&
      (await addElevations(
        gpxTrack.map(({ lat, lon }) => ({ lat, lon })),
        elevationModel,
      ));
  if (!track)
    throw new Error('gpx must have elevations, or lie within the imported elevation data');
  return createTourRecord({
    ...fields,
    source: 'editorial',
    ratingAvg: rating?.average,
    ratingCount: rating?.count,
    track,
  });
}
