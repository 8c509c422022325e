import type { Setup } from '../context';
import { accountRoutes } from './accounts/routes';
import { assistantRoutes } from './assistant/routes';
import { businessRoutes } from './businesses/routes';
import { deletionRoutes } from './deletion/routes';
import { eventRoutes } from './events/routes';
import { hazardRoutes } from './hazards/routes';
import { inboxRoutes } from './inbox/routes';
import { itemRoutes } from './items/routes';
import { mapRoutes } from './map/routes';
import { messageRoutes } from './messages/routes';
import { moderationRoutes } from './moderation/routes';
import { operationRoutes } from './operations/routes';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places/routes';
import { routingRoutes } from './routing/routes';
import { townRoutes } from './town/routes';

export const FEATURES: ((setup: Setup) => void | Promise<void>)[] = [
  accountRoutes,
  businessRoutes,
  deletionRoutes,
  eventRoutes,
  hazardRoutes,
  inboxRoutes,
  itemRoutes,
  mapRoutes,
  messageRoutes,
  moderationRoutes,
  operationRoutes,
  placeRoutes,
  assistantRoutes,
  photoRoutes,
  routingRoutes,
  townRoutes,
];
