/** What all tabs share: the town, its clock and its mail. */
import { SECOND_MS } from '@driver-alert/core';
import { createStore } from 'zustand/vanilla';
import { PANEL_PATH, type PanelWorld } from '../../panelApi';

const POLL_MS = SECOND_MS;

export const worldStore = createStore<{
  world: PanelWorld | null;
  isServerUp: boolean;
  failure: string | null;
}>(() => ({ world: null, isServerUp: true, failure: null }));

export async function ask<Reply = PanelWorld>(path: string, body?: object): Promise<Reply> {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
  const init = body && { ...post, body: JSON.stringify(body) };
  const response = await fetch(`${PANEL_PATH}/${path}`, init);
  const reply: unknown = await response.json();
  if (!response.ok) throw new Error((reply as Error).message);
  return reply as Reply;
}

/** Runs what a control does, and shows why if it fails. */
export function act(work: () => Promise<unknown>): void {
  worldStore.setState({ failure: null });
  work().catch((error: unknown) => worldStore.setState({ failure: (error as Error).message }));
}

export function pollWorld(): void {
  void ask('world')
    .then(
      (world) => worldStore.setState({ world, isServerUp: true }),
      () => worldStore.setState({ isServerUp: false }),
    )
    .then(() => setTimeout(pollWorld, POLL_MS));
}
