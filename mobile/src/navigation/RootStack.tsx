import { useIsPro } from '../hooks/useProGate';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { GuidanceScreen } from '../screens/guidance/GuidanceScreen';
import { LegacyLicenceScreen } from '../screens/legacy-licence/LegacyLicenceScreen';
import { LegendScreen } from '../screens/legend/LegendScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { MomentGalleryScreen } from '../screens/moment-gallery/MomentGalleryScreen';
import { MyPositionScreen } from '../screens/my-position/MyPositionScreen';
import { OfflineRegionEditorScreen } from '../screens/offline-region-editor/OfflineRegionEditorScreen';
import { OfflineRegionsScreen } from '../screens/offline-regions/OfflineRegionsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PlaceSearchScreen } from '../screens/place-search/PlaceSearchScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';
import { PoiEditorScreen } from '../screens/poi-editor/PoiEditorScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RecordingScreen } from '../screens/recording/RecordingScreen';
import { RouteDetailScreen } from '../screens/route-detail/RouteDetailScreen';
import { SaveRecordingScreen } from '../screens/save-recording/SaveRecordingScreen';
import { ShadowPlannerScreen } from '../screens/shadow-planner/ShadowPlannerScreen';
import { StorageUseScreen } from '../screens/storage-use/StorageUseScreen';
import { TourDetailScreen } from '../screens/tour-detail/TourDetailScreen';
import { MainTabs } from './MainTabs';
import { NativeStack } from './NativeStack';

export function RootStack() {
  const isPro = useIsPro();
  return (
    <NativeStack.Navigator>
      <NativeStack.Screen name="Tabs" component={MainTabs} />
      <NativeStack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <NativeStack.Screen name="TourDetail" component={TourDetailScreen} />
      <NativeStack.Screen name="PoiEditor" component={PoiEditorScreen} />
      <NativeStack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
      <NativeStack.Screen name="Planner" component={PlannerScreen} />
      <NativeStack.Screen name="Guidance" component={GuidanceScreen} />
      <NativeStack.Screen name="MyPosition" component={MyPositionScreen} />
      <NativeStack.Screen name="Recording" component={RecordingScreen} />
      <NativeStack.Screen name="SaveRecording" component={SaveRecordingScreen} />
      <NativeStack.Screen name="MomentGallery" component={MomentGalleryScreen} />
      <NativeStack.Screen name="Legend" component={LegendScreen} />
      <NativeStack.Screen name="OfflineRegions" component={OfflineRegionsScreen} />
      <NativeStack.Screen name="Paywall" component={PaywallScreen} />
      <NativeStack.Screen name="Backup" component={BackupScreen} />
      <NativeStack.Screen name="StorageUse" component={StorageUseScreen} />
      <NativeStack.Screen name="LegacyLicence" component={LegacyLicenceScreen} />
      <NativeStack.Screen name="Privacy" component={PrivacyScreen} />
      <NativeStack.Screen name="Licences" component={LicencesScreen} />
      {/* The navigator removes these routes when Pro ends. */}
      {isPro && (
        <>
          <NativeStack.Screen name="ShadowPlanner" component={ShadowPlannerScreen} />
          <NativeStack.Screen name="OfflineRegionEditor" component={OfflineRegionEditorScreen} />
        </>
      )}
    </NativeStack.Navigator>
  );
}
