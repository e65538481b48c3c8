import type { KeyObject } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';
import type { StorageConfig } from './database/storageConfig';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimiter';
import { parsePlayLicenseKey } from './premium/playPurchase';
import { formatIssue } from './validation/formatIssue';

export interface ServerConfig extends StorageConfig {
  host: string;
  port: number;
  rateLimits: RateLimits;
  tileCacheBytes: number;
  trustedProxyCount?: number;
  playLicenseKey?: KeyObject;
}

const countSchema = z.coerce.number('must be a number').int().min(0);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://forcella@localhost/forcella')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATA_DIRECTORY: z.string('must be set to the directory for imported files'),
  HOST: z.string().default('127.0.0.1'),
  PORT: countSchema.max(65_535).default(8080),
  QUERIES_PER_MINUTE: countSchema.min(1).default(DEFAULT_RATE_LIMITS.queriesPerMinute),
  REQUESTS_PER_MINUTE: countSchema.min(1).default(DEFAULT_RATE_LIMITS.requestsPerMinute),
  TILE_CACHE_GB: z.coerce.number('must be a number').positive().default(20),
  TRUSTED_PROXY_COUNT: countSchema.optional(),
  PLAY_LICENSE_KEY: z.string().transform(parsePlayLicenseKey).optional(),
});

/** Reads environment variables. An empty one counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { success, data, error } = environmentSchema.safeParse(variables);
  if (!success) throw new Error(`Environment variable ${formatIssue(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    dataDirectory: resolve(data.DATA_DIRECTORY),
    host: data.HOST,
    port: data.PORT,
    rateLimits: {
      queriesPerMinute: data.QUERIES_PER_MINUTE,
      requestsPerMinute: data.REQUESTS_PER_MINUTE,
    },
    tileCacheBytes: data.TILE_CACHE_GB * 1e9,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    playLicenseKey: data.PLAY_LICENSE_KEY,
  };
}
