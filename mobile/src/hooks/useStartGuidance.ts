import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';
import type { GuidanceTarget } from '../stores/guidance/guidanceState';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useLocationRequest } from './useLocationRequest';
import { useOutingHandover } from './useOutingHandover';
import { useProGate } from './useProGate';

/** Storage rounds a track's coordinates to this precision. */
const COORDINATE_TOLERANCE_DEG = 1e-7;

function isSameTarget(first: GuidanceTarget, second: GuidanceTarget): boolean {
  return (
    first.activity === second.activity &&
    first.track.length === second.track.length &&
    first.track.every(({ lat, lon }, index) => {
      const other = second.track[index];
      return Math.hypot(lat - other.lat, lon - other.lon) < COORDINATE_TOLERANCE_DEG;
    })
  );
}

/** Returns the action of every Navigate button. It starts guidance and opens its screen. */
export function useStartGuidance(): AsyncAction<[target: GuidanceTarget]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectivity } = useServices();
  const { guidance, outing } = useStores();
  const requestLocation = useLocationRequest();
  const handOverOuting = useOutingHandover();
  const requirePro = useProGate();

  /** Returns to the Guidance screen when it is already on the stack. */
  const showGuidance = () => navigation.navigate('Guidance', undefined, { pop: true });

  function getCurrentTarget(): GuidanceTarget | null {
    const state = guidance.getState();
    return state.status === 'active' && state.session.progress.status !== 'arrived'
      ? state.target
      : null;
  }

  const { runAction: startGuidance, isRunning } = useAsyncAction(async (target: GuidanceTarget) => {
    if (!(await requestLocation('navigate')) || !(await handOverOuting())) return;
    await outing.startNavigation(target);
    showGuidance();
  }, t('guidance.start.failed'));

  function requestGuidance(target: GuidanceTarget): void {
    const currentTarget = getCurrentTarget();
    if (currentTarget && isSameTarget(currentTarget, target)) showGuidance();
    else if (connectivity.getState()) startGuidance(target);
    else requirePro('offline', () => startGuidance(target));
  }

  return { runAction: requestGuidance, isRunning };
}
