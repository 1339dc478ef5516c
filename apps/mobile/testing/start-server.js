const { fork } = require('node:child_process');
const { once } = require('node:events');
const { dirname } = require('node:path');

// tsx takes the server's JSX settings from the tsconfig in its working folder.
const repository = dirname(require.resolve('../../../tsconfig.json'));

// The server runs in a process of its own, because Jest cannot load the embedded database.
module.exports = async () => {
  const server = fork(require.resolve('./server.mts'), { cwd: repository, execArgv: ['--import', 'tsx'] });
  const [address] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (typeof address !== 'string') throw new Error('The test server did not start.');
  process.env.TEST_SERVER_URL = address;
  globalThis.testServer = server;
};
