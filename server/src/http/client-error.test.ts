import net from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpServer } from './create-http-server.ts';

it.each([
  ['malformed HTTP', 'HELLO\r\n\r\n', 400, 'invalidRequest'],
  ['oversized headers', `GET /${'a'.repeat(17_000)} HTTP/1.1\r\n\r\n`, 431, 'headersTooLarge'],
  ['a stalled request', 'GET / HTTP/1.1\r\n', 408, 'requestTimeout'],
])('answers %s in the error envelope', async (_case, request, statusCode, code) => {
  const server = await createHttpServer({ rateLimitPerMinute: 100, trustProxy: false }, { write() {} });
  onTestFinished(() => server.close());
  Object.assign(server.server, { headersTimeout: 1000, connectionsCheckingInterval: 50 });
  const { port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));

  const socket = net.connect(Number(port), '127.0.0.1');
  socket.write(request);

  const [head, body] = (await text(socket)).split('\r\n\r\n');
  expect([Number(head.split(' ')[1]), JSON.parse(body).error.code]).toEqual([statusCode, code]);
});
