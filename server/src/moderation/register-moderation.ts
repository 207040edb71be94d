import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import type { HttpServer } from '../http/create-http-server.ts';
import { reportError } from '../http/errors.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import { registerContributionPages } from './contribution-pages.ts';
import { registerProductPages } from './product-pages.ts';
import { registerQueuePages } from './queue-pages.ts';
import { moderationPath, redirectTo, renderView } from './render.ts';
import { createSessions, sessionSeconds, type Sessions } from './sessions.ts';
import { defaultErrorText, errorTexts, signInErrorTexts } from './texts.ts';

interface ModerationOptions {
  pool: pg.Pool;
  photoStore: PhotoStore;
  password: string;
}

const sessionCookieName = 'moderator_session';
const cookieOptions = { path: moderationPath, httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

/** The pages have no scripts. */
const contentSecurityPolicy =
  "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

const assets = [
  { name: 'base.css', type: 'text/css', file: new URL('views/base.css', import.meta.url) },
  { name: 'components.css', type: 'text/css', file: new URL('views/components.css', import.meta.url) },
  { name: 'mark.svg', type: 'image/svg+xml', file: new URL('views/mark.svg', import.meta.url) },
  {
    name: 'fredoka.ttf',
    type: 'font/ttf',
    file: createRequire(import.meta.url).resolve(
      '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
    ),
  },
];

export async function registerModeration(server: HttpServer, options: ModerationOptions): Promise<void> {
  const { pool, photoStore, password } = options;
  const sessions = createSessions(pool, password);

  await server.register(
    async (scope: HttpServer) => {
      await protectScope(scope);
      registerPublicRoutes(scope, sessions);

      await scope.register(async (signedInScope: HttpServer) => {
        requireSession(signedInScope, sessions);
        registerQueuePages(signedInScope, pool);
        registerContributionPages(signedInScope, pool, photoStore);
        registerProductPages(signedInScope, pool);
      });
    },
    { prefix: moderationPath },
  );
}

/** Requires a CSRF token in every POST, and sets the headers and the error page of every route in `scope`. */
async function protectScope(scope: HttpServer): Promise<void> {
  await scope.register(formbody);
  await scope.register(cookie);
  await scope.register(csrfProtection, { cookieOpts: cookieOptions });

  scope.setErrorHandler(sendErrorPage);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  scope.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'content-security-policy': contentSecurityPolicy });
  });
  scope.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') scope.csrfProtection(request, reply, done);
    else done();
  });
}

function sendErrorPage(error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, code } = reportError(error, request);
  return renderView(reply.code(statusCode), 'error', { message: errorTexts[code] ?? defaultErrorText });
}

function registerPublicRoutes(scope: HttpServer, sessions: Sessions): void {
  for (const { name, type, file } of assets) {
    scope.get(`/assets/${name}`, async (_request, reply) =>
      reply
        .type(type)
        .header('cache-control', 'public, max-age=600')
        .send(await readFile(file)),
    );
  }

  scope.get('/login', (_request, reply) => renderView(reply, 'login', { csrfToken: reply.generateCsrf() }));

  scope.post('/login', { schema: { body: z.object({ password: z.string() }) } }, async (request, reply) => {
    const result = await sessions.signIn(request.body.password, request.ip);
    if (result.status === 'signedIn') {
      reply.setCookie(sessionCookieName, result.token, { ...cookieOptions, maxAge: sessionSeconds });
      return redirectTo(reply, '');
    }
    reply.code(result.status === 'wrongPassword' ? 401 : 429);
    return renderView(reply, 'login', {
      csrfToken: reply.generateCsrf(),
      error: signInErrorTexts[result.status],
    });
  });
}

function requireSession(scope: HttpServer, sessions: Sessions): void {
  const getToken = (request: FastifyRequest) => request.cookies[sessionCookieName] ?? '';

  scope.addHook('onRequest', async (request, reply) => {
    if (!(await sessions.isSignedIn(getToken(request)))) return redirectTo(reply, '/login');
  });
  scope.post('/logout', async (request, reply) => {
    await sessions.signOut(getToken(request));
    return redirectTo(reply.clearCookie(sessionCookieName, cookieOptions), '/login');
  });
}
