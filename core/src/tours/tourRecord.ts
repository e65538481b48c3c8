import type { Tour } from '../api/tours';
import { createOutline } from '../geometry/outline';
import { getRoutingProfile } from '../model/activity';
import type { Language } from '../model/language';
import type { Track, TrackPoint } from '../model/track';
import { estimateDurationSec } from '../statistics/duration';
import { getTrackStatistics } from '../statistics/trackStatistics';

export type LocalizedText = Record<Language, string>;

/** A tour as the catalog stores it, in every language. */
export interface TourRecord extends Omit<Tour, 'name' | 'description'> {
  name: LocalizedText;
  description: LocalizedText;
}

type RequiredField = 'id' | 'name' | 'description' | 'activity' | 'difficulty';
type OptionalField =
  | 'hasUngradedSections'
  | 'durationMin'
  | 'ratingAvg'
  | 'ratingCount'
  | 'startName'
  | 'highlights'
  | 'attribution';

export type TourRecordInput = Pick<TourRecord, RequiredField> &
  Partial<Pick<TourRecord, OptionalField>> & { track: Track };

type Position = Tour['geometry']['coordinates'][number];

/** Keeps 10 cm. */
function convertToPosition({ lat, lon, ele }: TrackPoint): Position {
  const position: Position = [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
  if (ele !== undefined) position.push(Math.round(ele * 10) / 10);
  return position;
}

export function getTourTrack({ geometry }: Pick<Tour, 'geometry'>): TrackPoint[] {
  return geometry.coordinates.map(([lon, lat, ele]) =>
    ele === undefined ? { lat, lon } : { lat, lon, ele },
  );
}

/** Derives the figures from the rounded line, so a route saved from the tour shows the same. */
export function createTourRecord({ track, ...input }: TourRecordInput): TourRecord {
  const geometry: Tour['geometry'] = {
    type: 'LineString',
    coordinates: track.map(convertToPosition),
  };
  const roundedTrack = getTourTrack({ geometry });
  const { distanceM, ascentM, descentM } = getTrackStatistics(roundedTrack);
  const durationSec = estimateDurationSec(getRoutingProfile(input.activity), distanceM, ascentM);
  return {
    ...input,
    hasUngradedSections: input.hasUngradedSections ?? false,
    distanceM: Math.round(distanceM),
    ascentM: Math.round(ascentM),
    descentM: Math.round(descentM),
    durationMin: input.durationMin ?? Math.max(1, Math.round(durationSec / 60)),
    ratingAvg: input.ratingAvg ?? 0,
    ratingCount: input.ratingCount ?? 0,
    startLat: roundedTrack[0].lat,
    startLon: roundedTrack[0].lon,
    highlights: input.highlights ?? [],
    outline: createOutline(roundedTrack),
    geometry,
  };
}

export function localizeTour(record: TourRecord, language: Language): Tour {
  return { ...record, name: record.name[language], description: record.description[language] };
}
