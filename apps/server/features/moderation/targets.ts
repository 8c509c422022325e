/** The four kinds of thing that can be flagged, behind one face. */
import type { FlagTarget, ModerationCase, Standing } from '@driver-alert/contract';
import { HAZARD_KINDS } from '@driver-alert/core';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { findUser, setUserStanding } from '../accounts/service';
import { findBusiness, refreshBusinessOf, setBusinessStanding } from '../businesses/service';
import { findHazard, setHazardStanding } from '../hazards/service';
import { findItem, refreshItemsOf, setItemStanding } from '../items/service';
import { refreshThreadsAbout, refreshThreadsWith } from '../messages/service';

interface Target {
  /** Null for a report whose reporter has deleted their account. */
  ownerId: string | null;
  /** What a notice to its owner calls it. */
  name: string;
  shown: Pick<ModerationCase, 'hazard' | 'item' | 'business'>;
}

interface TargetKind {
  find: (db: Db, id: string, nowMs: number) => Promise<Target | undefined>;
  setStanding: (tx: Tx, id: string, standing: Standing) => Promise<void>;
}

export const TARGET_KINDS: Record<FlagTarget['targetType'], TargetKind> = {
  report: {
    async find(db, id, nowMs) {
      const found = await findHazard(db, id, nowMs);
      if (!found) return undefined;
      const { hazard, reporterId } = found;
      const name = `Your report "${HAZARD_KINDS[hazard.type].label}"`;
      return { ownerId: reporterId, name, shown: { hazard } };
    },
    setStanding: setHazardStanding,
  },
  item: {
    async find(db, id) {
      const { item } = (await findItem(db, id)) ?? {};
      return item && { ownerId: item.sellerId, name: `Your item "${item.title}"`, shown: { item } };
    },
    async setStanding(tx, itemId, standing) {
      await setItemStanding(tx, itemId, standing);
      await refreshThreadsAbout(tx, { itemId });
    },
  },
  business: {
    async find(db, id, nowMs) {
      const business = await findBusiness(db, id, nowMs);
      return business && { ownerId: business.ownerId, name: 'Your business', shown: { business } };
    },
    async setStanding(tx, businessId, standing) {
      await setBusinessStanding(tx, businessId, standing);
      await refreshThreadsAbout(tx, { businessId });
    },
  },
  user: {
    find: async (db, id) =>
      (await findUser(db, id)) && { ownerId: id, name: 'Your account', shown: {} },
    async setStanding(tx, userId, standing) {
      await setUserStanding(tx, userId, standing);
      await refreshItemsOf(tx, userId);
      await refreshBusinessOf(tx, userId);
      await refreshThreadsWith(tx, userId);
    },
  },
};
