import type { PowerRestriction } from '@forcella/core/power/powerRestriction';
import { createEmitter } from '@forcella/mobile/src/events/observable';

/** A phone on a charger, with no restriction. */
export function createFakePower() {
  const changes = createEmitter<void>();
  let restriction: PowerRestriction | null = null;
  const power = {
    batteryLevel: null as number | null,
    getBatteryLevel: (): Promise<number | null> => Promise.resolve(power.batteryLevel),
    getRestriction: () => Promise.resolve(restriction),
    watchChanges: changes.subscribe,
    openSettings: () => Promise.resolve(),
    setRestriction(nextRestriction: PowerRestriction | null) {
      const hasEvent = [restriction, nextRestriction].includes('batterySaver');
      restriction = nextRestriction;
      if (hasEvent) changes.emit();
    },
  };
  return power;
}
