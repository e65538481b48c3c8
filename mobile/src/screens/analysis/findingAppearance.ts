import { getSeverity, type Finding } from '@forcella/core/analysis/finding';
import {
  mdiAlertOutline,
  mdiBikeFast,
  mdiCalendarRemoveOutline,
  mdiCancel,
  mdiCarMultiple,
  mdiEyeOffOutline,
  mdiGrain,
  mdiImageFilterHdr,
  mdiLadder,
  mdiLinkVariant,
  mdiMinusCircleOutline,
  mdiPaw,
  mdiSlopeDownhill,
  mdiWalk,
  mdiWaves,
} from '@mdi/js';
import type { Tone } from '../../components/tones';

const ICONS: Record<Finding['kind'], string> = {
  grade: mdiImageFilterHdr,
  closure: mdiCalendarRemoveOutline,
  sanctuary: mdiPaw,
  ban: mdiCancel,
  dangerousRoad: mdiCarMultiple,
  unpaved: mdiGrain,
  steepOffPath: mdiSlopeDownhill,
  steepUngraded: mdiSlopeDownhill,
  ladder: mdiLadder,
  rope: mdiLinkVariant,
  abandoned: mdiAlertOutline,
  faint: mdiEyeOffOutline,
  oneWay: mdiMinusCircleOutline,
  bikeTrail: mdiBikeFast,
  pushing: mdiWalk,
  ford: mdiWaves,
};

export function getFindingAppearance(finding: Finding): { icon: string; tone: Tone } {
  return { icon: ICONS[finding.kind], tone: getSeverity(finding) };
}
