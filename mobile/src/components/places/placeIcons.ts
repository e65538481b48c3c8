import type { Landmark } from '@forcella/core/junctions/junctionTile';
import { POI_BADGES } from '@forcella/core/map-style/symbols/overlayImages';
import type { FoundKind, FoundPlace } from '@forcella/core/places/foundPlace';
import {
  mdiBinoculars,
  mdiBus,
  mdiChessRook,
  mdiChurch,
  mdiCity,
  mdiGondola,
  mdiHiking,
  mdiHome,
  mdiHomeGroup,
  mdiHomeRoof,
  mdiHospitalBox,
  mdiImageFilterHdr,
  mdiMapMarkerOutline,
  mdiParking,
  mdiSignDirection,
  mdiSilverwareForkKnife,
  mdiSnowflake,
  mdiSummit,
  mdiTent,
  mdiTrain,
  mdiTunnelOutline,
  mdiWater,
  mdiWaterfall,
  mdiWaves,
} from '@mdi/js';

export const PLACE_ICONS: Record<FoundKind | Landmark['kind'], string> = {
  city: mdiCity,
  town: mdiCity,
  village: mdiHomeGroup,
  hamlet: mdiHomeGroup,
  settlement: mdiHomeGroup,
  locality: mdiMapMarkerOutline,
  peak: mdiSummit,
  saddle: mdiImageFilterHdr,
  hut: mdiHome,
  shelter: mdiHomeRoof,
  lake: mdiWaves,
  glacier: mdiSnowflake,
  waterfall: mdiWaterfall,
  gorge: mdiWaterfall,
  cave: mdiTunnelOutline,
  water: mdiWater,
  viewpoint: mdiBinoculars,
  castle: mdiChessRook,
  church: mdiChurch,
  restaurant: mdiSilverwareForkKnife,
  campsite: mdiTent,
  path: mdiHiking,
  lift: mdiGondola,
  station: mdiTrain,
  stop: mdiBus,
  parking: mdiParking,
  guidepost: mdiSignDirection,
  rescuePoint: mdiHospitalBox,
  point: mdiMapMarkerOutline,
};

export function getPlaceIcon(place: FoundPlace): string {
  if (place.kind === 'poi') return POI_BADGES[place.category].path;
  return PLACE_ICONS[place.kind];
}
