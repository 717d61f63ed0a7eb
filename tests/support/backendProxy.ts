import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { registerCleanup } from './cleanups';
import * as testBackend from './testBackend';

export type ProxyMode = 'forward' | 'hang' | 'refuse';

/**
 * Routes the clients that the test creates from now on through loopback proxies of the emulators.
 * Returns the function that sets the mode, which also stalls or closes the open connections.
 */
export async function startBackendProxy(): Promise<(mode: ProxyMode) => void> {
  const { host, ports } = testBackend.getEmulatorAddress();
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function setMode(newMode: ProxyMode): void {
    mode = newMode;
    // A client that reused a destroyed connection would fail at once, and not hang.
    sockets.forEach((socket) => (newMode === 'hang' ? socket.unpipe() : socket.destroy()));
  }

  async function startServer(targetPort: number): Promise<number> {
    const server = createServer((socket) => {
      trackSocket(socket);
      if (mode === 'refuse') socket.destroy();
      if (mode === 'forward') socket.pipe(trackSocket(connect(targetPort, host))).pipe(socket);
    });
    await once(server.listen(0, host), 'listening');
    registerCleanup(() => {
      setMode('refuse');
      server.close();
    });
    return (server.address() as AddressInfo).port;
  }

  const proxyPorts = {
    auth: await startServer(ports.auth),
    firestore: await startServer(ports.firestore),
    functions: await startServer(ports.functions),
  };
  const spy = jest.spyOn(testBackend, 'getEmulatorAddress');
  spy.mockReturnValue({ host, ports: proxyPorts });
  registerCleanup(() => spy.mockRestore());
  return setMode;
}
