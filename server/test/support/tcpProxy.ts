import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback proxy to the host and port of `targetUrl`. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port) || defaultPort };
  const sockets: Socket[] = [];
  const proxy = createServer(downstream => {
    const upstream = connect(target);
    downstream.pipe(upstream).pipe(downstream);
    downstream.on('error', () => upstream.destroy());
    upstream.on('error', () => downstream.destroy());
    sockets.push(downstream, upstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Discards all traffic of the open connections without closing them. New ones work. */
    dropTraffic: () => sockets.forEach(socket => socket.unpipe().resume()),
    close() {
      sockets.forEach(socket => socket.destroy());
      proxy.close();
    },
  };
}
