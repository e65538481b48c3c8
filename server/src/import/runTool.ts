import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { getErrorCode } from '../errors/getErrorCode';

interface ToolOptions {
  environment?: Record<string, string>;
  /** Receives each line of standard error, where the tools report progress. */
  onLog?: (line: string) => void;
}

/** Ends `child` when this process ends, even by SIGKILL: that closes the watchdog's input. */
function startWatchdog(child: ChildProcess): void {
  const watchdog = spawn('/bin/sh', ['-c', 'read line || kill "$0"', String(child.pid)], {
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  child.once('exit', () => watchdog.kill());
}

/** Runs a program without a shell and resolves to its standard output, which must be small. */
export async function runTool(
  command: string,
  commandArguments: readonly string[],
  { environment, onLog }: ToolOptions = {},
): Promise<string> {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  if (child.pid) startWatchdog(child);
  let output = '';
  let lastLine = '';
  let errorLine: string | undefined;
  child.stdout.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  createInterface({ input: child.stderr }).on('line', (line) => {
    if (line.trim() === '') return;
    lastLine = line;
    errorLine ??= /ERROR: (.*)/.exec(line)?.[1];
    onLog?.(line);
  });

  try {
    await once(child, 'close');
  } catch (cause) {
    if (getErrorCode(cause) !== 'ENOENT') throw cause;
    throw new Error(`${command} is not installed or not on PATH`, { cause });
  }
  if (child.exitCode === 0) return output;
  throw new Error(`${command} failed: ${child.signalCode ?? errorLine ?? lastLine}`);
}

/** Runs an osmium command that writes a temporary PBF file, without the cost of compression. */
export async function runOsmium(
  commandArguments: readonly string[],
  outputPath: string,
): Promise<void> {
  await runTool('osmium', [
    ...commandArguments,
    '--output-format=pbf,pbf_compression=none,add_metadata=false',
    `--output=${outputPath}`,
  ]);
}
