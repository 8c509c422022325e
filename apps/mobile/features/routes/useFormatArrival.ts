import { SECOND_MS } from '@driver-alert/core';
import { useMemo } from 'react';
import { useDevice, useNowMs } from '../../runtime';

/** Writes the time of day at which a drive of some length would end. */
export function useFormatArrival(): (durationS: number) => string {
  const { locale } = useDevice();
  const nowMs = useNowMs(5 * SECOND_MS);
  const clock = useMemo(
    () => new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }),
    [locale],
  );
  return (durationS) => clock.format(nowMs + durationS * SECOND_MS);
}
