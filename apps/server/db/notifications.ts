/**
 * The bus between servers, on PostgreSQL's LISTEN and NOTIFY. A transaction's notifications are
 * sent on commit, together and in order, so a long text can travel as pieces. None is replayed:
 * a server that was not listening declares a gap.
 */
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@driver-alert/core';
import { sql } from 'kysely';
import pg from 'pg';
import type { Bus, BusMessage } from '../bus';
import type { Db } from './database';

/** Channels belong to the whole database, which towns in other schemas may share. */
const CHANNEL = `'bus_' || md5(current_schema())`;
/** A payload must be under 8,000 bytes, and a character takes up to four. */
const PIECE = /.{1,1990}/gsu;
const HEARTBEAT_MS = 5 * SECOND_MS;
const RECONNECT_MS = SECOND_MS / 2;

export async function notify(transaction: Db, messages: BusMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const pieces = JSON.stringify(messages).match(PIECE) ?? [];
  // Counting down marks the last piece, and keeps PostgreSQL from folding two equal ones.
  const payloads = pieces.map((piece, index) => `${pieces.length - 1 - index} ${piece}`);
  await sql`select pg_notify(${sql.raw(CHANNEL)}, payload)
    from unnest(${payloads}::text[]) as payload`.execute(transaction);
}

async function subscribe(config: pg.ClientConfig, bus: Bus): Promise<pg.Client> {
  const client = new pg.Client(config);
  let text = '';
  client.on('notification', ({ payload = '' }) => {
    text += payload.slice(payload.indexOf(' ') + 1);
    if (!payload.startsWith('0 ')) return;
    const messages = JSON.parse(text) as BusMessage[];
    text = '';
    bus.hear(messages);
  });
  client.on('error', () => void client.end());
  try {
    await client.connect();
    await client.query(`do $$ begin execute format('listen %I', ${CHANNEL}); end $$`);
  } catch (error) {
    await client.end();
    throw error;
  }
  bus.setLive(true);
  return client;
}

/** Returns when told to stop, or when the connection has ended or no longer answers. */
async function watch(client: pg.Client, stop: AbortSignal): Promise<void> {
  const end = () => void client.end();
  const heartbeat = setInterval(() => void client.query('select 1').catch(end), HEARTBEAT_MS);
  const ended = new Promise((resolve) => client.once('end', () => resolve(undefined)));
  stop.addEventListener('abort', end);
  if (stop.aborted) end();
  await ended;
  stop.removeEventListener('abort', end);
  clearInterval(heartbeat);
}

/** Feeds the bus, reconnecting for as long as it takes, until the returned function is called. */
export async function listen(config: pg.ClientConfig, bus: Bus): Promise<() => Promise<void>> {
  const stop = new AbortController();

  async function keepListening(client: pg.Client | undefined) {
    for (;;) {
      if (client) await watch(client, stop.signal);
      if (stop.signal.aborted) return;
      if (bus.isLive) bus.setLive(false);
      await sleep(RECONNECT_MS);
      client = await subscribe(config, bus).catch(() => undefined);
    }
  }

  const listening = keepListening(await subscribe(config, bus));
  return () => {
    stop.abort();
    return listening;
  };
}
