import { once } from 'node:events';
import net from 'node:net';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** `refusing` closes every connection; `stalled` keeps connections open and discards their data. */
type ProxyState = 'forwarding' | 'refusing' | 'stalled';

/** Starts a loopback proxy in front of `databaseUrl`, so that a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let state: ProxyState = 'forwarding';

  function forwardData(source: net.Socket, destination: net.Socket) {
    sockets.add(source);
    source.on('data', (data) => state === 'forwarding' && destination.write(data));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (state === 'refusing') {
      client.destroy();
      return;
    }
    const upstream = net.connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;

  function setState(nextState: ProxyState) {
    state = nextState;
    if (state === 'refusing') for (const socket of sockets) socket.destroy();
  }

  async function close() {
    setState('refusing');
    await once(server.close(), 'close');
  }

  return { url: url.href, setState, close };
}
