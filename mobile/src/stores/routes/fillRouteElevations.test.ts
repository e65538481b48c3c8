import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { createTrack } from '@forcella/test/builders/track';
import { fillImportedElevations } from './fillRouteElevations';

const track = createTrack([
  [0, 0],
  [0, 1000],
]);

const addSlope = async (points) => points.map((point, index) => ({ ...point, ele: 100 * index }));

async function fillRoute(type, fillElevations) {
  const { routes } = await openLibrary();
  const { id } = await routes.saveRoute(createRouteInput({ type, track }));
  await fillImportedElevations({ routes, heights: { fillElevations } }, [id]);
  return routes.getState().summaries[0];
}

it("gives an imported route the terrain's ascent", async () => {
  expect((await fillRoute('imported', addSlope)).ascentM).toBe(100);
});

it('writes nothing when no height tile is in reach', async () => {
  expect((await fillRoute('imported', async (points) => points)).contentRevision).toBe(1);
});

it("keeps a recording's figures", async () => {
  expect((await fillRoute('recorded', addSlope)).ascentM).toBe(0);
});
