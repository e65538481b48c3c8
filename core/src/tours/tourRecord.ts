import type { Tour } from '../api/tours';
import { createOutline } from '../geometry/outline';
import { roundPoint } from '../geometry/roundPoint';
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

type RequiredField = 'id' | 'source' | 'name' | 'description' | 'activity' | 'difficulty';
type OptionalField =
  | 'hasUngradedSections'
  | 'category'
  | 'routeNumber'
  | 'durationMin'
  | 'ratingAvg'
  | 'ratingCount'
  | 'startName'
  | 'highlights'
  | 'keywords'
  | 'attribution';

export type TourRecordInput = Required<Pick<TourRecord, RequiredField>> &
  Partial<Pick<TourRecord, OptionalField>> & { track: Track };

export function getTourTrack({ geometry }: Pick<Tour, 'geometry'>): TrackPoint[] {
  return geometry.coordinates.map(([lon, lat, ele]) =>
    ele === undefined ? { lat, lon } : { lat, lon, ele },
  );
}

/** Derives the statistics from the rounded line, so a route saved from the tour shows the same. */
export function createTourRecord({ track, ...input }: TourRecordInput): TourRecord {
  const roundedTrack = track.map(roundPoint);
  const { distanceM, ascentM, descentM } = getTrackStatistics(roundedTrack);
  const durationSec = estimateDurationSec(input.activity, distanceM, ascentM);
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
    geometry: {
      type: 'LineString',
      coordinates: roundedTrack.map(({ lat, lon, ele }) =>
        ele === undefined ? [lon, lat] : [lon, lat, ele],
      ),
    },
  };
}

/** The names in the other languages become keywords, so that they find a downloaded tour too. */
export function localizeName(
  { name, keywords = [] }: Pick<TourRecord, 'name' | 'keywords'>,
  language: Language,
): Pick<Tour, 'name' | 'keywords'> {
  const otherNames = Object.values(name).filter((text) => text !== name[language]);
  return { name: name[language], keywords: [...new Set([...otherNames, ...keywords])] };
}

export function localizeTour(record: TourRecord, language: Language): Tour {
  return {
    ...record,
    ...localizeName(record, language),
    description: record.description[language],
  };
}
