import { isDanger } from '@forcella/core/guidance/maneuvers/maneuver';
import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import type { ColorName } from '../../../styles/theme';

interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** A danger beyond 500 m keeps the color of an instruction. */
const MAX_WARNING_DISTANCE_M = 500;

const NEUTRAL: ColorPair = { background: 'elevated', foreground: 'text' };
const PRIMARY: ColorPair = { background: 'primary', foreground: 'onPrimary' };
const WARNING: ColorPair = { background: 'warningFill', foreground: 'onWarning' };
const DANGER: ColorPair = { background: 'dangerFill', foreground: 'onDanger' };

const DISPLAY_STATE_COLORS: Record<GuidanceDisplayState['kind'], ColorPair> = {
  locating: NEUTRAL,
  approaching: NEUTRAL,
  distant: NEUTRAL,
  atEnd: NEUTRAL,
  connecting: PRIMARY,
  instruction: PRIMARY,
  arrived: PRIMARY,
  returning: WARNING,
  wrongDirection: WARNING,
  signalLost: WARNING,
  accessLost: DANGER,
  offRoute: DANGER,
};

export function getDisplayStateColors(displayState: GuidanceDisplayState): ColorPair {
  const isWarning =
    displayState.kind === 'instruction' &&
    displayState.distanceM <= MAX_WARNING_DISTANCE_M &&
    (isDanger(displayState.maneuver) || displayState.maneuver.type === 'lastExit');
  return isWarning ? WARNING : DISPLAY_STATE_COLORS[displayState.kind];
}
