import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy that simulates network faults between the app and its database. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isReachable) return void socket.destroy();
    const upstream = connect({ host: hostname, port: Number(port || 3306), noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    dropConnections,
    setReachable(value: boolean) {
      isReachable = value;
      dropConnections();
    },
    close: () => void server.close(),
  };
}
