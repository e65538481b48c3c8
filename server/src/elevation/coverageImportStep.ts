import { getBounds } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { ImportStep } from '../import/importStep';
import { openImportedElevation } from './importedElevation';

/** About 2 km. */
const SAMPLE_SPACING_DEG = 0.02;

/** One point of a way for each cell, grouped by the one-degree squares that elevation comes in. */
const SELECT_SAMPLES = `
  SELECT json_agg(json_build_object('lat', lat_lon[1], 'lon', lat_lon[2])) AS coordinates
  FROM (
    SELECT min(ARRAY[ST_Y(point), ST_X(point)]) AS lat_lon
    FROM ways, unnest(ARRAY[ST_StartPoint(geometry), ST_EndPoint(geometry)]) point
    GROUP BY floor(ST_Y(point) / ${SAMPLE_SPACING_DEG}), floor(ST_X(point) / ${SAMPLE_SPACING_DEG})
  ) samples
  GROUP BY floor(lat_lon[1]), floor(lat_lon[2])`;

/** Returns a name such as N47E011, as in the file names of Copernicus and SRTM. */
function formatSquare({ lat, lon }: Coordinate): string {
  const formatDegrees = (degrees: number, digitCount: number) =>
    String(Math.abs(Math.floor(degrees))).padStart(digitCount, '0');
  return `${lat < 0 ? 'S' : 'N'}${formatDegrees(lat, 2)}${lon < 0 ? 'W' : 'E'}${formatDegrees(lon, 3)}`;
}

export const coverageImportStep: ImportStep = {
  title: 'Checking that the elevation covers the paths',
  async runStep({ database, directory, reportProgress }) {
    const model = await openImportedElevation(directory);
    const { rows } = await database.query<{ coordinates: Coordinate[] }>(SELECT_SAMPLES);
    let hasElevation = rows.length === 0;
    for (const { coordinates } of rows) {
      const elevationsM = await model.getElevations(coordinates);
      const gaps = coordinates.filter((_, index) => elevationsM[index] === undefined);
      hasElevation ||= gaps.length < coordinates.length;
      if (gaps.length === 0) continue;
      const percentage = Math.ceil((100 * gaps.length) / coordinates.length);
      const bounds = getBounds(gaps).map((degrees) => degrees.toFixed(2));
      reportProgress(
        `Warning: no elevation for ${percentage}% of the mapped area in ${formatSquare(gaps[0])} (${bounds.join()}). It gets no tours, and its routes no ascent`,
      );
    }
    if (!hasElevation) throw new Error('No elevation file covers a path of the extract');
  },
};
