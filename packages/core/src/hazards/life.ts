/** A hazard's expiry, its end and its reporter's trust all follow from its votes. */
import { HAZARD_KINDS, type HazardType } from './kinds';

const EXTENSION_PER_CONFIRM = 0.5;
const MAX_LIFETIMES = 2;
const GONE_VOTES_TO_END = 3;
const TRUST_FOR_CONFIRMED = 1;
const TRUST_FOR_DISPROVED = -1;

export const HAZARD_VOTES = ['still_there', 'gone'] as const;
export type HazardVote = (typeof HAZARD_VOTES)[number];

/** What a user has had to do with a hazard. Either rules out a vote. */
export type PartInHazard = 'reported' | 'voted';

export interface VoteCounts {
  confirmCount: number;
  goneCount: number;
}

export interface HazardLife extends VoteCounts {
  type: HazardType;
  createdAtMs: number;
}

/** With a `weight` of -1 it takes the vote back, and with it all that the vote did. */
export const withVote = <Counted extends VoteCounts>(
  hazard: Counted,
  vote: HazardVote,
  weight: 1 | -1 = 1,
): Counted =>
  vote === 'gone'
    ? { ...hazard, goneCount: hazard.goneCount + weight }
    : { ...hazard, confirmCount: hazard.confirmCount + weight };

export function hazardExpiryMs({ type, createdAtMs, confirmCount }: HazardLife): number {
  const lifetimes = Math.min(MAX_LIFETIMES, 1 + confirmCount * EXTENSION_PER_CONFIRM);
  return createdAtMs + lifetimes * HAZARD_KINDS[type].lifetimeMs;
}

const isVotedGone = ({ confirmCount, goneCount }: VoteCounts) =>
  goneCount >= GONE_VOTES_TO_END && goneCount > confirmCount;

export const hasHazardEnded = (hazard: HazardLife, nowMs: number): boolean =>
  isVotedGone(hazard) || nowMs >= hazardExpiryMs(hazard);

/** What one report adds to its reporter's `trustScore`. */
export function trustEarned(votes: VoteCounts): number {
  if (votes.confirmCount > 0) return TRUST_FOR_CONFIRMED;
  return isVotedGone(votes) ? TRUST_FOR_DISPROVED : 0;
}
