import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer((client) => {
    if (isCut) return client.resetAndDestroy();
    const pair = [client, connect(target)];
    pair.forEach((socket, index) => {
      sockets.add(socket);
      socket.setNoDelay().pipe(pair[1 - index]);
      socket.on('error', () => pair[1 - index].destroy());
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return { url: url.href, cut, mend: () => (isCut = false) };
}
