import { writeFile } from 'node:fs/promises';
import type { Places } from '../network/locatePlaces';
import { convertToCoordinate } from '../plane';
import { SAMPLE_FILES } from '../sampleFiles';

export async function writePlaces(places: Places): Promise<void> {
  const entries = Object.entries(places).map(([id, { point }]) => [id, convertToCoordinate(point)]);
  await writeFile(SAMPLE_FILES.places, JSON.stringify(Object.fromEntries(entries)));
}
