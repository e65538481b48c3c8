import type { Coordinate } from '@forcella/core/model/track';
import type { Way } from '@forcella/core/ways/way';
import type { Tags } from '../../ways/tags/tags';
import type { TourLandmark } from './landmarks';

export interface WayAttributes extends Way {
  pisteType?: string;
  pisteDifficulty?: string;
}

export interface MemberWay {
  role: string;
  attributes: WayAttributes;
  line: readonly Coordinate[];
}

/** A route relation, or ways that are a route without one and have the tags that it would have. */
export interface RouteRelation {
  id: string;
  tags: Tags;
  ways: readonly MemberWay[];
  /** Those near one of the ways. */
  landmarks: readonly TourLandmark[];
}

/** A straight piece of a tour. One that closes a gap between two ways has no `way`. */
export interface TourSegment {
  from: Coordinate;
  to: Coordinate;
  distanceM: number;
  way?: Pick<MemberWay, 'attributes'>;
}

export function sumDistanceM(segments: readonly TourSegment[]): number {
  return segments.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
}
