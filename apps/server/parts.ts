import type { AssistantProvider, RoutingProvider } from '@driver-alert/core';
import type { Database } from './db/database';
import type { Region } from './region/region';
import type { Settings } from './settings';

export interface Clock {
  /** In ms since 1970. */
  now(): number;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a mail server has taken the mail. */
  send(mail: Mail): Promise<void>;
}

/** What an entry point hands to `createServer`. Whoever opens a part closes it. */
export interface ServerParts {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  clock: Clock;
  region: Region;
  routing: RoutingProvider;
  assistant: AssistantProvider;
  /** The exported web app, where this server is to serve it. */
  webAppDir?: string;
  /** Takes the log's lines in place of standard output. */
  logStream?: { write(line: string): void };
}
