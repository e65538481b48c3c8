import pg from 'pg';
import { getErrorMessage } from '../errors/getErrorMessage';

/** Also limits the wait for a free connection. It equals the app's request timeout of 10 s. */
const CONNECTION_TIMEOUT_MS = 10_000;
/**
 * Connections stay open for 10 min, since a new one has to load PostGIS and prepare its statements.
 */
const IDLE_TIMEOUT_MS = 600_000;

export const MAX_CONNECTION_COUNT = 10;
/** Without it, a statement that takes hours runs on after its process was killed. */
export const STOP_ON_DISCONNECT_OPTION = '-c client_connection_check_interval=2s';

export type Database = pg.Pool;
/** A pool, or one connection inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

interface DatabaseOptions {
  /** Unqualified table names resolve to this schema first, then to `public`. */
  schema?: string;
  statementTimeoutMs?: number;
  onConnectionLost?: (error: Error) => void;
}

export function openDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const { schema = 'public', statementTimeoutMs, onConnectionLost } = options;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // PostGIS functions have high planner costs, so JIT would compile queries that take 2 ms.
    options: `-c search_path=${schema},public -c jit=off ${STOP_ON_DISCONNECT_OPTION}`,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    keepAlive: true,
  });
  // The pool replaces a lost connection. Without a listener, the event would end the process.
  pool.on('error', (error) => onConnectionLost?.(error));
  return pool;
}

export async function checkConnection(database: Database): Promise<void> {
  try {
    await database.query('SELECT 1');
  } catch (cause) {
    throw new Error(`Cannot connect to DATABASE_URL: ${getErrorMessage(cause)}`, { cause });
  }
}

/** Runs `work` on a connection of its own, then closes it, which ends its locks and transaction. */
export async function withConnection<Result>(
  database: Database,
  work: (connection: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const connection = await database.connect();
  const connectionLoss = new Promise<never>((_resolve, reject) => connection.on('error', reject));
  try {
    return await Promise.race([work(connection), connectionLoss]);
  } finally {
    connection.release(true);
  }
}

export function withTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return withConnection(database, async (connection) => {
    await connection.query('BEGIN');
    const result = await work(connection);
    await connection.query('COMMIT');
    return result;
  });
}
