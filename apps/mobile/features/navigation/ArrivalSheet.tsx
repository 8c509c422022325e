import type { Destination } from '@driver-alert/core';
import IconFlagCheck from '@tabler/icons-react-native/IconFlagCheck';
import { useAccount } from '../../runtime';
import { Button, IconDisc, Sheet } from '../../ui';

export function ArrivalSheet({ destination }: { destination: Destination }) {
  const { drive } = useAccount();
  return (
    <Sheet
      title="You have arrived"
      subtitle={destination.name}
      leading={<IconDisc icon={IconFlagCheck} size={48} tone="success" />}
    >
      <Button label="Done" driving onPress={drive.dismissArrival} />
    </Sheet>
  );
}
