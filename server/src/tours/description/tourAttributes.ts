import type { Activity } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import type { Closure } from '@forcella/core/ways/way';
import type { DifficultyAssessment } from '../osm/assessDifficulty';
import type {
  TourLandmark,
  TourLandmarkKind,
  NearbyLandmark,
  TrailheadKind,
  LandmarkVisit,
} from '../osm/landmarks';
import type { ExpertGrade } from '../osm/relationTags';
import type { SurfaceDistance } from '../osm/surfaces';
import type { ItineraryLeg } from './itinerary';

export type NearbyTrailhead = NearbyLandmark<TrailheadKind>;

/** All that a generated description may state. */
export interface TourAttributes extends DifficultyAssessment {
  activity: Activity;
  track: Track;
  expertGrade?: ExpertGrade;
  /** Set for a mapped route whose name is more than a list of waypoints. */
  hasProperName?: boolean;
  isRoundTrip: boolean;
  start?: TourLandmark;
  end?: TourLandmark;
  distanceM: number;
  ascentM: number;
  descentM: number;
  /** From `estimateEffortMin`. Users see the time of the activity instead. */
  durationMin: number;
  maxElevationM: number;
  /** The car park and the stop near the start, and the stop near the end. */
  parking?: NearbyTrailhead;
  stop?: NearbyTrailhead;
  returnStop?: NearbyTrailhead;
  /** The highlights and places on the way, in order. */
  visits: readonly LandmarkVisit[];
  eateries: readonly LandmarkVisit[];
  itinerary: readonly ItineraryLeg[];
  pathNames: readonly string[];
  closures: readonly Closure[];
  /** Longest first. */
  surfaces: readonly SurfaceDistance[];
  /** The distance on ways that are closed to the activity. */
  bannedDistanceM: number;
}

export type ProfileShape = 'flat' | 'uphill' | 'downhill' | 'mixed';

/** One language's sentences. */
export interface DescriptionTemplates {
  describeCourse: (attributes: TourAttributes) => string;
  describeRelief: (relief: ProfileShape, attributes: TourAttributes) => string;
  /** `distance` is `undefined` for a trailhead right at the start. */
  describeTrailhead: (landmark: TourLandmark<TrailheadKind>, distance?: string) => string;
  noTrailhead: string;
  describeReturnStop: (landmark: TourLandmark<TrailheadKind>, distance?: string) => string;
  describeReturnWay: (distance: string) => string;
  descentNotIncluded: string;
  itinerary: {
    title: string;
    kinds: Partial<Record<TourLandmarkKind, string>>;
    backAtStart: string;
    end: string;
    via: string;
    trail: string;
    bikeRoute: string;
  };
  describeEateries: (list: string) => string;
  describeClosures: (periods: string) => string;
  describeSurfaces: (surfaces: readonly SurfaceDistance[]) => string;
  expertGrades: Record<ExpertGrade, string>;
  describeHardest: (
    hardest: NonNullable<TourAttributes['hardest']>,
    options: { isAtStart: boolean; statesExtent: boolean },
  ) => string;
  describeUngraded: (distanceM: number) => string;
  describeBan: (distanceM: number, isOnBicycle: boolean) => string;
  builtWaysOnly: string;
  avalancheWarning: string;
}
