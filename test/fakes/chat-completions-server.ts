import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ChatCompletion, ChatCompletionCreateParams } from 'openai/resources/chat/completions';

export interface ReceivedRequest {
  headers: IncomingHttpHeaders;
  body: ChatCompletionCreateParams;
}

export type ScriptedReply =
  | { kind: 'json'; value: unknown }
  | { kind: 'text'; content: string; finishReason?: ChatCompletion.Choice['finish_reason'] }
  | { kind: 'refusal' }
  | { kind: 'httpError'; status: number }
  /** A 200 response that is not a completion, such as a proxy's page. */
  | { kind: 'html' }
  | { kind: 'noResponse' }
  /** Sends the headers and never ends the body. */
  | { kind: 'stalledBody' };

export interface ChatCompletionsServer {
  baseUrl: string;
  requests: ReceivedRequest[];
  /** Sets the reply to every later request. */
  setReply(reply: ScriptedReply): void;
  close(): Promise<void>;
}

/** Serves `POST /v1/chat/completions` on a loopback port, with the response types of the openai package. */
export async function startChatCompletionsServer(
  initialReply: ScriptedReply = { kind: 'httpError', status: 503 },
): Promise<ChatCompletionsServer> {
  const requests: ReceivedRequest[] = [];
  let reply = initialReply;

  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') return sendError(response, 404);
    const body = (await json(request).catch(() => null)) as ChatCompletionCreateParams | null;
    if (!body?.model || !body.messages?.length || !hasValidResponseFormat(body)) {
      return sendError(response, 400);
    }
    requests.push({ headers: request.headers, body });
    sendReply(response, reply, body.model);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    setReply(nextReply) {
      reply = nextReply;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

function hasValidResponseFormat({ response_format: format }: ChatCompletionCreateParams): boolean {
  if (format?.type !== 'json_schema') return true;
  const { name, strict, schema } = format.json_schema;
  return /^[\w-]{1,64}$/.test(name) && (!strict || (schema?.type === 'object' && isStrictSchema(schema)));
}

/** In strict mode, every object lists all of its properties as required and forbids others. */
function isStrictSchema(node: unknown): boolean {
  if (typeof node !== 'object' || node === null) return true;
  const { type, properties = {}, required = [], additionalProperties } = node as Record<string, never>;
  const isClosed = additionalProperties === false && Object.keys(properties).length === required.length;
  return (type !== 'object' || isClosed) && Object.values(node).every(isStrictSchema);
}

function sendReply(response: ServerResponse, reply: ScriptedReply, model: string): void {
  const sendChoice = (
    message: { content: string | null; refusal: string | null },
    finishReason: ChatCompletion.Choice['finish_reason'] = 'stop',
  ) => {
    const completion: ChatCompletion = {
      id: 'chatcmpl-test',
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model,
      choices: [
        { index: 0, message: { role: 'assistant', ...message }, logprobs: null, finish_reason: finishReason },
      ],
    };
    sendJson(response, 200, completion);
  };

  switch (reply.kind) {
    case 'json':
      return sendChoice({ content: JSON.stringify(reply.value), refusal: null });
    case 'text':
      return sendChoice({ content: reply.content, refusal: null }, reply.finishReason);
    case 'refusal':
      return sendChoice({ content: null, refusal: 'I cannot help with that.' });
    case 'httpError':
      return sendError(response, reply.status);
    case 'html':
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Sign in</h1>');
      return;
    case 'stalledBody':
      response.writeHead(200, { 'content-type': 'application/json' }).write('{');
      return;
    case 'noResponse':
      return;
  }
}

function sendError(response: ServerResponse, status: number): void {
  const type = status >= 500 ? 'server_error' : 'invalid_request_error';
  sendJson(response, status, { error: { message: `HTTP ${status}`, type, param: null, code: null } });
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
