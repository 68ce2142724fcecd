import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from '../../dev/settings';

const servers = [];

afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

/** Serves `handleRequest` on a free loopback port until the test file ends. Resolves to the base URL. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  servers.push(server);
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
