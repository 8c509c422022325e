import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/**
 * Fastify's close waits for connections, but a request whose client has hung up runs on. This has
 * it wait for each later route's handler too, and for any work that the returned function wraps.
 */
export function finishWorkBeforeClosing(app: FastifyInstance) {
  const underWay = new Set<Promise<unknown>>();

  const awaited = <This, Args extends unknown[], Result>(
    work: (this: This, ...args: Args) => Result,
  ) =>
    function (this: This, ...args: Args): Result {
      const result = work.apply(this, args);
      if (result instanceof Promise) {
        const forget = () => underWay.delete(result);
        underWay.add(result);
        result.then(forget, forget);
      }
      return result;
    };

  app.addHook('onRoute', (route) => {
    route.handler = awaited(route.handler);
  });
  app.addHook('onClose', async () => {
    while (underWay.size > 0) {
      await Promise.allSettled(underWay);
      // A request that has just been admitted starts its handler now.
      await yieldToOthers();
    }
  });
  return awaited;
}
