/** The conversation: listen, decide, act, speak, and listen again if that left a question open. */
import {
  decide,
  goTo,
  SECOND_MS,
  type Decision,
  type OfferedPlace,
  type Question,
  type Reply,
} from '@driver-alert/core';
import { createStore } from 'zustand';
import { createActions } from './actions';
import { watchSituation, type Driving } from './situation';

/** A radio can keep up a conversation for ever. */
const MAX_FOLLOW_UPS = 3;
/** How long the overlay stays up once a spoken exchange is over, so that no hand has to close it. */
const LINGER_MS = { answer: 5 * SECOND_MS, list: 15 * SECOND_MS };

/** `unheard` follows silence, and `deaf` a failure of the recogniser. */
export type AssistantPhase = 'closed' | 'open' | 'listening' | 'thinking' | 'unheard' | 'deaf';

interface AssistantState {
  phase: AssistantPhase;
  takesText: boolean;
  transcript: string;
  reply: Reply | null;
}

const CLOSED: AssistantState = { phase: 'closed', takesText: false, transcript: '', reply: null };

export function createAssistant(account: Driving) {
  const { device, drive, clock } = account;
  const store = createStore(() => CLOSED);
  const situation = watchSituation(account);
  const carryOut = createActions(account);
  let exchanges = 0;
  let closeAtMs = Infinity;

  /** Ends the exchange under way. The result tells whether the new one is still the latest. */
  function interrupt(): () => boolean {
    const exchange = ++exchanges;
    closeAtMs = Infinity;
    drive.voice.hush();
    return () => exchange === exchanges;
  }

  function close() {
    // A parting reply is still being spoken then.
    if (store.getState().phase === 'closed') return;
    interrupt();
    store.setState(CLOSED);
  }

  function linger(phase: AssistantPhase) {
    const hasList = store.getState().reply?.question?.kind === 'whichPlace';
    closeAtMs = clock.steadyMs() + (hasList ? LINGER_MS.list : LINGER_MS.answer);
    store.setState({ phase });
  }

  /** Whoever reaches for the phone after a report has something new to say. */
  function standingQuestion(): Question | undefined {
    const question = store.getState().reply?.question;
    return question?.kind === 'shouldUndo' ? undefined : question;
  }

  /** Resolves to the reply once it is spoken, or to nothing if the exchange has ended meanwhile. */
  async function respond(decision: Decision, isCurrent: () => boolean): Promise<Reply | undefined> {
    store.setState({ phase: 'thinking', reply: null });
    const reply = await carryOut(decision, isCurrent);
    if (!isCurrent()) return undefined;
    if (!reply) {
      close();
      return undefined;
    }
    situation.noteAnswer(reply);
    store.setState({ phase: 'open', reply });
    await drive.voice.say(reply.text);
    return isCurrent() ? reply : undefined;
  }

  function hear(signal: AbortSignal) {
    signal.addEventListener('abort', device.recogniser.cancel);
    return device.recogniser.listen(
      (transcript) => !signal.aborted && store.setState({ transcript }),
    );
  }

  async function converse() {
    const isCurrent = interrupt();
    let question = standingQuestion();
    store.setState({ transcript: '' });
    for (let turn = 0; turn <= MAX_FOLLOW_UPS; turn++) {
      // A hazard is where the car was when the driver began to speak, not when they finished.
      const sighting = drive.sighting();
      store.setState({ phase: 'listening', takesText: false });
      const heard = await drive.voice.listen(hear);
      if (!isCurrent()) return;
      if (heard?.kind !== 'words') {
        if (heard?.kind === 'failed') store.setState({ phase: 'deaf', takesText: true });
        else linger(turn === 0 ? 'unheard' : 'open');
        return;
      }

      store.setState({ transcript: heard.text });
      const reply = await respond(
        decide(heard.text, situation.read(question, sighting)),
        isCurrent,
      );
      if (!reply) return;
      question = reply.question;
      if (!question) break;
    }
    linger('open');
  }

  account.onTick(() => clock.steadyMs() >= closeAtMs && close());
  account.onDispose(close);
  // The microphone is open only while the driver can see that it is.
  account.onDispose(device.foreground.subscribe((isShown) => !isShown && close()));

  return {
    store,
    close,
    listen: () => void converse(),

    /** Opens it, or keeps it open, for text in place of speech. */
    takeText: () => {
      interrupt();
      store.setState({ phase: 'open', takesText: true });
    },

    submit: (text: string) => {
      const decision = decide(text, situation.read(standingQuestion()));
      store.setState({ transcript: text });
      void respond(decision, interrupt());
    },

    choose: (place: OfferedPlace) => void respond(goTo(place), interrupt()),
  };
}
