import type { Coordinate } from '@forcella/core/model/track';
import { moveToDay } from '@forcella/core/terrain/daySteps';
import {
  createPlannerDay,
  findStepIndex,
  getInitialTimeMs,
  getNoonMs,
  type PlannerDay,
} from '@forcella/core/terrain/plannerDay';
import { useMemo, useState } from 'react';
import { useServices } from '../../context/AppContext';

export interface PlannerTime {
  day: PlannerDay;
  /** Identifies the day, whatever its selected time. */
  noonMs: number;
  /** The selected one of `day.selectableStepsMs`. */
  timestampMs: number;
  stepIndex: number;
  selectTime: (timestampMs: number) => void;
  /** Keeps the time on the clock. */
  selectDay: (dayMs: number) => void;
}

export function usePlannerTime(coordinate: Coordinate): PlannerTime {
  const { clock } = useServices();
  const [requestedMs, selectTime] = useState(() =>
    getInitialTimeMs(coordinate, clock.getTimestampMs()),
  );
  const noonMs = getNoonMs(requestedMs);
  const { lat, lon } = coordinate;
  const day = useMemo(() => createPlannerDay({ lat, lon }, noonMs), [lat, lon, noonMs]);
  const stepIndex = findStepIndex(day, requestedMs);
  const timestampMs = day.selectableStepsMs[stepIndex];
  const selectDay = (dayMs: number) => selectTime(moveToDay(timestampMs, dayMs));
  return { day, noonMs, timestampMs, stepIndex, selectTime, selectDay };
}
