import { SECOND_MS } from '@driver-alert/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database';
import type { Clock } from './parts';

const TICK_MS = 5 * SECOND_MS;

export interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<unknown>;
}

/** Of all the servers that ask at once, one gets the turn. */
async function claimTurn(db: Db, { name, everyMs }: Job, nowMs: number): Promise<boolean> {
  const claimed = await db
    .insertInto('jobs')
    .values({ name, startedAtMs: nowMs })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ startedAtMs: nowMs })
        // A start in the future means that the clock has been set back.
        .where((eb) =>
          eb('jobs.startedAtMs', '<=', nowMs - everyMs).or(
            'jobs.startedAtMs',
            '>',
            nowMs + everyMs,
          ),
        ),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** Timed work. A job that fails is logged, and has its next turn as usual. */
export function createJobs(db: Db, clock: Clock, log: FastifyBaseLogger) {
  const jobs: Job[] = [];
  let round = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function runRound() {
    for (const job of jobs) {
      try {
        if (await claimTurn(db, job, clock.now())) await job.run();
      } catch (error) {
        log.error({ err: error, job: job.name }, 'A timed job failed.');
      }
    }
  }
  const runDue = () => (round = round.then(runRound));

  return {
    schedule: (job: Job) => void jobs.push(job),
    runDue,
    start() {
      timer = setTimeout(() => void runDue().then(() => timer?.refresh()), TICK_MS).unref();
    },
    async stop() {
      clearTimeout(timer);
      timer = undefined;
      await round;
    },
  };
}
