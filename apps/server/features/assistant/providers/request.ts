import type { z } from 'zod';

/** Its message is for the host's log, so it holds nothing of what was asked or answered. */
export class ProviderError extends Error {}

/** The time limit covers the reply's body too. */
export async function request(setting: string, url: URL, init: RequestInit, timeoutMs: number) {
  const fault = (what: string) => new ProviderError(`${setting} ${what}.`);
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) }).catch(
    () => {
      throw fault('did not answer');
    },
  );

  async function read<Body>(schema: z.ZodType<Body>): Promise<Body> {
    const body = schema.safeParse(await response.json().catch(() => undefined));
    if (!response.ok) throw fault(`answered ${response.status}`);
    if (!body.success) throw fault('sent a reply that cannot be used');
    return body.data;
  }

  return { status: response.status, headers: response.headers, read };
}
