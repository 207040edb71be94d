import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';

export interface ModelEndpoint {
  baseUrl: string;
  /** Omitted for a server that needs no authentication. */
  apiKey?: string | undefined;
}

export interface ModelRequest<Value> {
  model: string;
  messages: ChatCompletionMessageParam[];
  schemaName: string;
  schema: z.ZodType<Value>;
  maxOutputTokens: number;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  signal?: AbortSignal | undefined;
}

export interface ModelFailure {
  status: 'failed';
  reason: 'timeout' | 'modelUnavailable' | 'refused' | 'invalidReply';
  /** Safe to log, unlike the provider's error message, which can quote the prompt. */
  httpStatus?: number | undefined;
}

export type ModelResult<Value> = { status: 'completed'; value: Value } | ModelFailure;

export interface ModelClient {
  /** Makes one call, without retries. A failure is a result, not a rejection. */
  requestStructuredReply<Value>(request: ModelRequest<Value>): Promise<ModelResult<Value>>;
}

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Creates a client of the OpenAI-compatible Chat Completions protocol at `baseUrl`. */
export function createModelClient({ baseUrl, apiKey }: ModelEndpoint): ModelClient {
  if (!baseUrl) throw new Error('baseUrl is empty; the SDK would fall back to its default host');
  // Explicit values keep the SDK from reading OPENAI_* variables and sending them to another provider.
  const openai = new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey || 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async requestStructuredReply({
      model,
      messages,
      schema,
      schemaName,
      maxOutputTokens,
      timeoutMs,
      signal,
    }) {
      const body = {
        model,
        messages,
        max_completion_tokens: maxOutputTokens,
        response_format: zodResponseFormat(schema, schemaName),
      };
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        const completion = await openai.chat.completions.create(body, {
          signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
        });
        return readCompletion(completion, schema);
      } catch (error) {
        if (timeoutSignal.aborted) return { status: 'failed', reason: 'timeout' };
        if (error instanceof SyntaxError) return { status: 'failed', reason: 'invalidReply' };
        const httpStatus = error instanceof OpenAI.APIError ? error.status : undefined;
        return { status: 'failed', reason: 'modelUnavailable', httpStatus };
      }
    },
  };
}

/** Throws a SyntaxError when the content is not JSON. */
function readCompletion<Value>(completion: unknown, schema: z.ZodType<Value>): ModelResult<Value> {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    return { status: 'failed', reason: 'refused' };
  }
  if (!choice?.message.content || choice.finish_reason === 'length') {
    return { status: 'failed', reason: 'invalidReply' };
  }
  const result = schema.safeParse(JSON.parse(choice.message.content));
  return result.success
    ? { status: 'completed', value: result.data }
    : { status: 'failed', reason: 'invalidReply' };
}
