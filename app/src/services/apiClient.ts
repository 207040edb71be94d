import { errorResponseSchema, installIdHeader } from '@pilas/core/api';
import { fromByteArray } from 'base64-js';
import type { z } from 'zod';
import type { AppServices } from './types';

const defaultTimeoutMs = 10_000;

/** The request timed out or failed, or something other than the API answered, such as a Wi-Fi login page. */
export class ConnectionError extends Error {}

/** The API answered with its error format. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every method rejects with `ApiError` or `ConnectionError`. */
export function createApiClient(services: Pick<AppServices, 'apiUrl' | 'fetch'>, installId: string) {
  async function sendRequest<Result>(
    path: string,
    init: RequestInit,
    readBody: (response: Response) => Promise<Result>,
    { signal, timeoutMs = defaultTimeoutMs }: RequestOptions = {},
  ): Promise<Result> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    try {
      const response = await services.fetch(services.apiUrl + path, { ...init, signal: controller.signal });
      if (response.ok) return await readBody(response);
      const { error } = errorResponseSchema.parse(await response.json());
      throw new ApiError(response.status, error.code, error.message);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ConnectionError(`The API gave no valid response within ${timeoutMs} ms.`, { cause });
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  function requestJson<Result>(
    path: string,
    init: RequestInit,
    schema: z.ZodType<Result>,
    options?: RequestOptions,
  ) {
    const headers = { ...init.headers, [installIdHeader]: installId };
    return sendRequest(
      path,
      { ...init, headers },
      async (response) => schema.parse(await response.json()),
      options,
    );
  }

  return {
    getJson<Result>(path: string, schema: z.ZodType<Result>, options?: RequestOptions) {
      return requestJson(path, { method: 'GET' }, schema, options);
    },
    postJson<Result>(path: string, body: unknown, schema: z.ZodType<Result>, options?: RequestOptions) {
      const headers = { 'content-type': 'application/json' };
      return requestJson(path, { method: 'POST', headers, body: JSON.stringify(body) }, schema, options);
    },
    postForm<Result>(path: string, body: FormData, schema: z.ZodType<Result>, options?: RequestOptions) {
      return requestJson(path, { method: 'POST', body }, schema, options);
    },
    getImageDataUri(path: string) {
      return sendRequest(path, { method: 'GET' }, readImageDataUri);
    },
  };
}

async function readImageDataUri(response: Response): Promise<string> {
  const mediaType = response.headers.get('content-type');
  if (!mediaType?.startsWith('image/')) throw new Error(`Expected an image, received ${mediaType}.`);
  return `data:${mediaType};base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}
