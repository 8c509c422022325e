import type { HazardType } from '../hazards';
import type { NearbyCategory } from './nearby';

export type Intent =
  /** `query` narrows it to a brand or a dish: "Shell gas station", "pizza". */
  | { kind: 'nearest'; category: NearbyCategory; query?: string }
  | { kind: 'weather'; at: 'here' | 'destination' }
  | { kind: 'navigate'; query: string }
  | { kind: 'saved'; place: 'home' | 'work' }
  | { kind: 'report'; hazardType: HazardType }
  /** `about` is the hazard that was named, if one was. */
  | { kind: 'vote'; vote: 'still_there' | 'gone'; about?: HazardType }
  /** `number` counts from 1. "The last one" is the third of three, and the second of two. */
  | { kind: 'choose'; number: number; isLast?: true }
  | { kind: 'question'; text: string }
  | { kind: 'ahead' | 'eta' | 'limit' | 'nextTurn' | 'whereAmI' }
  | { kind: 'repeat' | 'mute' | 'alertsOnly' | 'unmute' | 'undo' | 'endNavigation' }
  /** `done` is a goodbye. Unlike `cancel`, it takes nothing back. */
  | { kind: 'cancel' | 'done' | 'yes' | 'no' }
  /** `perhaps` is a hazard that was spoken of, but not clearly enough to file it unasked. */
  | { kind: 'unknown'; perhaps?: HazardType };
