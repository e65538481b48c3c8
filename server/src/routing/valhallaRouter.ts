import pLimit from 'p-limit';
import { z } from 'zod';
import type { LegRequest, LegResult, Router } from './router';
import { createValhallaConfig } from './valhallaConfig';
import { loadValhalla } from './valhallaPackage';
import {
  convertToLeg,
  createValhallaQuery,
  OUTPUT_OPTIONS,
  type ValhallaResponse,
} from './valhallaQuery';

/** Valhalla runs on libuv's four threads, which file reads and compression need too. */
const MAX_CONCURRENT_SEARCHES = 2;
/** Nearer to a pole, the search for a way covers every longitude, and takes seconds or fails. */
const MAX_LAT = 85;
const ERROR_CODES = { unconnectedRegions: 170, noEdgeNearby: 171, noPath: 442 };

const valhallaErrorSchema = z.object({ code: z.number() });

export async function openValhallaRouter(importDirectory: string): Promise<Router> {
  const { Actor } = await loadValhalla();
  const actor = new Actor(createValhallaConfig(importDirectory));
  const limitConcurrency = pLimit(MAX_CONCURRENT_SEARCHES);

  /** Valhalla's error does not say which location it means. */
  async function findEndWithoutPath(request: LegRequest): Promise<'from' | 'to'> {
    const [start] = (await actor.locate(createValhallaQuery(request))) as {
      edges: unknown[] | null;
    }[];
    return start.edges?.length ? 'to' : 'from';
  }

  async function findLeg(request: LegRequest): Promise<LegResult> {
    if (Math.abs(request.from.lat) > MAX_LAT) return { status: 'noPathNearby', end: 'from' };
    try {
      const response = await actor.route({ ...createValhallaQuery(request), ...OUTPUT_OPTIONS });
      return { status: 'found', ...convertToLeg(response as ValhallaResponse, request.profile) };
    } catch (error) {
      switch (valhallaErrorSchema.safeParse(error).data?.code) {
        case ERROR_CODES.noEdgeNearby:
          return { status: 'noPathNearby', end: await findEndWithoutPath(request) };
        case ERROR_CODES.unconnectedRegions:
        case ERROR_CODES.noPath:
          return { status: 'noConnection' };
        default:
          throw error;
      }
    }
  }

  return { findLeg: (request) => limitConcurrency(findLeg, request) };
}
