import { Piscina } from 'piscina';
import { MAX_WAITING_REGION_CALLS } from '../limits';
import { Refusal } from '../refusal';
import type { Call, Parts, WorkerData } from './worker';

/** The methods of something in another thread. */
export type Remote<Part> = {
  [Name in keyof Part]: Part[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Result>
    : never;
};

/**
 * On a busy machine the thread that sends the alerts goes first, though not so far that other
 * programs could starve a route. Only Linux ranks threads.
 */
const NICENESS = process.platform === 'linux' ? 5 : 0;

export function startPart<Name extends keyof Parts>(
  filename: string,
  workerData: WorkerData & { part: Name },
  threads: number,
) {
  const pool = new Piscina<Call, unknown>({
    filename,
    workerData,
    // A thread would inherit the loader of a process that runs from source, and needs none.
    execArgv: [],
    minThreads: threads,
    maxThreads: threads,
    niceIncrement: NICENESS,
    stricterFIFO: true,
  });
  // A thread that dies fails the call that it had, and the pool starts another.
  pool.on('error', () => undefined);

  const call = async (method: string, args: unknown[]) => {
    if (pool.queueSize >= MAX_WAITING_REGION_CALLS) {
      throw new Refusal('rate_limited', 'The server is busy. Try again shortly.');
    }
    return pool.run({ method, args });
  };
  const get =
    (_: unknown, method: string) =>
    (...args: unknown[]) =>
      call(method, args);

  return {
    remote: new Proxy({}, { get }) as Remote<Parts[Name]>,
    opened: Promise.all(Array.from({ length: threads }, () => pool.run({}))),
    close: () => pool.destroy(),
  };
}
