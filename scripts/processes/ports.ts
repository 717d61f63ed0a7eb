import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

import { ScriptError } from './runScript';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the ephemeral range, where an outgoing connection could take a port before it is bound.
const MIN_RANDOM_PORT = 11_000;
const MAX_RANDOM_PORT = 32_000;

async function openServer(host: string, port: number): Promise<Server> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  return server;
}

async function closeServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}

async function openServerOnRandomPort(): Promise<Server> {
  const port = randomInt(MIN_RANDOM_PORT, MAX_RANDOM_PORT);
  return openServer(LOOPBACK_HOST, port).catch((error: NodeJS.ErrnoException) =>
    error.code === 'EADDRINUSE' ? openServerOnRandomPort() : Promise.reject(error),
  );
}

/** Assigns a distinct free port to each name. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const servers = await Promise.all(names.map(openServerOnRandomPort));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(closeServer));
  const entries = names.map((name, index) => [name, ports[index]]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

export async function assertPortsAreFree(
  host: string,
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = await openServer(host, port).catch(() => {
      throw new ScriptError(`Port ${port} (${name}) is in use: stop the process that holds it.`);
    });
    await closeServer(server);
  }
}
