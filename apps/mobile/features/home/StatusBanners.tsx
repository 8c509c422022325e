import { counted } from '@driver-alert/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import IconX from '@tabler/icons-react-native/IconX';
import { useStore } from 'zustand';
import { useAccount, useIsOnline, WRITE_RULES, writesTo } from '../../runtime';
import { Banner, IconButton } from '../../ui';
import { MapNote, OutsideTownNote } from '../map';

function ConnectionNote() {
  const { nearby, outbox } = useAccount();
  const isOnline = useIsOnline();
  const isStale = useStore(nearby.hazards, (hazards) => hazards.isStale);
  const reportCount = useStore(
    outbox.store,
    ({ pending }) => writesTo('reportHazard', pending).length,
  );
  if (isOnline && !isStale) return null;

  const state = isOnline ? 'Alerts may be out of date' : 'Offline';
  return (
    <MapNote
      text={reportCount > 0 ? `${state} · ${counted(reportCount, 'report')} waiting` : state}
      icon={isOnline ? IconClockExclamation : IconWifiOff}
      tone="warning"
    />
  );
}

function Trouble({ text, onDismiss }: { text: string; onDismiss: () => void }) {
  return (
    <Banner text={text} icon={IconAlertCircle} tone="danger" overMap>
      <IconButton label="Dismiss" icon={IconX} kind="danger" driving onPress={onDismiss} />
    </Banner>
  );
}

/** One at a time. Writes that failed alike are told of, and dismissed, together. */
function TroubleBanner() {
  const { outbox, isStorageFull } = useAccount();
  const failures = useStore(outbox.store, ({ failed }) => failed)
    // A message is marked in its thread, and dismissing it here would lose its text.
    .filter(({ name }) => name !== 'sendMessage')
    .map(({ id, name, reason }) => ({ id, text: [WRITE_RULES[name].failure, reason].join('. ') }));
  const text = failures[0]?.text;

  if (useStore(isStorageFull)) {
    return (
      <Trouble
        text="This phone's storage is full. What isn't sent yet will be lost if the app closes."
        onDismiss={() => isStorageFull.setState(false)}
      />
    );
  }
  if (text === undefined) return null;
  const alike = failures.filter((failure) => failure.text === text);
  return <Trouble text={text} onDismiss={() => alike.forEach(({ id }) => outbox.discard(id))} />;
}

/** Whatever keeps the map from being whole and current. */
export function StatusBanners() {
  return (
    <>
      <TroubleBanner />
      <ConnectionNote />
      <OutsideTownNote />
    </>
  );
}
