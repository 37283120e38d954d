import { setTimeout } from 'node:timers/promises';
import { fastify } from 'fastify';
import { z } from 'zod';

export const MOCK_MODEL_NAME = 'test-vision-model';

const contentPartSchema = z.union([
  z.strictObject({ type: z.literal('text'), text: z.string() }),
  z.strictObject({
    type: z.literal('image_url'),
    image_url: z.strictObject({ url: z.string().startsWith('data:image/jpeg;base64,') }),
  }),
]);

/** Allows only request fields that llama.cpp, Ollama and vLLM all accept. */
const requestSchema = z.strictObject({
  model: z.string(),
  messages: z.array(
    z.strictObject({ role: z.literal('user'), content: z.array(contentPartSchema) }),
  ),
  response_format: z.strictObject({
    type: z.literal('json_schema'),
    json_schema: z.strictObject({ name: z.string(), schema: z.record(z.string(), z.unknown()) }),
  }),
  temperature: z.number().min(0).max(2).optional(),
  max_tokens: z.int().positive().optional(),
});

interface MockResponse {
  content?: string | null;
  statusCode?: number;
  delayMs?: number;
}

/** A loopback chat completions server that gives `MockResponse` to every valid request. */
export async function startVisionModelMock({ content, statusCode = 200, delayMs }: MockResponse) {
  const requests: z.infer<typeof requestSchema>[] = [];
  const server = fastify({ forceCloseConnections: true });

  server.post('/v1/chat/completions', async ({ body }, reply) => {
    const sendError = (code: number, message: string) =>
      reply.code(code).send({ error: { code, message, type: 'server_error' } });

    const { data: request, error } = requestSchema.safeParse(body);
    if (error) return sendError(400, error.message);
    requests.push(request);
    if (request.model !== MOCK_MODEL_NAME) return sendError(404, 'The model does not exist');
    if (statusCode !== 200) return sendError(statusCode, 'The request was refused');

    await setTimeout(delayMs);
    return {
      id: 'chatcmpl-1',
      object: 'chat.completion',
      model: request.model,
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    };
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, requests, close: () => server.close() };
}
