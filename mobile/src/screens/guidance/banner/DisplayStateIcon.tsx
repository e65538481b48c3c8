import type { ConnectorStep } from '@forcella/core/guidance/rerouting/awayDisplayState';
import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import {
  mdiArrowUDownLeftBold,
  mdiArrowUpThick,
  mdiCallMerge,
  mdiCrosshairsGps,
  mdiCrosshairsOff,
  mdiCrosshairsQuestion,
  mdiFlagCheckered,
  mdiMapMarkerDistance,
} from '@mdi/js';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useCompassHeadingDeg } from '../../../hooks/usePosition';
import type { ColorName } from '../../../styles/theme';
import { ManeuverIcon } from './ManeuverIcon';

const ICONS = {
  locating: mdiCrosshairsGps,
  signalLost: mdiCrosshairsQuestion,
  accessLost: mdiCrosshairsOff,
  wrongDirection: mdiArrowUDownLeftBold,
  turnBack: mdiArrowUDownLeftBold,
  join: mdiCallMerge,
  distant: mdiMapMarkerDistance,
  atEnd: mdiFlagCheckered,
  arrived: mdiFlagCheckered,
};

interface DisplayStateIconProps {
  displayState: GuidanceDisplayState | ConnectorStep;
  /** Stands in for where the user faces on a phone with no compass. */
  courseDeg?: number | null;
  size: number;
  color: ColorName;
}

export function DisplayStateIcon({ displayState, courseDeg, ...iconProps }: DisplayStateIconProps) {
  switch (displayState.kind) {
    case 'instruction':
      return <ManeuverIcon maneuver={displayState.maneuver} {...iconProps} />;
    case 'connecting':
    case 'returning':
      return (
        <DisplayStateIcon displayState={displayState.step} courseDeg={courseDeg} {...iconProps} />
      );
    case 'departure':
    case 'approaching':
    case 'offRoute':
      return (
        <BearingArrow bearingDeg={displayState.bearingDeg} courseDeg={courseDeg} {...iconProps} />
      );
    default:
      return <Icon path={ICONS[displayState.kind]} {...iconProps} />;
  }
}

type BearingArrowProps = Omit<DisplayStateIconProps, 'displayState'> & { bearingDeg: number };

function BearingArrow({ bearingDeg, courseDeg, ...iconProps }: BearingArrowProps) {
  const headingDeg = useCompassHeadingDeg() ?? courseDeg ?? 0;
  return (
    <View style={{ transform: [{ rotate: `${bearingDeg - headingDeg}deg` }] }}>
      <Icon path={mdiArrowUpThick} {...iconProps} />
    </View>
  );
}
