import { createAssistant } from './assistant/assistant';
import { createBlocks } from './blocks';
import { createChats } from './chats/chats';
import { createDrafts } from './drafts';
import { createDrive } from './drive/drive';
import { createEvents } from './events';
import { createInbox } from './inbox';
import { keepOwnLists } from './keptReplies';
import { createMarket } from './market';
import { createArea } from './nearby/area';
import { createNearbyThings } from './nearby/kinds';
import { createOutbox } from './outbox/outbox';
import { createPostalCodes } from './postalCodes';
import { createPreferences } from './preferences';
import { createReports } from './reports';
import type { Scope } from './scope';
import { createTracking } from './tracking';
import { createWhereabouts } from './whereabouts';

/** How an account reaches its server and knows its surroundings. */
function connect(scope: Scope) {
  const events = createEvents(scope);
  const outbox = createOutbox(scope, events);
  const area = createArea(scope, events);
  const blocks = createBlocks(scope, events, outbox);
  const nearby = createNearbyThings({ ...scope, events, area }, outbox, blocks);
  return {
    ...scope,
    events,
    outbox,
    area,
    blocks,
    nearby,
    whereabouts: createWhereabouts(scope),
    postalCodes: createPostalCodes(scope, events),
    preferences: createPreferences(scope, events, outbox),
    reports: createReports(scope, events, outbox),
  };
}

export type Connected = ReturnType<typeof connect>;
export type Account = ReturnType<typeof openAccount>;

/** Everything that runs while a user is signed in. A feature adds its part here. */
export function openAccount(scope: Scope) {
  const connected = connect(scope);
  const driving = { ...connected, drive: createDrive(connected) };
  const chats = createChats(connected);
  keepOwnLists(connected);
  return {
    ...driving,
    assistant: createAssistant(driving),
    chats,
    inbox: createInbox(connected, chats),
    market: createMarket(connected),
    drafts: createDrafts(connected),
    tracking: createTracking(connected),
  };
}
