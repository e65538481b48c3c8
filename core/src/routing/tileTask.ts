import type { TileAddress } from '../geometry/tiles';
import { runToCompletion, type SlicedTask } from '../tasks/slicedTask';

type TileKind = 'junctions' | 'heights';

/** Resolves to `null` for a tile that is out of reach, and to zero bytes for one with no data. */
export type ReadTile = (kind: TileKind, address: TileAddress) => Promise<Uint8Array | null>;

interface TileRequest {
  kind: TileKind;
  addresses: readonly TileAddress[];
  /** One entry per address, set by the runner before it resumes the task. */
  contents: (Uint8Array | null)[];
}

/** A `SlicedTask` that also pauses for tiles. Compose tasks with `yield*`. */
export type TileTask<Result> = Generator<number | TileRequest, Result, void>;

export function* requestTiles(
  kind: TileKind,
  addresses: readonly TileAddress[],
): TileTask<TileRequest['contents']> {
  const request: TileRequest = { kind, addresses, contents: [] };
  if (addresses.length > 0) yield request;
  return request.contents;
}

function* runUntilRequest<Result>(
  task: TileTask<Result>,
): SlicedTask<IteratorResult<TileRequest, Result>> {
  for (;;) {
    const step = task.next();
    if (step.done) return step;
    if (typeof step.value !== 'number') return { value: step.value };
    yield step.value;
  }
}

/** `runSlices` runs the work between two tile requests, by default without a pause. */
export async function runTileTask<Result>(
  task: TileTask<Result>,
  readTile: ReadTile,
  runSlices: <Value>(slices: SlicedTask<Value>) => Value | Promise<Value> = runToCompletion,
): Promise<Result> {
  for (;;) {
    const step = await runSlices(runUntilRequest(task));
    if (step.done) return step.value;
    const { kind, addresses } = step.value;
    step.value.contents = await Promise.all(addresses.map((address) => readTile(kind, address)));
  }
}
