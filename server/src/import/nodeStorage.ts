const GIGABYTE = 1e9;
/** osm2pgsql needs about 2.5 times the file size in memory, unless it keeps nodes on disk. */
const MAX_IN_MEMORY_OSM_BYTES = GIGABYTE;
/** 8 bytes for each node id in OpenStreetMap, however few nodes the extract holds. */
const FLAT_FILE_BYTES = 120 * GIGABYTE;
/** The sizes of osm2pgsql's temporary tables, per byte of the extract. */
const NODE_TABLE_RATIO = 8;
const WAY_TABLE_RATIO = 6;

interface NodeStorage {
  kind: 'memory' | 'table' | 'flatFile';
  temporaryTableBytes: number;
  temporaryFileBytes: number;
}

/** Chooses where osm2pgsql keeps the nodes: in memory if they fit, else in the smaller form. */
export function chooseNodeStorage(osmBytes: number): NodeStorage {
  if (osmBytes <= MAX_IN_MEMORY_OSM_BYTES) {
    return { kind: 'memory', temporaryTableBytes: 0, temporaryFileBytes: 0 };
  }
  const nodeTableBytes = NODE_TABLE_RATIO * osmBytes;
  const wayTableBytes = WAY_TABLE_RATIO * osmBytes;
  return nodeTableBytes < FLAT_FILE_BYTES
    ? { kind: 'table', temporaryTableBytes: nodeTableBytes + wayTableBytes, temporaryFileBytes: 0 }
    : { kind: 'flatFile', temporaryTableBytes: wayTableBytes, temporaryFileBytes: FLAT_FILE_BYTES };
}
