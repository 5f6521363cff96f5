import Fastify, { type FastifyReply } from 'fastify';

interface CompletionRequest {
  model: string;
  messages: { role: string; content: string }[];
}

export type Respond = (reply: FastifyReply) => unknown;

export const completion = (content: unknown, finishReason = 'stop') => ({
  choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
});

/** A stand-in for an operator's chat-completions endpoint, on loopback. */
export async function startModelEndpoint() {
  const app = Fastify({ forceCloseConnections: true });
  const requests: (CompletionRequest & { authorization?: string })[] = [];
  let respond: Respond;
  app.post<{ Body: CompletionRequest }>('/*', async ({ body, headers }, reply) => {
    requests.push({ ...body, authorization: headers.authorization });
    return respond(reply);
  });
  return {
    url: `${await app.listen({ host: '127.0.0.1', port: 0 })}/v1/chat/completions`,
    /** Those since the last `respondWith`. */
    requests,
    respondWith(next: Respond) {
      respond = next;
      requests.length = 0;
    },
    close: () => app.close(),
  };
}
