import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { runTool } from './runTool';

it('rejects when the tool is killed', async () => {
  await expect(runTool('sh', ['-c', 'kill -KILL $$'])).rejects.toThrow('SIGKILL');
});

it('ends the tool when the process that started it is killed', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const toolScript = `net.connect(${server.address().port}, '127.0.0.1')`;
  const parentScript = `import('${new URL('runTool.ts', import.meta.url)}').then(({ runTool }) =>
    runTool(process.execPath, ['-e', process.argv[1]]))`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '-e', parentScript, toolScript]);
  const [toolConnection] = await once(server, 'connection');

  parent.kill('SIGKILL');

  await expect.poll(() => toolConnection.resume().closed, { timeout: 10_000 }).toBe(true);
});
