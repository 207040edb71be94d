import cors from '@fastify/cors';
import { buildServer, type ServerOptions } from '@pilas/server/build-server';
import type { HttpServer } from '@pilas/server/http/create-http-server';
import { createFakeAssistant } from '../test/fakes/fake-assistant.ts';
import { createFakeExtractor } from '../test/fakes/fake-extractor.ts';

export const testModeratorPassword = 'pilas-dev-moderator';

const errorLogLevel = 50;

/** Drops the line of each request, which would scroll Expo's QR code out of the terminal. */
function writeErrorLine(line: string): void {
  if (JSON.parse(line).level >= errorLogLevel) process.stderr.write(line);
}

/** Builds the real API with fakes in place of the hosted models. `options` can replace any fake. */
export async function buildDevServer(
  options: Pick<ServerOptions, 'config' | 'pool'> & Partial<ServerOptions>,
): Promise<HttpServer> {
  const { config } = options;
  const server = await buildServer({
    extractor: createFakeExtractor(),
    assistant: createFakeAssistant(),
    logStream: { write: writeErrorLine },
    ...options,
    config: { ...config, moderatorPassword: config.moderatorPassword ?? testModeratorPassword },
  });

  // The browser preview runs on another origin than the API, from which it also loads product images.
  await server.register(cors);
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
  return server;
}
