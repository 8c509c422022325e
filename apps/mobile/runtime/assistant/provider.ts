import { ANSWER_TIMEOUT_MS, REQUEST_TIMEOUT_MS, type Client } from '@driver-alert/contract';
import type { AssistantProvider } from '@driver-alert/core';

function given<Value>(value: Value | null): Value {
  if (value === null) throw new Error('The server has no answer.');
  return value;
}

/** Whichever providers the host has chosen. The phone itself talks to no one but its server. */
export const serverProvider = (api: Client): AssistantProvider => ({
  weather: async (lat, lng) => given((await api('getWeather', { query: { lat, lng } })).weather),
  async ask(text) {
    const timeoutMs = ANSWER_TIMEOUT_MS + REQUEST_TIMEOUT_MS;
    return { answer: given((await api('ask', { body: { text } }, { timeoutMs })).answer) };
  },
});
