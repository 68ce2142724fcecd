import { once } from 'node:events';
import { forwardPort, selectLanAddress } from '../../dev/commands/lanAccess';
import { startHttpServer } from '../support/httpServer';

const LOOPBACK = { lo: [{ address: '127.0.0.1', internal: true }] };
const WIFI = { en0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }] };
const VPN = { tun0: [{ address: '10.8.0.2' }] };

test('the only private IPv4 address is selected', () => {
  expect(selectLanAddress(undefined, { ...LOOPBACK, ...WIFI })).toBe('192.168.1.20');
});

test('several networks need a choice', () => {
  expect(() => selectLanAddress(undefined, { ...WIFI, ...VPN })).toThrow('192.168.1.20 and 10.8.0.2');
});

test('a requested address selects its network', () => {
  expect(selectLanAddress('10.8.0.2', { ...WIFI, ...VPN })).toBe('10.8.0.2');
});

test('a public address is never selected unasked', () => {
  expect(() => selectLanAddress(undefined, { eth0: [{ address: '203.0.113.5' }] })).toThrow('no private network');
});

test('a forwarded port relays a request and its response', async () => {
  const { port } = new URL(await startHttpServer((request, response) => response.end(request.url)));
  const relay = await forwardPort('127.0.0.1', 0, Number(port));

  const response = await fetch(`http://127.0.0.1:${relay.address().port}/ping`, { headers: { Connection: 'close' } });

  expect(await response.text()).toBe('/ping');
  await once(relay.close(), 'close');
});
