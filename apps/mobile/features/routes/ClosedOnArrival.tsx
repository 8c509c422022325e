import { describeNextChange, isOpenAt, SECOND_MS } from '@driver-alert/core';
import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import { useEndpoint, useDevice, useNowMs } from '../../runtime';
import { Banner } from '../../ui';

/** Says so if a listed business will be closed by the end of the drive there. */
export function ClosedOnArrival(props: { businessId: string; durationS: number }) {
  const { locale } = useDevice();
  const business = useEndpoint('getBusiness', { params: { id: props.businessId } }).data?.business;
  const arrivalMs = useNowMs() + props.durationS * SECOND_MS;
  if (!business || business.hours.length === 0 || isOpenAt(business, arrivalMs)) return null;
  return (
    <Banner
      text={`Closed when you arrive. ${describeNextChange(business, arrivalMs, locale)}`}
      icon={IconClockExclamation}
      tone="warning"
    />
  );
}
