import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

/** Receives one line of JSON for each log entry. */
export interface LogStream {
  write(line: string): void;
}

/** The serializers omit URLs, headers, addresses, and error properties such as the row in a pg error. */
export function createLoggerOptions(stream: LogStream | undefined): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}

/** Logs the route pattern and never the URL, which holds the barcode or the search term. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
  done();
}
