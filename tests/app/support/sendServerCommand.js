// Loaded outside Jest's sandbox, so the test files of one worker share a process that loads the server's code once.
const { fork } = require('node:child_process');

let serverProcess = null;

/** Runs a command of tests/support/serverProcess.js and returns its result. Calls must not overlap. */
module.exports = function sendServerCommand(commandName, parameters) {
  if (!serverProcess?.connected) {
    serverProcess = fork(require.resolve('../../support/serverProcess.js'), { execArgv: [] });
    serverProcess.channel.unref();
  }
  return new Promise((resolve, reject) => {
    const handleExit = (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`));
    serverProcess.once('exit', handleExit);
    serverProcess.once('message', ({ result }) => {
      serverProcess.off('exit', handleExit);
      // An idle server process must not keep the worker alive.
      serverProcess.unref();
      resolve(result);
    });
    serverProcess.ref();
    serverProcess.send({ commandName, parameters });
  });
};
