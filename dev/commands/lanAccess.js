import { once } from 'node:events';
import { connect, createServer, isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { UsageError } from '../../scripts/lib/usageError.js';
import { LOOPBACK_HOST } from '../settings.js';

const PRIVATE_ADDRESS_PATTERN = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** Returns `requestedAddress`, or else this computer's only private IPv4 address. */
export function selectLanAddress(requestedAddress, interfaces = networkInterfaces()) {
  const addresses = Object.values(interfaces)
    .flat()
    .filter(({ address, internal }) => !internal && isIPv4(address))
    .map(({ address }) => address);
  if (requestedAddress) {
    if (addresses.includes(requestedAddress)) return requestedAddress;
    throw new UsageError(`--lan-address must be one of this computer's addresses: ${addresses.join(', ') || 'none'}.`);
  }
  const privateAddresses = addresses.filter((address) => PRIVATE_ADDRESS_PATTERN.test(address));
  if (privateAddresses.length === 1) return privateAddresses[0];
  throw new UsageError(
    privateAddresses.length === 0
      ? '--lan found no private network address. Join the network of the phone, or pass --lan-address <address>.'
      : `--lan found ${privateAddresses.join(' and ')}. Choose the network of the phone with --lan-address <address>.`,
  );
}

/**
 * Relays `address:port` to `loopbackPort`, so that only the chosen ports are exposed, on one
 * network. Resolves to the server.
 */
export async function forwardPort(address, port, loopbackPort = port) {
  // A reset by either side only ends that connection, which the Firebase SDK opens again.
  const server = createServer((socket) => pipeline(socket, connect(loopbackPort, LOOPBACK_HOST), socket, () => {}));
  await once(server.listen(port, address), 'listening').catch((error) => {
    throw new UsageError(`Cannot listen on ${address}:${port}: ${error.code}.`);
  });
  return server;
}
