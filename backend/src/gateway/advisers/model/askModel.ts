import { adviceSchema, ADVISER_TIMEOUT_MS, type Consultation } from '@evcek/core';
import { z } from 'zod';
import { briefingFor } from './briefing';

export interface AdviserEndpoint {
  url: string;
  model: string;
  key?: string;
  timeoutMs?: number;
}

const choiceSchema = z.object({ message: z.object({ content: adviceSchema.shape.text }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** One question to a chat-completions endpoint. Earlier messages are never sent. */
export async function askModel(
  { url, model, key, timeoutMs = ADVISER_TIMEOUT_MS }: AdviserEndpoint,
  consultation: Consultation
) {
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
  return completionSchema.parse(await response.json()).choices[0].message.content;
}
