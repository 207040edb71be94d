import { installIdHeader } from '@pilas/core/api';
import { z } from 'zod';
import type { HttpServer } from './create-http-server.ts';
import { HttpError } from './http-error.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** A lower-case UUID. It is set only in a scope that calls `requireInstallId`. */
    installId: string;
  }
}

/** Makes every route of `scope` answer 400 unless the request has a UUID in X-Install-Id. */
export function requireInstallId(scope: HttpServer): void {
  scope.decorateRequest('installId', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { security: [{ installId: [] }], ...route.schema };
  });
  scope.addHook('onRequest', (request, _reply, done) => {
    const installId = request.headers[installIdHeader];
    if (typeof installId !== 'string' || !z.regexes.guid.test(installId)) {
      done(new HttpError(400, 'invalidInstallId', 'The X-Install-Id header must be a UUID'));
      return;
    }
    request.installId = installId.toLowerCase();
    done();
  });
}
