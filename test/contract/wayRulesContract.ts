import { ROUTING_PROFILES } from '@forcella/core/model/activity';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { describe, expect, it } from 'vitest';
import { createPoint } from '../builders/track';
import { createRules } from '../builders/travelRules';
import {
  ACCESS_CASES,
  CONDITIONAL_CASES,
  DETOUR_REACH_M,
  getPreferenceEastM,
  getShortcutNorthM,
  PREFERENCE_CASES,
  RELIEF_EAST_M,
  RIDGE_NORTH_M,
  SHORTCUT_LENGTH_M,
} from './wayRulesNetwork';

/** The rules and preferences that both routers keep to. `router` routes on `WAY_RULES_NETWORK`. */
export function describeWayRulesContract(title, router) {
  const findLeg = (rules, from, to) =>
    router.findLeg({ rules, from: createPoint(from), to: createPoint(to) });

  async function measureLegM(rules, from, to) {
    return getTrackStatistics((await findLeg(rules, from, to)).line).distanceM;
  }

  function getShortcutEnds(tagText) {
    const southM = getShortcutNorthM(tagText);
    return [southM, southM + SHORTCUT_LENGTH_M].map((northM) => [-100, northM]);
  }

  async function isShortcutTaken(tagText, rules) {
    return (await measureLegM(rules, ...getShortcutEnds(tagText))) < DETOUR_REACH_M;
  }

  const measureNorthwardM = (profile, eastM) =>
    measureLegM(createRules(profile), [eastM, 0], [eastM, 1000]);

  describe(title, () => {
    it.each(ACCESS_CASES)('takes a way with %s for %j only', async (tagText, expectedProfiles) => {
      const results = await Promise.all(
        ROUTING_PROFILES.map((profile) => isShortcutTaken(tagText, createRules(profile))),
      );
      expect(ROUTING_PROFILES.filter((_, index) => results[index])).toEqual(expectedProfiles);
    });

    it.each(CONDITIONAL_CASES)(
      'takes a way with %s for %s under %j, and not under %j',
      async (tagText, profile, admitting, forbidding) => {
        expect(await isShortcutTaken(tagText, createRules(profile, admitting))).toBe(true);
        expect(await isShortcutTaken(tagText, createRules(profile, forbidding))).toBe(false);
      },
    );

    it.each(CONDITIONAL_CASES)(
      'avoids a forbidden way with %s between its own two ends',
      async (tagText, profile, _, forbidding) => {
        const ends = getShortcutEnds(tagText).map(([, northM]) => [0, northM]);
        expect(await measureLegM(createRules(profile, forbidding), ...ends)).toBeGreaterThan(
          DETOUR_REACH_M,
        );
      },
    );

    it.each([
      ['highway=service access=private', 'hike'],
      ['highway=path sac_scale=T4', 'hike'],
      ['highway=path access:conditional=no @ (Nov 01-Mar 14)', 'hike'],
      ['highway=path mtb:scale=1 bicycle=no', 'mtb'],
      ['highway=track', 'road'],
    ])(
      'does not end on a way with %s for %s, even when the destination lies on it',
      async (tagText, profile) => {
        const southM = getShortcutNorthM(tagText);
        const rules = createRules(profile, { date: '2027-01-08' });
        expect(await measureLegM(rules, [-100, southM], [0, southM + 80])).toBeCloseTo(100, -1);
      },
    );

    it('ends before the first hard section on the way to a summit', async () => {
      const distanceM = await measureLegM(
        createRules('hike'),
        [0, RIDGE_NORTH_M],
        [2300, RIDGE_NORTH_M],
      );
      expect(distanceM).toBeCloseTo(2000, -1);
    });

    it.each(PREFERENCE_CASES.map((row, index) => [...row, getPreferenceEastM(index)]))(
      'leads %s off a way with %s onto a longer one with %s',
      async (profile, _direct, _detour, eastM) => {
        expect(await measureNorthwardM(profile, eastM)).toBeCloseTo(1414, -1);
      },
    );

    it.each(ROUTING_PROFILES)('leads %s around a hill', async (profile) => {
      expect(await measureNorthwardM(profile, RELIEF_EAST_M.hill)).toBeCloseTo(1414, -1);
    });

    it('leads a road bike up the pass road rather than a lane of 14%', async () => {
      expect(await measureNorthwardM('road', RELIEF_EAST_M.gentleSlope)).toBeCloseTo(2000, -1);
    });

    it('leads a mountain bike up the track rather than the steep trail', async () => {
      expect(await measureNorthwardM('mtb', RELIEF_EAST_M.steepSlope)).toBeCloseTo(2600, -1);
    });

    it('leads a mountain bike down the trail', async () => {
      const eastM = RELIEF_EAST_M.steepSlope;
      expect(await measureLegM(createRules('mtb'), [eastM, 1000], [eastM, 0])).toBeCloseTo(
        1000,
        -1,
      );
    });

    it('leads a hiker up the trail', async () => {
      expect(await measureNorthwardM('hike', RELIEF_EAST_M.steepSlope)).toBeCloseTo(1000, -1);
    });

    it('gives the way of each segment', async () => {
      const { line, ways } = await findLeg(
        createRules('road'),
        ...getShortcutEnds('highway=residential bridge=yes'),
      );
      const bridge = line.filter((_, index) => ways[index - 1]?.isBridge || ways[index]?.isBridge);
      expect(getTrackStatistics(bridge).distanceM).toBeCloseTo(SHORTCUT_LENGTH_M, -1);
    });
  });
}
