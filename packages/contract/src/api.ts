import { accountEndpoints } from './accounts';
import { assistantEndpoints } from './assistant';
import { businessEndpoints } from './businesses';
import type { ParsedRequestOf, ReplyOf, RequestOf } from './endpoint';
import { hazardEndpoints } from './hazards';
import { inboxEndpoints } from './inbox';
import { itemEndpoints } from './items';
import { messageEndpoints } from './messages';
import { moderationEndpoints } from './moderation';
import { photoEndpoints } from './photos';
import { regionEndpoints } from './region';

export const endpoints = {
  ...accountEndpoints,
  ...assistantEndpoints,
  ...businessEndpoints,
  ...hazardEndpoints,
  ...inboxEndpoints,
  ...itemEndpoints,
  ...messageEndpoints,
  ...moderationEndpoints,
  ...photoEndpoints,
  ...regionEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type ApiRequest<Name extends EndpointName> = RequestOf<Endpoints[Name]>;
export type ParsedRequest<Name extends EndpointName> = ParsedRequestOf<Endpoints[Name]>;
export type ApiReply<Name extends EndpointName> = ReplyOf<Endpoints[Name]>;
