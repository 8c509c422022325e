import type { ApiRequest, EndpointName, RefusalCode } from '@driver-alert/contract';
import { MAX_REPORT_AGE_MS, MINUTE_MS } from '@driver-alert/core';

interface WriteRule {
  /** What the user is told if it is given up. Null where the next such write makes up for it. */
  failure: string | null;
  /** The queries that it outdates. */
  outdates: EndpointName[];
  /** How long it may wait. */
  maxAgeMs?: number;
  /** Refusals by which the user loses nothing, and is not to be troubled with. */
  harmless?: RefusalCode[];
}

const ITEMS: EndpointName[] = ['browseItems', 'listMyItems', 'getItem'];
const BUSINESSES: EndpointName[] = ['getMyBusiness', 'getBusiness'];
const BLOCKS: EndpointName[] = [
  'listBlocks',
  'listConversations',
  'getConversation',
  'browseItems',
  'searchPlaces',
];

const RULES = {
  reportHazard: {
    failure: "Your report wasn't sent",
    outdates: ['listMyReports'],
    maxAgeMs: MAX_REPORT_AGE_MS,
  },
  undoReport: { failure: "Your report wasn't taken back", outdates: ['listMyReports'] },
  voteOnHazard: {
    failure: "Your vote wasn't counted",
    outdates: [],
    harmless: ['hazard_ended', 'already_voted'],
  },
  updateMe: { failure: "Your settings weren't saved", outdates: [] },
  createItem: { failure: "Your item wasn't published", outdates: ITEMS },
  updateItem: { failure: "Your item wasn't changed", outdates: ITEMS },
  deleteItem: { failure: "Your item wasn't deleted", outdates: ITEMS },
  createBusiness: { failure: "Your business wasn't listed", outdates: BUSINESSES },
  updateBusiness: { failure: "Your business wasn't changed", outdates: BUSINESSES },
  deleteBusiness: { failure: "Your business wasn't deleted", outdates: BUSINESSES },
  // The server takes a position as current.
  moveBusiness: { failure: null, outdates: [], maxAgeMs: MINUTE_MS },
  openConversation: {
    failure: "The conversation couldn't be opened",
    outdates: ['getConversation'],
  },
  sendMessage: { failure: "Your message wasn't sent", outdates: [] },
  acknowledgeMessages: { failure: null, outdates: [] },
  markNoticesRead: { failure: null, outdates: ['listNotices'] },
  blockUser: { failure: "The user wasn't blocked", outdates: BLOCKS },
  unblockUser: { failure: "The block wasn't lifted", outdates: BLOCKS },
  flag: { failure: "The moderators weren't told", outdates: ['listCases'] },
  moderate: { failure: "Your decision wasn't saved", outdates: ['listCases'] },
} satisfies Partial<Record<EndpointName, WriteRule>>;

export type WriteName = keyof typeof RULES;

/** The endpoints that go through the outbox. Each can be sent twice with the effect of once. */
export const WRITE_RULES: typeof RULES & Record<WriteName, WriteRule> = RULES;

export type Write<Name extends WriteName = WriteName> = {
  [N in Name]: {
    id: string;
    name: N;
    request: ApiRequest<N>;
    /** By the phone's clock. */
    queuedAtMs: number;
    /** Once it has been tried, the server may have it although no answer came. */
    wasTried: boolean;
  };
}[Name];

export type FailedWrite<Name extends WriteName = WriteName> = Write<Name> & { reason: string };

/** The writes to one endpoint, among the outbox's `pending` or `failed`. */
export const writesTo = <Name extends WriteName, Each extends Write>(
  name: Name,
  writes: readonly Each[],
) => writes.filter((write): write is Extract<Each, { name: Name }> => write.name === name);
