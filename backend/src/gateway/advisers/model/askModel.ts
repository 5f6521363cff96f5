import { type Advice, adviceSchema, ADVISER_TIMEOUT_MS, type Consultation } from '@evcek/core';
import { z } from 'zod';
import { briefingFor } from './briefing';

export interface AdviserEndpoint {
  url: string;
  model: string;
  key?: string;
  timeoutMs?: number;
}

/** Parts of any other type, such as a model's reasoning, are not the reply. */
const partsSchema = z
  .array(z.object({ type: z.string().default('text'), text: z.string().catch('') }))
  .transform(parts =>
    parts.map(({ type, text }) => (/^(output_)?text$/.test(type) ? text : '')).join('')
  );

/** Some servers put the opening tag in the prompt, so the reply has only the closing one. */
const withoutThinking = (text: string) =>
  text.replace(/<think(ing)?>[^]*?(<\/think(ing)?>|$)/gi, '').replace(/^[^]*<\/think(ing)?>/i, '');

const choiceSchema = z.object({
  message: z.object({
    content: z
      .union([z.string(), partsSchema])
      .transform(withoutThinking)
      .pipe(adviceSchema.shape.text),
  }),
  /** A reply that was cut off can end in the middle of an amount. */
  finish_reason: z
    .string()
    .nullish()
    .refine(reason => reason !== 'length' && reason !== 'content_filter'),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** One question to a chat-completions endpoint. Earlier messages are never sent. */
export async function askModel(
  { url, model, key, timeoutMs = ADVISER_TIMEOUT_MS }: AdviserEndpoint,
  consultation: Consultation
): Promise<Advice> {
  const messages = [
    { role: 'system', content: briefingFor(consultation) },
    { role: 'user', content: consultation.question },
  ];
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify({ model, messages }),
    // The figures go to the address that the operator set, and to no other.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    // The log keeps an error's code and drops its message.
    throw Object.assign(new Error('The model refused.'), { code: `HTTP ${response.status}` });
  }
  const [{ message }] = completionSchema.parse(await response.json()).choices;
  return { text: message.content, builtIn: false };
}
