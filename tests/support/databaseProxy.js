import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/** Starts a loopback TCP proxy to the PostgreSQL of `targetUrl`, which can silently drop its connections' packets. */
export async function startDatabaseProxy(targetUrl) {
  const { host, port, user, password, database } = new pg.Client(targetUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();

  // With allowHalfOpen, a dropped connection does not answer a FIN either.
  const server = net.createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    const upstream = net.connect({ ...target, noDelay: true });
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      socket.on('error', () => [client, upstream].forEach((peer) => peer.destroy()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const credentials = [user, password].filter(Boolean).map(encodeURIComponent).join(':');

  return {
    databaseUrl: `postgres://${credentials}@127.0.0.1:${server.address().port}/${database}`,
    /** Discards all further data of the existing connections. New connections work. */
    dropPackets: () => sockets.forEach((socket) => socket.unpipe().resume()),
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
