import type { Activity } from '@forcella/core/model/activity';
import type { DifficultyAssessment } from '../osm/assessDifficulty';
import type { ExpertGrade } from '../osm/relationTags';
import type { HighlightKind, Landmark } from '../osm/routeRelation';
import type { SurfaceDistance } from '../osm/surfaces';

/** All that a generated description may state. */
export interface TourFacts extends DifficultyAssessment {
  activity: Activity;
  expertGrade?: ExpertGrade;
  isRoundTrip: boolean;
  start?: Landmark;
  end?: Landmark;
  distanceM: number;
  ascentM: number;
  descentM: number;
  maxElevationM: number;
  highlights: readonly Landmark[];
  /** Longest first. */
  surfaces: readonly SurfaceDistance[];
  /** The distance on ways that are closed to the activity. */
  bannedDistanceM: number;
}

export type Relief = 'flat' | 'uphill' | 'downhill' | 'mixed';

/** One language's sentences. */
export interface Wording {
  describeCourse: (facts: TourFacts) => string;
  describeRelief: (relief: Relief, facts: TourFacts) => string;
  describeHighlights: (kind: HighlightKind, landmarks: readonly Landmark[]) => string;
  describeSurfaces: (surfaces: readonly SurfaceDistance[]) => string;
  expertGrades: Record<ExpertGrade, string>;
  describeHardest: (
    hardest: NonNullable<TourFacts['hardest']>,
    options: { isAtStart: boolean; statesExtent: boolean },
  ) => string;
  describeUngraded: (distanceM: number) => string;
  describeBan: (distanceM: number, isOnBicycle: boolean) => string;
  builtWaysOnly: string;
  avalancheWarning: string;
}
