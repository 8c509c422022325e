import type { Setup } from '../context';
import { accountRoutes } from './accounts/routes';
import { businessRoutes } from './businesses/routes';
import { deletionRoutes } from './deletion/routes';
import { eventRoutes } from './events/routes';
import { hazardRoutes } from './hazards/routes';
import { operationRoutes } from './operations/routes';
import { routingRoutes } from './routing/routes';
import { townRoutes } from './town/routes';
import { inboxRoutes } from './inbox/routes';
import { itemRoutes } from './items/routes';
import { messageRoutes } from './messages/routes';
import { moderationRoutes } from './moderation/routes';
import { photoRoutes } from './photos/routes';

export const FEATURES: ((setup: Setup) => void | Promise<void>)[] = [
  // One line for each feature.
  accountRoutes,
  eventRoutes,
  hazardRoutes,
  operationRoutes,
  routingRoutes,
  townRoutes,
  photoRoutes,
  itemRoutes,
  businessRoutes,
  messageRoutes,
  inboxRoutes,
  moderationRoutes,
  deletionRoutes,
];
