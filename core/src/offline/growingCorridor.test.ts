import { createPoint, createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { listCorridorTileKeys } from './dataTiles';
import { createGrowingCorridor } from './growingCorridor';

const collectKeys = (task) => new Set(runToCompletion(task));

it('covers the whole track after it has grown', () => {
  const corridor = createGrowingCorridor();
  const track = createTrack([
    [0, 0],
    [9000, 0],
  ]);
  collectKeys(corridor.listTileKeys(track));

  track.push(createPoint([9000, 9000]));

  expect(collectKeys(corridor.listTileKeys(track))).toEqual(
    collectKeys(listCorridorTileKeys(track)),
  );
});

it('starts anew for another track', () => {
  const corridor = createGrowingCorridor();
  collectKeys(corridor.listTileKeys([createPoint([50_000, 0])]));

  const track = [createPoint([0, 0])];

  expect(collectKeys(corridor.listTileKeys(track))).toEqual(
    collectKeys(listCorridorTileKeys(track)),
  );
});
