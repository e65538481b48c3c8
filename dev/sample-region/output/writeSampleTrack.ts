import { writeFile } from 'node:fs/promises';
import { roundPoint } from '@forcella/core/geometry/roundPoint';
import type { GpxContent } from '@forcella/core/gpx/gpxModel';
import { writeGpx } from '@forcella/core/gpx/writeGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import type { ElevationModel } from '@forcella/server/elevation/elevationModel';
import { addElevations } from '@forcella/server/elevation/addElevations';
import { readSampleTiles } from '../../fake-server/sampleTiles';
import { traceItinerary } from '../../fake-server/traceItinerary';
import type { PlaceId } from '../network/places';
import { readSamplePlaces } from '../readSamplePlaces';
import { SAMPLE_FILES } from '../sampleFiles';

const ITINERARY: PlaceId[] = [
  'stOswin',
  'chapel',
  'larchHut',
  'oswinView',
  'oswinSouth',
  'stOswin',
];

export async function writeSampleTrack(
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<void> {
  const { line } = await traceItinerary(await readSampleTiles(), ITINERARY, 'hike');
  const track = ((await addElevations(line, elevationModel)) ?? line).map(roundPoint);
  const { larchHut, oswinView } = readSamplePlaces();
  const content: GpxContent = {
    routes: [{ name: 'Lärchenhütte loop', activity: 'hiking', track }],
    waypoints: [
      { ...larchHut, name: 'Lärchenhütte', category: 'hut', note: 'Open from May to October' },
      { ...oswinView, name: 'Oswinblick', category: 'viewpoint', note: 'Bench above the valley' },
    ],
  };
  await writeFile(SAMPLE_FILES.track, runToCompletion(writeGpx(content)));
}
