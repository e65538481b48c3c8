import type { Coordinate } from '@forcella/core/model/track';
import type { Way } from '@forcella/core/ways/way';
import type { Tags } from '../../ways/tags/tags';

export interface WayAttributes extends Way {
  pisteType?: string;
  pisteDifficulty?: string;
}

export interface MemberWay {
  role: string;
  attributes: WayAttributes;
  line: readonly Coordinate[];
}

export const HIGHLIGHT_KINDS = ['peak', 'hut', 'saddle'] as const;
export type HighlightKind = (typeof HIGHLIGHT_KINDS)[number];

export interface Landmark extends Coordinate {
  kind: HighlightKind | 'town' | 'hamlet' | 'locality';
  name: string;
  ele: number | null;
}

export interface RouteRelation {
  id: string;
  tags: Tags;
  ways: readonly MemberWay[];
  /** Those near one of the ways. */
  landmarks: readonly Landmark[];
}

/** A straight piece of a tour. One that closes a gap between two ways has no `way`. */
export interface Segment {
  from: Coordinate;
  to: Coordinate;
  distanceM: number;
  way?: MemberWay;
}

export function isHighlight({ kind }: Landmark): boolean {
  return HIGHLIGHT_KINDS.some((highlightKind) => highlightKind === kind);
}

export function sumDistanceM(segments: readonly Segment[]): number {
  return segments.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
}
