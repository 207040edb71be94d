import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorResponse } from '@pilas/core/api';
import type { ConnectionError } from 'fastify';
import { HttpError } from './http-error.ts';

function classifyClientError({ code }: ConnectionError): HttpError {
  switch (code) {
    case 'ERR_HTTP_REQUEST_TIMEOUT':
      return new HttpError(408, 'requestTimeout', 'The request was not received in time');
    case 'HPE_HEADER_OVERFLOW':
      return new HttpError(431, 'headersTooLarge', 'The URL and headers exceed their size limit');
    default:
      return new HttpError(400, 'invalidRequest', 'The request is not valid HTTP');
  }
}

/** Answers a request that Node's HTTP parser refused. No Fastify reply exists, so it writes to `socket`. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const { statusCode, code, message } = classifyClientError(error);
    const body = JSON.stringify({ error: { code, message } } satisfies ErrorResponse);
    const head = [
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
      'Connection: close',
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
