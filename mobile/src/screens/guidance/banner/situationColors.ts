import type { Situation } from '../../../stores/guidance/situation';
import type { ColorName } from '../../../styles/theme';

interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

const NEUTRAL: ColorPair = { background: 'elevated', foreground: 'text' };
const PRIMARY: ColorPair = { background: 'primary', foreground: 'onPrimary' };
const WARNING: ColorPair = { background: 'warningFill', foreground: 'onWarning' };
const DANGER: ColorPair = { background: 'dangerFill', foreground: 'onDanger' };

export const SITUATION_COLORS: Record<Situation['kind'], ColorPair> = {
  locating: NEUTRAL,
  approaching: NEUTRAL,
  atEnd: NEUTRAL,
  instruction: PRIMARY,
  arrived: PRIMARY,
  wrongDirection: WARNING,
  signalLost: WARNING,
  accessLost: DANGER,
  offRoute: DANGER,
};
