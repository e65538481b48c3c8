import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { getErrorCode } from '../errors/getErrorCode';

interface ToolOptions {
  environment?: Record<string, string>;
  /** Receives each line of standard error, where the tools report progress. */
  onLog?: (line: string) => void;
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
