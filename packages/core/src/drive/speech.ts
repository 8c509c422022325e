/** The one voice. All who want to speak or listen queue here, so that no two do so at once. */
import { SECOND_MS } from '../units';
import type { Moment } from './events';

export const VOICE_MODES = ['all', 'alerts', 'off'] as const;
export type VoiceMode = (typeof VOICE_MODES)[number];

/**
 * A lower rank goes first. An urgent line cuts off one that is not; it is short, and is never cut
 * off itself. The assistant is heard in every mode, since it speaks only when asked.
 */
const CHANNELS = {
  opening: { rank: 0, isUrgent: true, mutedIn: [] },
  turn: { rank: 1, isUrgent: true, mutedIn: ['alerts', 'off'] },
  hazard: { rank: 2, isUrgent: true, mutedIn: ['off'] },
  offer: { rank: 3, isUrgent: false, mutedIn: ['off'] },
  item: { rank: 4, isUrgent: false, mutedIn: ['off'] },
  assistant: { rank: 5, isUrgent: false, mutedIn: [] },
} satisfies Record<string, { rank: number; isUrgent: boolean; mutedIn: VoiceMode[] }>;

export type Channel = keyof typeof CHANNELS;

const MS_PER_CHARACTER = 65;
/** A speech engine or recogniser that never reports back must not silence the rest of the trip. */
const STUCK = { speechFactor: 3, speechSlackMs: 5 * SECOND_MS, listeningMs: 60 * SECOND_MS };

export interface Line {
  id: string;
  channel: Channel;
  /** Null for a turn at listening. */
  text: string | null;
}

export interface SpeechQueue {
  current: { line: Line; ticket: number; stuckAtMs: number } | null;
  waiting: readonly Line[];
}

export const SILENCE: SpeechQueue = { current: null, waiting: [] };

export const speakingTimeMs = (text: string): number => text.length * MS_PER_CHARACTER;

export const isWaiting = (queue: SpeechQueue, id: string): boolean =>
  queue.waiting.some((line) => line.id === id);

export const isQueued = (queue: SpeechQueue, id: string): boolean =>
  queue.current?.line.id === id || isWaiting(queue, id);

export function enqueue(queue: SpeechQueue, line: Line): SpeechQueue {
  return { ...queue, waiting: [...queue.waiting.filter(({ id }) => id !== line.id), line] };
}

export const finishLine = (queue: SpeechQueue, ticket: number): SpeechQueue =>
  queue.current?.ticket === ticket ? { ...queue, current: null } : queue;

/** Drops the lines that match, whether they wait or are under way. */
export function silence(
  queue: SpeechQueue,
  matches: (line: Line) => boolean,
  { emit }: Moment,
): SpeechQueue {
  const isCut = queue.current !== null && matches(queue.current.line);
  if (isCut) emit({ kind: 'interrupt' });
  const waiting = queue.waiting.filter((line) => !matches(line));
  return { current: isCut ? null : queue.current, waiting };
}

function begin(line: Line, { nowMs, emit, takeTicket }: Moment): SpeechQueue['current'] {
  const { id, channel, text } = line;
  const ticket = takeTicket();
  emit(text === null ? { kind: 'listen', ticket, id } : { kind: 'speak', ticket, channel, text });
  const limitMs =
    text === null
      ? STUCK.listeningMs
      : speakingTimeMs(text) * STUCK.speechFactor + STUCK.speechSlackMs;
  return { line, ticket, stuckAtMs: nowMs + limitMs };
}

/** Gives the voice to the first line in rank, if it is free or may be taken. */
export function advanceSpeech(queue: SpeechQueue, moment: Moment): SpeechQueue {
  if (!queue.current && queue.waiting.length === 0) return queue;
  const stuck = queue.current && moment.nowMs >= queue.current.stuckAtMs && queue.current.line;
  const isMuted = (line: Line) =>
    CHANNELS[line.channel].mutedIn.some((mode) => mode === moment.prefs.voice);
  const { current, waiting } = silence(queue, (line) => line === stuck || isMuted(line), moment);

  const rankOf = (line: Line) => CHANNELS[line.channel].rank;
  const [next, ...rest] = [...waiting].sort((a, b) => rankOf(a) - rankOf(b));
  if (!next) return { current, waiting };
  if (current) {
    const mayCutIn = CHANNELS[next.channel].isUrgent && !CHANNELS[current.line.channel].isUrgent;
    if (!mayCutIn) return { current, waiting };
    moment.emit({ kind: 'interrupt' });
    rest.unshift(current.line);
  }
  return { current: begin(next, moment), waiting: rest };
}
