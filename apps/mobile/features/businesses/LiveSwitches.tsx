import type { Business } from '@driver-alert/contract';
import { businessStatus, formatWallTime, isPositionStale } from '@driver-alert/core';
import IconBroadcast from '@tabler/icons-react-native/IconBroadcast';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount, useNowMs, writesTo } from '../../runtime';
import { Section, showFailure, SwitchRow } from '../../ui';
import { usePermission } from '../permissions';
import { NOT_UPDATING } from './words';

const SERVING_WRITE = { id: 'business serving' };

const WHILE_SERVING = {
  serving: 'Drivers can see that you are serving.',
  closed: 'This shows on the map once you open.',
  stale: 'This shows on the map while you share your location.',
};

/** A switch as the owner last set it, also while that waits in the outbox. */
function useSwitch(business: Business, name: 'servingNow' | 'trackingOn'): boolean {
  return useStore(useAccount().outbox.store, ({ pending }) =>
    writesTo('updateBusiness', pending).reduce(
      (isOn, { request }) => request.body[name] ?? isOn,
      business[name],
    ),
  );
}

function ServingSwitch({ business }: { business: Business }) {
  const { outbox } = useAccount();
  const isOn = useSwitch(business, 'servingNow');
  const status = businessStatus({ ...business, servingNow: isOn }, useNowMs());
  const params = { id: business.id };
  return (
    <SwitchRow
      title="Serving now"
      detail={
        isOn && status !== 'open'
          ? WHILE_SERVING[status]
          : 'Tell drivers that you are ready for them.'
      }
      icon={IconCircleCheck}
      value={isOn}
      onChange={(servingNow) =>
        outbox.enqueue('updateBusiness', { params, body: { servingNow } }, SERVING_WRITE)
      }
    />
  );
}

function SharingSwitch({ business }: { business: Business }) {
  const { tracking, device } = useAccount();
  const nowMs = useNowMs();
  const [location, background] = [usePermission('location'), usePermission('backgroundLocation')];
  const { sharing } = useStore(tracking.store);
  const isOn = useSwitch(business, 'trackingOn');

  const start = useMutation({
    async mutationFn() {
      if (!(await location.ask())) throw new Error('Allow location for this app first.');
      await background.ask();
      await tracking.start(business.id);
    },
    onError: (error) => showFailure("Your location isn't being shared", error),
  });

  function describe() {
    if (!sharing) {
      return isOn && !start.isPending
        ? 'From another device.'
        : 'Your marker follows you until closing time.';
    }
    if (isPositionStale(sharing.seenAt, nowMs)) return `${NOT_UPDATING}. Check GPS and signal.`;
    const until = formatWallTime(business.timeZone, sharing.endsAtMs, nowMs, device.locale);
    return `Until ${until}${background.state === 'granted' ? '' : ', and only while the app is open'}.`;
  }

  return (
    <SwitchRow
      title="Share live location"
      detail={describe()}
      icon={IconBroadcast}
      value={isOn}
      disabled={start.isPending}
      onChange={(turnsOn) => (turnsOn ? start.mutate() : tracking.stop(business.id))}
    />
  );
}

export const LiveSwitches = ({ business }: { business: Business }) => (
  <Section>
    <ServingSwitch business={business} />
    {business.isMobile && <SharingSwitch business={business} />}
  </Section>
);
