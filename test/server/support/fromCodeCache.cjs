/** Runs a server's CommonJS bundle on the code that V8 compiled the first time: half the start. */
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { Script } = require('node:vm');

const filename = process.argv[2];
const cacheFile = `${filename}.cache`;
const cachedData = existsSync(cacheFile) ? readFileSync(cacheFile) : undefined;

const source = `(module, require) => {${readFileSync(filename, 'utf8')}\n}`;
const script = new Script(source, { filename, cachedData });
const server = {};
script.runInThisContext()(server, createRequire(filename));
server.exports.create().then(({ app }) => {
  // Once it listens, a test may kill it or refuse its writes.
  if (!cachedData) writeFileSync(cacheFile, script.createCachedData());
  return app.listen({ host: '127.0.0.1', port: 0 });
});
