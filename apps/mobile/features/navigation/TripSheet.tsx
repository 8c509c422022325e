import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit2';
import IconMapPinPlus from '@tabler/icons-react-native/IconMapPinPlus';
import IconMapPinX from '@tabler/icons-react-native/IconMapPinX';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { IconDisc, Sheet, showFailure, Tile, Tiles, type IconShape } from '../../ui';
import { closeMapSheet, useClosesWhen } from '../map';

function Action({ label, icon, run }: { label: string; icon: IconShape; run: () => unknown }) {
  function press() {
    closeMapSheet();
    run();
  }
  return (
    <Tile
      label={label}
      disc={(size) => <IconDisc icon={icon} size={size} tone="accent" />}
      onPress={press}
    />
  );
}

/** Where the trip goes, and what can be changed without ending it. */
export function TripSheet() {
  const { drive } = useAccount();
  const plan = useStore(drive.trip, (trip) => trip.plan);
  useClosesWhen(!plan);
  if (!plan) return null;

  const { destination, onward } = plan;
  return (
    <Sheet
      title={destination.name}
      subtitle={onward ? `Then ${onward.destination.name}` : destination.detail}
      driving
      onClose={closeMapSheet}
    >
      <Tiles>
        {onward ? (
          <Action
            label="Skip stop"
            icon={IconMapPinX}
            run={() =>
              drive
                .navigateTo(onward.destination)
                .catch((error: unknown) => showFailure("The stop wasn't skipped", error))
            }
          />
        ) : (
          <Action label="Add stop" icon={IconMapPinPlus} run={() => router.push('/search')} />
        )}
        <Action label="Routes" icon={IconArrowsSplit} run={() => drive.showRoutes(destination)} />
        <Action label="Settings" icon={IconSettings} run={() => router.push('/settings')} />
      </Tiles>
    </Sheet>
  );
}
