import type { Destination } from '@driver-alert/core';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Button, ButtonRow, showFailure } from '../../ui';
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

  return (
    <ButtonRow>
      {mayStop && (
        <Button
          label="Add stop"
          kind="secondary"
          driving
          disabled={disabled}
          onPress={() => void start(true)}
        />
      )}
      <Button
        label="Start"
        icon={mayStop ? undefined : IconNavigation}
        driving
        disabled={disabled}
        onPress={() => void start(false)}
      />
    </ButtonRow>
  );
}
