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
import type { Situation } from '../../../stores/guidance/situation';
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

interface SituationIconProps {
  situation: Situation;
  /** Where the user faces. The arrow to the route is drawn relative to it. */
  headingDeg: number;
  size: number;
  color: ColorName;
}

export function SituationIcon({ situation, headingDeg, ...iconProps }: SituationIconProps) {
  switch (situation.kind) {
    case 'instruction':
      return <ManeuverIcon maneuver={situation.maneuver} {...iconProps} />;
    case 'approaching':
    case 'offRoute':
      return (
        <View style={{ transform: [{ rotate: `${situation.bearingDeg - headingDeg}deg` }] }}>
          <Icon path={mdiNavigation} {...iconProps} />
        </View>
      );
    default:
      return <Icon path={ICONS[situation.kind]} {...iconProps} />;
  }
}
