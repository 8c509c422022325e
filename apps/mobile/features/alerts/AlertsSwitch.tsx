import IconRadar2 from '@tabler/icons-react-native/IconRadar2';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { MapButton } from '../map';
import { useAskForTrip } from '../permissions';

/** Starts and ends a trip with no route. Driving off turns it on by itself. */
export function AlertsSwitch() {
  const { drive } = useAccount();
  const isOn = useStore(drive.trip, (trip) => trip.isOn);
  const askForTrip = useAskForTrip();

  async function turnOn() {
    if (await askForTrip()) drive.startAlerts();
  }

  return (
    <MapButton
      role="switch"
      aria-checked={isOn}
      label={isOn ? 'Alerts on' : 'Alerts off'}
      icon={IconRadar2}
      color={isOn ? 'success' : 'muted'}
      onPress={isOn ? drive.endTrip : () => void turnOn()}
    />
  );
}
