/**
 * Shares the live location of the user's business. Only the phone on which it was switched on
 * does so: the owner's other one may be lying at home.
 */
import { isRefusal, type Business } from '@driver-alert/contract';
import { isPositionDue, toIsoTime, type Fix, type LatLng } from '@driver-alert/core';
import type { Connected } from './account';
import { endpointQuery } from './queries';

/** In the outbox each takes the place of the last, so no trail ever waits there. */
const POSITION_WRITE = { id: 'business position' };
const SWITCH_WRITE = { id: 'business tracking' };

const ENDING_REFUSALS = ['tracking_off', 'not_found', 'forbidden'] as const;

interface TrackingState {
  /** By the server's clock. `seenAt` is when it last got a position, or else when sharing began. */
  sharing: { businessId: string; endsAtMs: number; seenAt: string } | null;
}

export function createTracking(account: Connected) {
  const { device, api, clock, outbox, queries, stored, onTick, onDispose } = account;
  const { queryKey } = endpointQuery(api, 'getMyBusiness', {});
  const store = stored<TrackingState>('tracking', 1, { sharing: null });
  let lastSent: (LatLng & { timeMs: number }) | null = null;

  function end() {
    lastSent = null;
    outbox.discard(POSITION_WRITE.id);
    store.setState({ sharing: null });
    void queries.invalidateQueries({ queryKey });
  }

  function follow({ id: businessId, trackingEndsAt, lastPositionAt }: Business) {
    const seenAt = lastPositionAt ?? store.getState().sharing?.seenAt ?? toIsoTime(clock.nowMs());
    if (trackingEndsAt === null) end();
    else store.setState({ sharing: { businessId, endsAtMs: Date.parse(trackingEndsAt), seenAt } });
  }

  /** The phone keeps closing time too, so that it stops with no signal. */
  function endIfDue() {
    const { sharing } = store.getState();
    if (sharing && clock.nowMs() >= sharing.endsAtMs) end();
  }

  function sendIfDue({ lat, lng }: Fix) {
    endIfDue();
    const { sharing } = store.getState();
    const position = { lat, lng, timeMs: clock.steadyMs() };
    if (!sharing || !isPositionDue(lastSent, position)) return;
    lastSent = position;
    const request = { params: { id: sharing.businessId }, body: { lat, lng } };
    outbox.submit('moveBusiness', request, POSITION_WRITE).catch((error: unknown) => {
      if (ENDING_REFUSALS.some((code) => isRefusal(error, code))) end();
    });
  }

  const switched = (id: string, trackingOn: boolean) => ({ params: { id }, body: { trackingOn } });

  /** At once, whenever the server gets to hear of it. */
  function stop(businessId: string) {
    end();
    outbox.enqueue('updateBusiness', switched(businessId, false), SWITCH_WRITE);
  }

  /** Now or not at all: from the outbox it might start hours later, at the owner's door. */
  async function start(businessId: string) {
    const reply = await outbox.submit('updateBusiness', switched(businessId, true), SWITCH_WRITE);
    if (!reply) {
      stop(businessId);
      throw new Error("Try again once you're connected.");
    }
    follow(reply.business);
  }

  /** The hours may have changed, on this phone or another. */
  function keepUp(reply: { business: Business }) {
    queries.setQueryData(queryKey, reply);
    if (store.getState().sharing) follow(reply.business);
  }
  outbox.onSent('createBusiness', keepUp);
  outbox.onSent('updateBusiness', keepUp);
  outbox.onSent('moveBusiness', keepUp);
  outbox.onSent('deleteBusiness', end);

  const declareNeed = ({ sharing }: TrackingState) =>
    device.location.setBackgroundNeed('tracking', sharing !== null);
  endIfDue();
  declareNeed(store.getState());
  onDispose(() => declareNeed({ sharing: null }));
  onDispose(store.subscribe(declareNeed));
  onDispose(device.location.watch(sendIfDue));
  onTick(endIfDue);

  return { store, start, stop };
}
