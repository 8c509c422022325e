import { formatTimeOfDay, SECOND_MS } from '@driver-alert/core';
import { useDevice, useNowMs } from '../../runtime';

/** Writes the time of day at which a drive of some length would end. */
export function useFormatArrival(): (durationS: number) => string {
  const { locale } = useDevice();
  const nowMs = useNowMs(5 * SECOND_MS);
  return (durationS) => formatTimeOfDay(nowMs + durationS * SECOND_MS, locale);
}
