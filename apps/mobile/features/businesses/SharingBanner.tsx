import IconBroadcast from '@tabler/icons-react-native/IconBroadcast';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Banner, Button } from '../../ui';

/** Nobody should be on the public map without knowing it. */
export function SharingBanner() {
  const { tracking } = useAccount();
  const businessId = useStore(tracking.store, ({ sharing }) => sharing?.businessId);
  if (businessId === undefined) return null;
  return (
    <Banner text="Sharing your live location" icon={IconBroadcast} tone="accent" overMap>
      <Button
        label="Stop"
        aria-label="Stop sharing"
        kind="plain"
        onPress={() => tracking.stop(businessId)}
      />
    </Banner>
  );
}
