import type { AssistantProvider } from '@driver-alert/core';
import type { Clock } from '../../../parts';
import type { readProcessSettings } from '../../../settings';
import { chatAnswers } from './chat';
import { metNorwayWeather } from './metNorway';
import { ProviderError } from './request';

const unset = (setting: string) => () =>
  Promise.reject(new ProviderError(`${setting} is not set.`));

/** Nothing leaves the server for a provider that the host has not named. */
export function createAssistantProvider(
  settings: ReturnType<typeof readProcessSettings>,
  clock: Clock,
): AssistantProvider {
  const { WEATHER_URL, CHAT_URL, CHAT_MODEL, CHAT_API_KEY, PUBLIC_URL, MAIL_FROM } = settings;
  const contact = `${PUBLIC_URL} ${/[\w.+-]+@[\w.-]+/.exec(MAIL_FROM)?.[0] ?? ''}`;
  return {
    weather: WEATHER_URL
      ? metNorwayWeather({ url: WEATHER_URL, contact, clock })
      : unset('WEATHER_URL'),
    ask: CHAT_URL
      ? chatAnswers({ url: CHAT_URL, model: CHAT_MODEL, apiKey: CHAT_API_KEY })
      : unset('CHAT_URL'),
  };
}
