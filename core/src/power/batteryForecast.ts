/** Assumed until the drain is measured. Few phones use less with GPS on, so it raises no false alarm. */
const ASSUMED_DRAIN_PER_SEC = 0.05 / 3600;
/** A shorter span would measure one look at the map. */
const MIN_SPAN_SEC = 15 * 60;
/** Older drops describe another temperature or screen use. */
const MAX_SPAN_SEC = 60 * 60;
/** A route of several days outlasts any charge. Its warning waits until it concerns this day. */
const MAX_WARNING_RUNTIME_SEC = 8 * 3600;

interface BatterySample {
  timeSec: number;
  /** From 0 to 1. */
  level: number;
}

/** The discharge since the phone was last on a charger. */
export interface Discharge {
  latest: BatterySample;
  /** The samples at which the level fell. Only there is it exact: iOS reports steps of 5%. */
  drops: readonly BatterySample[];
}

export function addBatterySample(discharge: Discharge | null, sample: BatterySample): Discharge {
  if (!discharge || sample.level > discharge.latest.level) return { latest: sample, drops: [] };
  if (sample.level === discharge.latest.level) return { ...discharge, latest: sample };
  const previousDrop = discharge.drops.at(-1);
  const recentDrops = discharge.drops.filter(
    (drop) => drop === previousDrop || sample.timeSec - drop.timeSec <= MAX_SPAN_SEC,
  );
  return { latest: sample, drops: [...recentDrops, sample] };
}

function estimateDrainPerSec({ drops }: Discharge): number {
  const first = drops.at(0);
  const last = drops.at(-1);
  if (!first || !last || last.timeSec - first.timeSec < MIN_SPAN_SEC) return ASSUMED_DRAIN_PER_SEC;
  return (first.level - last.level) / (last.timeSec - first.timeSec);
}

export function isBatteryInsufficient(discharge: Discharge, remainingSec: number): boolean {
  const runtimeSec = discharge.latest.level / estimateDrainPerSec(discharge);
  return runtimeSec < Math.min(remainingSec, MAX_WARNING_RUNTIME_SEC);
}
