/**
 * Follows a car through restrictions of any length, as Aho and Corasick (1975) match many words
 * at once. A car's *history* is the longest run of its last edges with which some restriction
 * begins, or else just the edge that it is on. That tells every restriction that it is inside,
 * overlapping ones too, and a car that joined midway has a shorter history and is not bound.
 */
import type { Restriction } from './restrictions';
import { Access, isAlways, type Rule } from './tags/access';
import { mapTimed } from './tags/conditional';

type History = readonly number[];

const matchesAt = (edges: History, start: number, part: History) =>
  part.every((edge, index) => edges[start + index] === edge);

function listAt<Value>(lists: Map<number, Value[]>, key: number, initial: Value[]): Value[] {
  if (!lists.has(key)) lists.set(key, initial);
  return lists.get(key)!;
}

export class RestrictionMatcher {
  private readonly byFirstEdge = new Map<number, Restriction[]>();
  private readonly histories = new Map<number, History[]>();

  constructor(restrictions: readonly Restriction[]) {
    for (const restriction of restrictions) {
      const { edges } = restriction;
      listAt(this.byFirstEdge, edges[0]!, []).push(restriction);
      for (let last = 1; last < edges.length - 1; last++) {
        const history = edges.slice(0, last + 1);
        const known = listAt(this.histories, edges[last]!, [[edges[last]!]]);
        if (!known.some((other) => other.join() === history.join())) known.push(history);
      }
    }
    for (const known of this.histories.values()) known.sort((a, b) => a.length - b.length);
  }

  /** Those that a car on this edge can have, from the shortest. */
  historiesOn(edge: number): History[] {
    return this.histories.get(edge) ?? [[edge]];
  }

  /** Which of `historiesOn(next)` a car has once it has turned. */
  historyIndexAfter(history: History, next: number): number {
    const known = this.histories.get(next);
    if (!known) return 0;
    const driven = [...history, next];
    return known.findLastIndex((end) => matchesAt(driven, driven.length - end.length, end));
  }

  /** The rules that ever ban this turn to a car with this history. */
  bansOn(history: History, next: number): Rule[] {
    const bans = [];
    for (let start = 0; start < history.length; start++) {
      for (const { kind, edges } of this.byFirstEdge.get(history[start]!) ?? []) {
        const driven = history.slice(start);
        if (driven.length >= edges.length || !matchesAt(edges, 0, driven)) continue;
        const follows = next === edges[driven.length];
        const isBanned = {
          no: follows && driven.length === edges.length - 1,
          only: !follows,
          none: false,
        };
        const ban = mapTimed(kind, (value) => (isBanned[value] ? Access.closed : Access.open));
        if (!isAlways(ban, Access.open)) bans.push(ban);
      }
    }
    return bans;
  }
}
