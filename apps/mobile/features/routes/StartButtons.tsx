import type { Destination } from '@driver-alert/core';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Button, ButtonRow, showFailure, space } from '../../ui';
import { useAskForTrip } from '../permissions';

/** During a trip, another place can be a stop on the way as well as the new destination. */
export function StartButtons(props: { destination: Destination; disabled: boolean }) {
  const { destination, disabled } = props;
  const { drive } = useAccount();
  const mayStop = useStore(drive.trip, ({ plan }) => !!plan && plan.destination !== destination);
  const askForTrip = useAskForTrip();

  async function start(isStop: boolean) {
    if (!(await askForTrip())) return;
    await drive
      .startRoute({ isStop })
      .catch((error: unknown) => showFailure("The stop wasn't added", error));
  }

  const starts = (isStop: boolean) => ({
    driving: true,
    disabled,
    onPress: () => void start(isStop),
  });
  if (!mayStop) return <Button label="Start" icon={IconNavigation} {...starts(false)} />;
  // The main button is the one that keeps the trip's destination.
  return (
    <ButtonRow>
      <Button label="New trip" kind="neutral" style={styles.half} {...starts(false)} />
      <Button label="Add stop" style={styles.half} {...starts(true)} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ half: { paddingHorizontal: space.md } });
