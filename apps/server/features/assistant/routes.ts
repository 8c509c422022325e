import type { Setup } from '../../context';
import { ProviderError } from './providers/request';
import { findStops } from './stops';

export function assistantRoutes(setup: Setup): void {
  const { route, assistant, log } = setup;

  /** Any other error may quote the point or the question, which have no place in the log. */
  const noAnswer = (error: unknown) => {
    log.warn(
      `The assistant has no answer. ${error instanceof ProviderError ? error.message : ''}`.trim(),
    );
    return null;
  };

  route('findStops', async ({ user, body }) => ({ places: await findStops(setup, user.id, body) }));

  route('getWeather', async ({ query: { lat, lng } }) => ({
    weather: await assistant.weather(lat, lng).catch(noAnswer),
  }));

  route('ask', async ({ body }) => ({
    answer: await assistant.ask(body.text).then(({ answer }) => answer, noAnswer),
  }));
}
