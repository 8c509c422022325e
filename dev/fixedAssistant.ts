import type { AssistantProvider } from '@driver-alert/core';

/** The same weather everywhere and the same answer to everything, with no network. */
export const fixedAssistant: AssistantProvider = {
  weather: () => Promise.resolve({ tempC: 21, condition: 'partly cloudy' }),
  ask: () =>
    Promise.resolve({ answer: 'This is the demo, where every question gets this answer.' }),
};
