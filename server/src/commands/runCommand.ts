import { getErrorMessage } from '../errors/getErrorMessage';

/** Prints `message` after the time since the process started. */
export function printProgress(message: string): void {
  process.stdout.write(`[${process.uptime().toFixed(1).padStart(7)} s] ${message}\n`);
}

/** Runs a command's `main`. A failure is one line on standard error and exit code 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    // Work that is still running must end too: an import that has lost its lock must not publish.
    process.stderr.write(`Error: ${getErrorMessage(error)}\n`, () => process.exit(1));
  }
}
