import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import getPort from 'get-port';

export const LOOPBACK = '127.0.0.1';

/** Where a phone finds this machine. Expo's own setting decides when there are several networks. */
export function lanAddress(): string {
  const networks = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    networks.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('This machine is on no network that a phone could join.');
  return address;
}

export function freePort(): Promise<number> {
  return getPort({ host: LOOPBACK });
}

/** Listens on `port`, or on the first free one above it, and answers with the port taken. */
export async function listenFrom(server: Server, port: number, host: string): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return listenFrom(server, port + 1, host);
  }
}
