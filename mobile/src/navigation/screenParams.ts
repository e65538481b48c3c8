import type { Coordinate } from '@forcella/core/model/track';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { CameraTarget } from '../map/mapDescription';
import type { ProFeature } from '../stores/entitlement/entitlementStore';

export type TabParams = {
  Map: { camera: CameraTarget } | undefined;
  Tours: undefined;
  MyRoutes: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteDetail: { routeId: string };
  TourDetail: { tourId: string };
  PoiEditor: { poiId: string } | { coordinate: Coordinate };
  Planner: { routeId: string; shouldFollowPaths?: boolean } | undefined;
  Guidance: undefined;
  MyPosition: undefined;
  Recording: undefined;
  SaveRecording: undefined;
  /** Without `routeId`, the moments are those of the running recording. */
  MomentGallery: { routeId?: string; momentId: string };
  Legend: undefined;
  ShadowPlanner: { routeId: string } | { tourId: string } | undefined;
  OfflineRegions: undefined;
  OfflineRegionEditor: { routeId: string } | { tourId: string } | undefined;
  Paywall: { feature: ProFeature } | undefined;
  Backup: undefined;
  StorageUse: undefined;
  LegacyLicence: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export interface StackScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
