import IconRadar2 from '@tabler/icons-react-native/IconRadar2';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { floating, Icon, radius, space, Text, themedStyles, touch, Touchable } from '../../ui';
import { useAskForLocation, usePermission } from '../permissions';

/** Starts and ends a trip with no route. Driving off turns it on by itself. */
export function AlertsSwitch() {
  const styles = useStyles();
  const { drive } = useAccount();
  const isOn = useStore(drive.trip, (trip) => trip.isOn);
  const askForLocation = useAskForLocation();
  const background = usePermission('backgroundLocation');

  async function turnOn() {
    if (!(await askForLocation())) return;
    await background.offer();
    drive.startAlerts();
  }

  const ink = isOn ? 'success' : 'muted';
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={isOn ? drive.endTrip : () => void turnOn()}
      style={[styles.control, isOn && styles.on]}
    >
      <Icon icon={IconRadar2} size={28} color={ink} />
      <Text variant="caption" color={ink}>
        {isOn ? 'Alerts on' : 'Alerts off'}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  control: {
    ...floating,
    minWidth: touch.driving,
    minHeight: touch.driving,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.successSoft },
}));
