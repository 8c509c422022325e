const { fork } = require('node:child_process');

/** Jest cannot load the server, so that runs in a process of its own, which ends with this one. */
module.exports = async () => {
  const child = fork(require.resolve('./town.ts'), { execArgv: ['--import', 'tsx'] });
  process.env.PHONE_TEST_TOWN = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error("The phone tests' server did not start.")));
  });
  child.unref();
  child.channel.unref();
};
