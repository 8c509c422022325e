/** For what the app does as well without, and a phone may refuse: a buzz, a wake lock, a chime. */
export const bestEffort = (work: Promise<unknown>): Promise<void> =>
  work.then(
    () => undefined,
    () => undefined,
  );
