import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import {
  mdiArrowUDownLeftBold,
  mdiCrosshairsGps,
  mdiCrosshairsOff,
  mdiCrosshairsQuestion,
  mdiFlagCheckered,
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
  atEnd: mdiFlagCheckered,
  arrived: mdiFlagCheckered,
};

interface DisplayStateIconProps {
  displayState: GuidanceDisplayState;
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
