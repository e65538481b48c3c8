const { fork } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:http');

/** The server needs ES modules and worker threads, which Jest's runtime lacks. */
async function forkFakeServer() {
  const child = fork(require.resolve('./fakeServerProcess.mjs'), { execArgv: ['--import', 'tsx'] });
  child.on('exit', (exitCode) => {
    console.error(`The fake server exited with code ${exitCode}`);
    // Otherwise every test would wait for its timeout.
    process.exit(1);
  });
  const [serverUrl] = await once(child, 'message');
  child.unref();
  child.channel.unref();
  return serverUrl;
}

/** All workers share one fake server. It starts when the first test requests its URL. */
module.exports = async function setUpTestRun() {
  let serverUrl;
  const launcher = createServer(async (_request, response) => {
    serverUrl ??= forkFakeServer();
    response.end(await serverUrl);
  });
  await once(launcher.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.FAKE_SERVER_LAUNCHER_URL = `http://127.0.0.1:${launcher.address().port}`;
  // The sample region's time zone.
  process.env.TZ = 'Europe/Rome';
};
