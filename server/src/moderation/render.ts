import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Queryable } from '../database/pool.ts';
import { countQueues } from './moderation-repository.ts';
import { noticeTexts, templateLabels, type Notice } from './texts.ts';

export const moderationPath = '/moderation';

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  autoEscape: true,
  cache: true,
});

const dateFormat = new Intl.DateTimeFormat('es-CO', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'America/Bogota',
});

const noticeQuerySchema = z.object({ notice: z.enum(Object.keys(noticeTexts) as Notice[]) });

/** Sends `views/<view>.eta` without the navigation. */
export function renderView(reply: FastifyReply, view: string, data: object): FastifyReply {
  const html = eta.render(view, { labels: templateLabels, formatDate: dateFormat.format, ...data });
  return reply.type('text/html; charset=utf-8').send(html);
}

/** Sends a page for a signed-in moderator. */
export async function renderPage(reply: FastifyReply, database: Queryable, view: string, data: object) {
  const notice = noticeQuerySchema.safeParse(reply.request.query).data?.notice;
  return renderView(reply, view, {
    counts: await countQueues(database),
    csrfToken: reply.generateCsrf(),
    notice: notice && noticeTexts[notice],
    ...data,
  });
}

/** `path` is relative to `moderationPath`. */
export function redirectTo(reply: FastifyReply, path: string, notice?: Notice): FastifyReply {
  return reply.redirect(`${moderationPath}${path}${notice ? `?notice=${notice}` : ''}`, 303);
}
