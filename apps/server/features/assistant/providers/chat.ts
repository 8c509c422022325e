/** Open questions, put to any server that speaks OpenAI's chat completions: llama.cpp, Ollama. */
import { ANSWER_TIMEOUT_MS } from '@driver-alert/contract';
import type { AssistantProvider } from '@driver-alert/core';
import { z } from 'zod';
import { ProviderError, request } from './request';

/** Some twenty seconds of speech. */
const MAX_ANSWER_LENGTH = 300;

const INSTRUCTIONS =
  'Your answer is read aloud to someone who is driving. Answer in English, in one or two short ' +
  'sentences of plain text. You cannot see the road, look anything up or take any action. If you ' +
  'do not know, say so.';

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullable() }) })),
});

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Whatever the instructions say, a model may think aloud, write Markdown or run on. */
function shortenForSpeech(content: string): string {
  const plain = content
    .replace(/^.*<\/think>|<think>.*$/gs, '')
    .slice(0, 10 * MAX_ANSWER_LENGTH)
    .replace(/^\s*(?:#+|[-*>]) |\*\*|`|\]\([^)]*\)|\[/gm, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (plain.length <= MAX_ANSWER_LENGTH) return plain;
  const end = sentences.segment(plain).containing(MAX_ANSWER_LENGTH)?.index;
  return end ? plain.slice(0, end).trim() : plain.slice(0, MAX_ANSWER_LENGTH).replace(/ \S*$/, '…');
}

interface ChatOptions {
  /** What OpenAI's clients call the base URL, such as `http://localhost:11434/v1`. */
  url: string;
  model: string;
  apiKey?: string | undefined;
  timeoutMs?: number;
}

export function chatAnswers({
  url,
  model,
  apiKey,
  timeoutMs = ANSWER_TIMEOUT_MS,
}: ChatOptions): AssistantProvider['ask'] {
  const address = new URL(url);
  address.pathname = address.pathname.replace(/(?:\/chat\/completions)?\/?$/, '/chat/completions');
  const headers = {
    'content-type': 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };

  return async (text) => {
    // No token limit is sent: servers disagree on its name, and some refuse the other's.
    const messages = [
      { role: 'system', content: INSTRUCTIONS },
      { role: 'user', content: text },
    ];
    const init = { method: 'POST', headers, body: JSON.stringify({ model, messages }) };
    const { read } = await request('CHAT_URL', address, init, timeoutMs);
    const answer = shortenForSpeech(
      (await read(completionSchema)).choices[0]?.message.content ?? '',
    );
    if (!answer) throw new ProviderError('CHAT_URL gave an empty answer.');
    return { answer };
  };
}
