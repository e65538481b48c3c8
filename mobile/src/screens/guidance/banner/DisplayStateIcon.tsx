import type { ConnectorStep } from '@forcella/core/guidance/rerouting/awayDisplayState';
import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import {
  mdiArrowUDownLeftBold,
  mdiCallMerge,
  mdiCrosshairsGps,
  mdiCrosshairsOff,
  mdiCrosshairsQuestion,
  mdiFlagCheckered,
  mdiMapMarkerDistance,
  mdiNavigation,
} from '@mdi/js';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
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
  /** Where the user faces. The arrow to the route is drawn relative to it. */
  headingDeg: number;
  size: number;
  color: ColorName;
}

export function DisplayStateIcon({
  displayState,
  headingDeg,
  ...iconProps
}: DisplayStateIconProps) {
  switch (displayState.kind) {
    case 'instruction':
      return <ManeuverIcon maneuver={displayState.maneuver} {...iconProps} />;
    case 'connecting':
    case 'returning':
      return (
        <DisplayStateIcon displayState={displayState.step} headingDeg={headingDeg} {...iconProps} />
      );
    case 'departure':
    case 'approaching':
    case 'offRoute':
      return (
        <View style={{ transform: [{ rotate: `${displayState.bearingDeg - headingDeg}deg` }] }}>
          <Icon path={mdiNavigation} {...iconProps} />
        </View>
      );
    default:
      return <Icon path={ICONS[displayState.kind]} {...iconProps} />;
  }
}
