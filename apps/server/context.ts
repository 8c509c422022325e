import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Bus } from './bus';
import type { Db } from './db/database';
import type { Writes } from './db/writes';
import type { Authenticate, BindRoute } from './http/routes';
import type { Job } from './jobs';
import type { ServerParts } from './parts';

/** What a service works with. */
export interface Context extends Omit<ServerParts, 'database' | 'logStream'>, Writes {
  /** For reading outside a write. Within one, use `tx.db`. */
  db: Db;
  bus: Bus;
  /** Takes no coordinate, address, code, token or user's text. */
  log: FastifyBaseLogger;
}

/** What a feature sets itself up with. */
export interface Setup extends Context {
  route: BindRoute;
  schedule: (job: Job) => void;
  authenticate: Authenticate;
  /** For what is no endpoint of the contract: files and the socket. */
  app: FastifyInstance;
}
