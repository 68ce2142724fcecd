import { json } from 'node:stream/consumers';
import { createHttpPushGateway } from '../../functions/src/adapters/httpPushGateway';
import { startHttpServer } from '../support/httpServer';

async function startGateway(handleRequest, options) {
  const url = `${await startHttpServer(handleRequest)}/send`;
  return createHttpPushGateway(() => ({ url, secret: 'gateway-secret' }), options);
}

const sendMessage = (gateway) => gateway.send('device-token', 'Title', 'Body', { businessId: 'bar' });

test('posts the message as JSON with the secret', async () => {
  let received;
  const gateway = await startGateway(async (request, response) => {
    received = { authorization: request.headers.authorization, body: await json(request) };
    response.end();
  });

  await sendMessage(gateway);

  expect(received).toEqual({
    authorization: 'Bearer gateway-secret',
    body: { token: 'device-token', title: 'Title', body: 'Body', data: { businessId: 'bar' } },
  });
});

test('rejects with the status when the gateway refuses', async () => {
  const gateway = await startGateway((request, response) => response.writeHead(403).end());
  await expect(sendMessage(gateway)).rejects.toThrow('status 403');
});

test('rejects when the gateway hangs', async () => {
  const gateway = await startGateway(() => {}, { timeoutMs: 50 });
  await expect(sendMessage(gateway)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('names the variable when no gateway is configured', async () => {
  await expect(sendMessage(createHttpPushGateway(() => ({})))).rejects.toThrow('PUSH_GATEWAY_URL');
});
