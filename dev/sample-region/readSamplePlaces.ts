import { readFileSync } from 'node:fs';
import type { Coordinate } from '@forcella/core/model/track';
import type { PlaceId } from './network/places';
import { SAMPLE_FILES } from './sampleFiles';

export function readSamplePlaces(): Record<PlaceId, Coordinate> {
  return JSON.parse(readFileSync(SAMPLE_FILES.places, 'utf8')) as Record<PlaceId, Coordinate>;
}
