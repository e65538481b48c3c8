import type { Database, Queryable } from '../database/database';

/** The operator's files. They may be deleted once the import has finished. */
export interface ImportInput {
  osmPath: string;
  demPaths: readonly string[];
  elevationAttribution?: string;
  /** OpenStreetMap's water polygons, in a format that GDAL reads. */
  seaPath?: string;
}

export interface ImportContext extends ImportInput {
  /** Unqualified table names resolve to this import's schema, as they do when it is served. */
  database: Database;
  databaseUrl: string;
  schema: string;
  /** This import's own directory. A step writes into a subdirectory. */
  directory: string;
  reportProgress: (message: string) => void;
}

/** One feature's part of a region import. */
export interface ImportStep {
  /** Shown as progress, such as "Building the routing graph". It also identifies the step. */
  title: string;
  /** The earlier steps whose results `runStep` reads. By default, all earlier steps. */
  dependencyTitles?: readonly string[];
  /** A module for the shared osm2pgsql run, for which the step then waits. See dispatch.lua. */
  luaModule?: URL;
  /** Rejects unusable input or a missing tool before any long work starts. */
  checkInput?: (input: ImportInput) => Promise<void>;
  /** The peak size of the step's files, for the check of the free disk space. */
  estimateFileBytes?: (input: ImportInput & { osmBytes: number }) => number | Promise<number>;
  /** Must be idempotent: a resumed import calls it again unless it had finished. */
  runStep: (context: ImportContext) => Promise<void>;
  /** Changes tables that outlive an import, in the transaction that switches to the new one. */
  publishStep?: (transaction: Queryable) => Promise<void>;
  /** For maintenance that cannot run inside that transaction. */
  afterPublish?: (context: ImportContext) => Promise<void>;
}
