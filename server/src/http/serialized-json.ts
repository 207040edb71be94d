import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import { errorResponses } from './errors.ts';

/** The response schemas of a route that answers with `sendJson`: `bodySchema` is for OpenAPI only. */
export function documentResponses(bodySchema: z.ZodType): Record<string, z.ZodType> {
  return { 200: bodySchema, ...errorResponses };
}

/** Sends a body that is already serialized, which Fastify neither validates nor serializes again. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
