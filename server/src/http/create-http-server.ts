import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { installIdHeader } from '@pilas/core/api';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Config } from '../config.ts';
import { sendClientError } from './client-error.ts';
import { sendError } from './errors.ts';
import { HttpError } from './http-error.ts';
import { createLoggerOptions, PrivateLogController, type LogStream } from './logging.ts';

/** A Fastify instance whose routes take zod schemas. */
export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const maxBodyBytes = 128 * 1024;

/** The time to receive a request. It allows for three photos on a slow mobile connection. */
const requestTimeoutMs = 120_000;

/** A smaller response takes at most three TCP segments, so compressing it would save no round trip. */
const minCompressedBytes = 4096;

/** Covers a page of products, which takes less time to compress than to pipe through a stream. */
const maxSyncCompressedBytes = 64 * 1024;

/** Creates a server with everything that all routes share, and with /openapi.json as its only route. */
export async function createHttpServer(
  config: Pick<Config, 'rateLimitPerMinute' | 'trustProxy'>,
  logStream?: LogStream,
): Promise<HttpServer> {
  const server = Fastify({
    logger: createLoggerOptions(logStream),
    logController: new PrivateLogController(),
    trustProxy: config.trustProxy,
    bodyLimit: maxBodyBytes,
    requestTimeout: requestTimeoutMs,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
    // Fastify's own 503 lacks the error envelope. Requests on open connections are served until they close.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  // Closing drops only the idle connections. One with a request in flight must not be kept alive after it.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });

  await server.register(helmet);
  await server.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: minCompressedBytes,
    syncThreshold: maxSyncCompressedBytes,
    globalDecompression: false,
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pilas API', version: '1.0.0' },
      components: { securitySchemes: { installId: { type: 'apiKey', in: 'header', name: installIdHeader } } },
    },
    transform: jsonSchemaTransform,
  });

  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw new HttpError(404, 'routeNotFound', 'No route matches this method and path');
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  return server;
}
