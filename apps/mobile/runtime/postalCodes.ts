import type { ApiReply } from '@driver-alert/contract';
import type { Events } from './events';
import type { Scope } from './scope';

type Kept = ApiReply<'listPostalCodes'> & { regionId: string | null };

/** The town's postal codes, fetched once for each region so that they work with no network. */
export function createPostalCodes({ api, profile, stored }: Scope, events: Events) {
  const kept = stored<Kept>('postalCodes', 1, { regionId: null, postalCodes: [] });

  async function list() {
    const { regionId } = profile.getState().town;
    if (kept.getState().regionId !== regionId) {
      const reply = await api('listPostalCodes', {}).catch(() => null);
      if (reply) kept.setState({ ...reply, regionId });
    }
    return kept.getState().postalCodes;
  }

  events.on('ready', () => void list());
  return { list };
}
