/**
 * Carries every write to the server: one at a time, in order, across restarts. It is stored with
 * its account and sends with that account's token, so no other account can ever send its writes.
 */
import { isRefusal, RefusedError, type ApiReply, type ApiRequest } from '@driver-alert/contract';
import { MINUTE_MS, toIsoTime } from '@driver-alert/core';
import mitt from 'mitt';
import { createBackoff } from '../backoff';
import type { Events } from '../events';
import type { Scope } from '../scope';
import { WRITE_RULES, type FailedWrite, type Write, type WriteName } from './writes';

/** A write that keeps making the server fail must not hold up those behind it for ever. */
const MAX_SERVER_FAULTS = 5;

interface OutboxState {
  pending: Write[];
  /** Given up, and kept until the user has seen that. */
  failed: FailedWrite[];
}

interface WriteOptions {
  /** A write takes the place of a pending or failed one with the same id. */
  id?: string;
}

interface Waiter {
  resolve: (reply: unknown) => void;
  reject: (error: Error) => void;
}

export type Outbox = ReturnType<typeof createOutbox>;

const isFinal = (error: unknown): error is RefusedError =>
  error instanceof RefusedError && error.status < 500 && !isRefusal(error, 'rate_limited');

export function createOutbox(scope: Scope, events: Events) {
  const { device } = scope;
  const store = scope.stored<OutboxState>('outbox', 1, { pending: [], failed: [] });
  const sent = mitt<Record<WriteName, { reply: unknown; request: unknown }>>();
  const backoff = createBackoff(scope.clock.steadyMs);
  const waiters = new Map<Write, Waiter>();
  const serverFaults = new WeakMap<Write, number>();
  let isSending = false;

  const without = <Each extends Write>(writes: Each[], id: string) =>
    writes.filter((write) => write.id !== id);

  /** By identity: while it was under way, a newer write may have taken its id. */
  function takeOut(write: Write): Waiter | undefined {
    store.setState(({ pending }) => ({ pending: pending.filter((each) => each !== write) }));
    const waiter = waiters.get(write);
    waiters.delete(write);
    return waiter;
  }

  function finish(write: Write, reply: unknown) {
    // Listeners first, so that a screen has the server's copy before the pending one goes.
    try {
      sent.emit(write.name, { reply, request: write.request });
    } finally {
      takeOut(write)?.resolve(reply);
    }
    for (const name of WRITE_RULES[write.name].outdates) {
      void scope.queries.invalidateQueries({ queryKey: [name] });
    }
  }

  function giveUp(write: Write, error: Error) {
    const isWanted = store.getState().pending.includes(write);
    const { failure, harmless = [] } = WRITE_RULES[write.name];
    const waiter = takeOut(write);
    if (waiter) waiter.reject(error);
    else if (isWanted && failure !== null && !harmless.some((code) => isRefusal(error, code))) {
      store.setState(({ failed }) => ({
        failed: [...failed, { ...write, reason: error.message }],
      }));
    }
  }

  function dropOverdue() {
    for (const write of store.getState().pending) {
      const { maxAgeMs = Infinity } = WRITE_RULES[write.name];
      if (device.clock.now() - write.queuedAtMs > maxAgeMs) {
        // Whoever submitted it has long since looked away, so this has to be a lasting notice.
        waiters.get(write)?.resolve(null);
        waiters.delete(write);
        giveUp(write, new Error(`There was no connection for ${maxAgeMs / MINUTE_MS} minutes.`));
      }
    }
  }

  /** A report says when it is sent, so that the server can tell its age on any clock. */
  const stamped = (write: Write) =>
    write.name === 'reportHazard'
      ? { body: { ...write.request.body, sentAt: toIsoTime(device.clock.now()) } }
      : write.request;

  function onError(write: Write, error: unknown) {
    const faults = (serverFaults.get(write) ?? 0) + Number(isRefusal(error, 'internal'));
    serverFaults.set(write, faults);
    if (isFinal(error) || faults >= MAX_SERVER_FAULTS) giveUp(write, error as RefusedError);
    else backoff.fail();
  }

  async function attempt(write: Write) {
    if (!write.wasTried) {
      write.wasTried = true;
      store.setState(({ pending }) => ({ pending: [...pending] }));
    }
    await scope.api(write.name, stamped(write)).then(
      (reply) => {
        backoff.reset();
        if (!scope.isDisposed()) finish(write, reply);
      },
      (error: unknown) => onError(write, error),
    );
  }

  function nextDue(): Write | undefined {
    dropOverdue();
    const canSend = !scope.isDisposed() && device.network.online.get() && backoff.isDue();
    return canSend ? store.getState().pending[0] : undefined;
  }

  async function flush() {
    if (isSending) return;
    isSending = true;
    try {
      for (let write = nextDue(); write; write = nextDue()) await attempt(write);
    } finally {
      isSending = false;
      for (const waiter of waiters.values()) waiter.resolve(null);
      waiters.clear();
    }
  }

  function flushNow() {
    backoff.reset();
    void flush();
  }

  function add(name: WriteName, request: unknown, id = device.newId(), waiter?: Waiter) {
    const write = { id, name, request, queuedAtMs: device.clock.now(), wasTried: false } as Write;
    if (waiter) waiters.set(write, waiter);
    store.setState(({ pending, failed }) => ({
      pending: [...without(pending, id), write],
      failed: without(failed, id),
    }));
    flushNow();
  }

  scope.onTick(() => void flush());
  scope.onDispose(device.network.online.subscribe(flushNow));
  events.on('ready', flushNow);

  return {
    store,

    /** Queues a write. If it is given up, it moves to `failed`, of which the map tells the user. */
    enqueue: <Name extends WriteName>(
      name: Name,
      request: ApiRequest<Name>,
      options?: WriteOptions,
    ): void => add(name, request, options?.id),

    /**
     * Queues a write, and resolves to its reply or rejects with its refusal. With the server out of
     * reach it resolves to null, and the write goes on as after `enqueue`.
     */
    submit: <Name extends WriteName>(
      name: Name,
      request: ApiRequest<Name>,
      options?: WriteOptions,
    ) =>
      new Promise<unknown>((resolve, reject) =>
        add(name, request, options?.id, { resolve, reject }),
      ) as Promise<ApiReply<Name> | null>,

    /** Forgets a pending or failed write. */
    discard: (id: string): void =>
      store.setState(({ pending, failed }) => ({
        pending: without(pending, id),
        failed: without(failed, id),
      })),

    /** Hears of each write that the server took, also of one from before a restart. */
    onSent: <Name extends WriteName>(
      name: Name,
      listener: (reply: ApiReply<Name>, request: ApiRequest<Name>) => void,
    ): void =>
      sent.on(name, ({ reply, request }) =>
        listener(reply as ApiReply<Name>, request as ApiRequest<Name>),
      ),
  };
}
