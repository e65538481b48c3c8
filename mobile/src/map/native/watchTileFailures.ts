import { LogManager } from '@maplibre/maplibre-react-native';
import { createEmitter, type Unsubscribe } from '../../events/observable';
import type { TileFailure } from '../../views/mapDescription';

/** Written by `RenderOrchestrator::onTileError` in MapLibre Native. */
const TILE_FAILURE_PATTERN = /Failed to load tile (\d+)\/(\d+)\/(\d+)\S* for source (\S+):/;
const STATUS_PATTERN = /HTTP status code (\d+)/;

const failures = createEmitter<TileFailure>();

/** Returns whether the message was handled, and need not reach the console. */
function handleLog({ message }: { message: string }): boolean {
  const match = TILE_FAILURE_PATTERN.exec(message);
  if (!match) return false;
  const [z, x, y] = match.slice(1, 4).map(Number);
  const status = STATUS_PATTERN.exec(message)?.[1];
  failures.emit({
    sourceId: match[4],
    address: { z, x, y },
    status: status ? Number(status) : null,
  });
  return true;
}

/** MapLibre has no event for a failed tile, so this parses its log, which all maps share. */
export function watchTileFailures(listener: (failure: TileFailure) => void): Unsubscribe {
  LogManager.onLog(handleLog);
  return failures.subscribe(listener);
}
