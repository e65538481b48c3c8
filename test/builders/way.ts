import type { WayAttributes } from '@forcella/server/routing/wayRules';

/** An ungraded path that is open to everyone. */
export function createWay({ tags = {}, ...overrides } = {}): WayAttributes {
  return {
    isViaFerrata: false,
    isWalkingBanned: false,
    isCyclingBanned: false,
    ...overrides,
    tags: { highway: 'path', ...tags },
  };
}
