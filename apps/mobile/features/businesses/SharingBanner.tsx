import { isPositionStale } from '@driver-alert/core';
import IconBroadcast from '@tabler/icons-react-native/IconBroadcast';
import IconBroadcastOff from '@tabler/icons-react-native/IconBroadcastOff';
import { useStore } from 'zustand';
import { useAccount, useNowMs } from '../../runtime';
import { Banner, Button } from '../../ui';
import { NOT_UPDATING } from './words';

const LIVE = { text: 'Sharing your live location', icon: IconBroadcast, tone: 'accent' } as const;
const STALE = { text: NOT_UPDATING, icon: IconBroadcastOff, tone: 'warning' } as const;

function Sharing({ businessId, seenAt }: { businessId: string; seenAt: string }) {
  const { tracking } = useAccount();
  const isStale = isPositionStale(seenAt, useNowMs());
  return (
    <Banner {...(isStale ? STALE : LIVE)} overMap>
      <Button
        label="Stop"
        aria-label="Stop sharing"
        kind="plain"
        onPress={() => tracking.stop(businessId)}
      />
    </Banner>
  );
}

/** Nobody should be on the public map without knowing it, or turn grey there. */
export function SharingBanner() {
  const { sharing } = useStore(useAccount().tracking.store);
  return sharing && <Sharing {...sharing} />;
}
