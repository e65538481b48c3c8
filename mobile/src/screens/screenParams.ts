import type { PoiCategory } from '@forcella/core/model/poi';
import type { Coordinate } from '@forcella/core/model/track';
import type { FoundPlace } from '@forcella/core/places/foundPlace';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { RouteReference } from '../hooks/useReferencedRoute';
import type { ProFeature } from '../stores/entitlement/entitlementStore';
import type { CameraTarget } from '../views/mapDescription';

export type TabParams = {
  Map: { camera: CameraTarget } | { place: FoundPlace } | undefined;
  Tours: undefined;
  MyRoutes: undefined;
  Settings: undefined;
};

export interface PlannerParams {
  routeId?: string;
  shouldFollowPaths?: boolean;
  /** Starts a new plan between these points. */
  trip?: { from: Coordinate; to: Coordinate; name: string };
  /** Is appended to the draft, or starts a plan. */
  addedPoint?: Coordinate;
  /** Is shown in a card. */
  place?: FoundPlace;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteDetail: { routeId: string };
  TourDetail: { tourId: string };
  PoiEditor: { poiId: string } | { coordinate: Coordinate; name?: string; category?: PoiCategory };
  /** `origin` receives the chosen place as its parameter `place`. */
  PlaceSearch: { origin: 'Map' | 'Planner'; near?: Coordinate };
  Planner: PlannerParams | undefined;
  Guidance: undefined;
  MyPosition: undefined;
  Recording: undefined;
  SaveRecording: undefined;
  /** Without `routeId`, the moments are those of the running recording. */
  MomentGallery: { routeId?: string; momentId: string };
  Legend: undefined;
  ShadowPlanner: RouteReference | undefined;
  OfflineRegions: undefined;
  OfflineRegionEditor: RouteReference | undefined;
  Paywall: { feature: ProFeature } | undefined;
  Backup: undefined;
  StorageUse: undefined;
  LegacyLicence: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export interface StackRouteProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
