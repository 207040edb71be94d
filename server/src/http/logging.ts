import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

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

/** Replaces the log entries of Fastify that hold a URL, and with it a barcode or a search term. */
export class PrivateLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    });
  }

  override replyAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'The reply was already sent');
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'The headers were already sent');
  }
}
