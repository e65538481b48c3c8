import type { Maneuver, TurnManeuver } from '@forcella/core/guidance/maneuvers/maneuver';
import { POI_BADGES } from '@forcella/core/map-style/symbols/overlayImages';
import {
  mdiAlert,
  mdiAngleAcute,
  mdiArrowUDownLeftBold,
  mdiFlagCheckered,
  mdiHome,
  mdiImageFilterHdr,
  mdiMapMarkerDistance,
  mdiMinusCircle,
  mdiSignDirection,
  mdiSummit,
} from '@mdi/js';
import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import type { ColorName } from '../../../styles/theme';
import { JunctionDiagram } from './JunctionDiagram';
import { RoundaboutDiagram } from './RoundaboutDiagram';
import { spreadBranches } from './spreadBranches';

/** The icon set has no zigzag path. */
const SWITCHBACKS_ICON =
  'M12 1l4.5 5.5h-3.1v1.3l7.6 3.7-9.5 4.2 7 2.8-8.6 4.5-1.3-2.4 3.5-1.8L4 15.7l10.3-4.4-3.7-1.8v-3H7.5z';

const ICONS = {
  turnaround: mdiArrowUDownLeftBold,
  switchbacks: SWITCHBACKS_ICON,
  warning: mdiAlert,
  lastExit: mdiSignDirection,
  restriction: mdiMinusCircle,
  slope: mdiAngleAcute,
  gap: mdiMapMarkerDistance,
  arrival: mdiFlagCheckered,
  hut: mdiHome,
  peak: mdiSummit,
  saddle: mdiImageFilterHdr,
};
const TURN_ANGLES_DEG = { slight: 45, normal: 90, sharp: 135 };

function getTurnBranches({ junction, side, sharpness }: TurnManeuver) {
  const angleDeg = TURN_ANGLES_DEG[sharpness] * (side === 'left' ? -1 : 1);
  return junction?.branches ?? [{ angleDeg, kind: 'path' as const, isTaken: true }];
}

interface ManeuverIconProps {
  maneuver: Maneuver;
  size: number;
  color: ColorName;
}

export const ManeuverIcon = memo(function ManeuverIcon({
  maneuver,
  ...iconProps
}: ManeuverIconProps) {
  if ('junction' in maneuver && maneuver.junction?.isRoundabout) {
    return <RoundaboutDiagram junction={maneuver.junction} {...iconProps} />;
  }
  switch (maneuver.type) {
    case 'turn':
      return (
        <JunctionDiagram
          branches={spreadBranches(getTurnBranches(maneuver), maneuver.side)}
          {...iconProps}
        />
      );
    case 'keep':
    case 'straight': {
      const branches = spreadBranches(
        maneuver.junction.branches,
        maneuver.type === 'keep' ? maneuver.side : 'ahead',
      );
      return <JunctionDiagram branches={branches} {...iconProps} />;
    }
    case 'landmark':
      return <Icon path={ICONS[maneuver.kind]} {...iconProps} />;
    case 'poi':
      return <Icon path={POI_BADGES[maneuver.category].path} {...iconProps} />;
    default:
      return <Icon path={ICONS[maneuver.type]} {...iconProps} />;
  }
});
