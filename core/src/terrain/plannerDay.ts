import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { isSunlitFractionStep, listDayStepsMs, TIME_STEP_MS } from './daySteps';
import { getSunPosition, getSunTimes, type SunTimes } from './sun';

/** A calendar day, in the device's time zone, at one place. */
export interface PlannerDay extends SunTimes {
  /** The steps from the last before sunrise to the first after sunset, and 08:00 to 18:00. */
  selectableStepsMs: number[];
}

export function getNoonMs(timestampMs: number): number {
  return new Date(timestampMs).setHours(12, 0, 0, 0);
}

function isSunUp(coordinate: Coordinate, timestampMs: number): boolean {
  return getSunPosition(coordinate, timestampMs).elevationDeg > 0;
}

export function createPlannerDay(coordinate: Coordinate, timestampMs: number): PlannerDay {
  const stepsMs = listDayStepsMs(timestampMs);
  const sunStates = stepsMs.map((stepMs) => isSunUp(coordinate, stepMs));
  const indexes = [...stepsMs.keys()].filter(
    (index) => isSunlitFractionStep(stepsMs[index]) || sunStates[index - 1] || sunStates[index + 1],
  );
  return {
    ...getSunTimes(coordinate, getNoonMs(timestampMs)),
    selectableStepsMs: stepsMs.slice(indexes[0], indexes[indexes.length - 1] + 1),
  };
}

/** Returns the index of the selectable step nearest to `timestampMs`. */
export function findStepIndex({ selectableStepsMs }: PlannerDay, timestampMs: number): number {
  const index = Math.round((timestampMs - selectableStepsMs[0]) / TIME_STEP_MS);
  return clampToRange(index, 0, selectableStepsMs.length - 1);
}

/** Returns `nowMs` by day and noon by night, when the whole map would be dark. */
export function getInitialTimeMs(coordinate: Coordinate, nowMs: number): number {
  return isSunUp(coordinate, nowMs) ? nowMs : getNoonMs(nowMs);
}
