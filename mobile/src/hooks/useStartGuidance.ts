import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';
import type { GuidanceTarget } from '../stores/guidance/guidanceState';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useLocationRequest } from './useLocationRequest';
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

/** Returns the action behind every Navigate button. It ends on the Guidance screen. */
export function useStartGuidance(): AsyncAction<[target: GuidanceTarget]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectivity } = useServices();
  const { guidance, prompts } = useStores();
  const requestLocation = useLocationRequest();
  const requirePro = useProGate();

  function getCurrentTarget(): GuidanceTarget | null {
    const state = guidance.getState();
    return state.status === 'active' && state.session.progress.status !== 'arrived'
      ? state.target
      : null;
  }

  async function confirmReplacement(): Promise<boolean> {
    const currentTarget = getCurrentTarget();
    if (!currentTarget) return true;
    return prompts.confirm({
      title: t('guidance.start.replaceTitle'),
      message: t('guidance.start.replaceMessage', { name: currentTarget.name }),
      confirmLabel: t('guidance.start.replace'),
    });
  }

  const { run: start, isRunning } = useAsyncAction(async (target: GuidanceTarget) => {
    if (!(await confirmReplacement()) || !(await requestLocation('navigate'))) return;
    await guidance.start(target);
    navigation.navigate('Guidance');
  }, t('guidance.start.failed'));

  function run(target: GuidanceTarget): void {
    const currentTarget = getCurrentTarget();
    if (currentTarget && isSameTarget(currentTarget, target)) navigation.navigate('Guidance');
    else if (connectivity.getState()) start(target);
    else requirePro('offline', () => start(target));
  }

  return { run, isRunning };
}
