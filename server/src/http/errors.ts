import { errorResponseSchema, type ErrorResponse } from '@pilas/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { HttpError } from './http-error.ts';

/** The entries that document the error envelope in a route's response schema. */
export const errorResponses = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

const codesByStatus: Record<number, string> = {
  403: 'forbidden',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
  429: 'rateLimited',
};

/** Classifies any error. The message of an unexpected one is not disclosed. */
function toHttpError(error: Error & Partial<FastifyError>): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, validation, message } = error;
  if (validation?.some(({ instancePath }) => instancePath === '/barcode')) {
    return new HttpError(400, 'invalidBarcode', message);
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, codesByStatus[statusCode] ?? 'invalidRequest', message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'serviceUnavailable', 'The database is unavailable');
  }
  return new HttpError(500, 'internalError', 'Internal server error');
}

/** Classifies `error`, and logs its cause if the fault is the server's. */
export function reportError(error: Error, request: FastifyRequest): HttpError {
  const httpError = toHttpError(error);
  const cause = error instanceof HttpError && error.cause instanceof Error ? error.cause : error;
  if (httpError.statusCode >= 500) request.log.error({ err: cause }, httpError.code);
  return httpError;
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = reportError(error, request);
  void reply.code(statusCode).send({ error: { code, message } } satisfies ErrorResponse);
}
