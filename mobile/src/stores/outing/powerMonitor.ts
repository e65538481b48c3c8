import { getReroutedRemainder } from '@forcella/core/guidance/rerouting/reroutedRemainder';
import { getBackgroundTask } from '@forcella/core/outing/outingStatus';
import {
  addBatterySample,
  type Discharge,
  isBatteryInsufficient,
} from '@forcella/core/power/batteryForecast';
import type { PowerRestriction } from '@forcella/core/power/powerRestriction';
import { createObservable, type Observable, type Unsubscribe } from '../../events/observable';
import { formatAnnouncement } from '../../i18n/instructions/announcementText';
import type { Localization } from '../../i18n/localization';
import type { Services } from '../../services/services';
import type { GuidanceEngine } from '../guidance/guidanceStore';
import type { Settings } from '../settings/settingsStore';
import type { OutingStore } from './outingStore';

const POLL_INTERVAL_SEC = 30;

/** The warnings that have been spoken on the way and still hold. */
export type PowerWarnings = Record<PowerRestriction | 'batteryInsufficient', boolean>;

const NO_WARNINGS: PowerWarnings = {
  batterySaver: false,
  backgroundRestricted: false,
  batteryInsufficient: false,
};

interface PowerMonitorDependencies {
  services: Pick<Services, 'clock' | 'errorLog' | 'power' | 'speech' | 'vibration'>;
  localization: Observable<Localization>;
  settings: Observable<Settings>;
  outing: OutingStore;
  guidance: GuidanceEngine;
}

/** Announces a restriction that begins on the way, and, once an outing, a battery that will not last. */
export function createPowerMonitor({
  services: { clock, errorLog, power, speech, vibration },
  localization,
  settings,
  outing,
  guidance,
}: PowerMonitorDependencies): Observable<PowerWarnings> {
  const { getState, setState, subscribe } = createObservable(NO_WARNINGS);
  let subscriptions: Unsubscribe[] = [];
  /** `undefined` until the first reading, of which the dialog at the start has told the user. */
  let restriction: PowerRestriction | null | undefined;
  let discharge: Discharge | null = null;
  /** Counted in ticks, which a change of the clock does not affect. */
  let timeSec = 0;
  let hasWarnedOfBattery = false;

  function setWarning(kind: keyof PowerWarnings, isRaised: boolean): void {
    if (getState()[kind] !== isRaised) setState({ ...getState(), [kind]: isRaised });
  }

  async function announceRestriction(kind: PowerRestriction): Promise<void> {
    const announcement = { type: 'powerRestricted', restriction: kind } as const;
    if (guidance.getState().status === 'active') return guidance.emitAnnouncement(announcement);
    // A recording has no voice of its own, and would lose the rest of its track unnoticed.
    const current = localization.getState();
    vibration.playPattern('signalLost');
    if (settings.getState().guidanceMode !== 'vibration')
      await speech.speakText(formatAnnouncement(current, announcement), current.language);
  }

  async function checkRestriction(): Promise<void> {
    const current = settings.getState().backgroundLocation ? await power.getRestriction() : null;
    const previous = restriction;
    if (subscriptions.length === 0 || current === previous) return;
    restriction = current;
    if (previous) setWarning(previous, false);
    if (!current || previous === undefined) return;
    setWarning(current, true);
    await announceRestriction(current);
  }

  async function checkBattery(): Promise<void> {
    const level = await power.getBatteryLevel();
    discharge = level === null ? null : addBatterySample(discharge, { timeSec, level });
    if (!discharge) return setWarning('batteryInsufficient', false);
    const state = guidance.getState();
    if (hasWarnedOfBattery || state.status !== 'active') return;
    // Until the route is reached, the user may be driving to its start.
    if (['locating', 'approaching'].includes(state.session.progress.status)) return;
    if (!isBatteryInsufficient(discharge, getReroutedRemainder(state).durationSec)) return;
    hasWarnedOfBattery = true;
    setWarning('batteryInsufficient', true);
    guidance.emitAnnouncement({ type: 'batteryInsufficient', level: discharge.latest.level });
  }

  function checkPower(): void {
    void errorLog.runBestEffort('power.checkRestriction', checkRestriction);
    void errorLog.runBestEffort('power.checkBattery', checkBattery);
  }

  function startMonitoring(): void {
    discharge = null;
    subscriptions = [
      power.watchChanges(checkPower),
      clock.startTicker(POLL_INTERVAL_SEC * 1000, () => {
        timeSec += POLL_INTERVAL_SEC;
        checkPower();
      }),
    ];
    checkPower();
  }

  function stopMonitoring(): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    setState(NO_WARNINGS);
  }

  outing.subscribe(({ status }) => {
    if (status === 'idle') hasWarnedOfBattery = false;
    if (!getBackgroundTask(status)) {
      // An outing continues from `arrived` with no dialog, so its last reading stays the baseline.
      if (status !== 'arrived') restriction = undefined;
      stopMonitoring();
    } else if (subscriptions.length === 0) {
      startMonitoring();
    }
  });

  return { getState, subscribe };
}
