/**
 * The weather from MET Norway's Locationforecast 2.0. Its terms (api.met.no/doc/TermsOfService) ask
 * a client to name itself and a contact, to keep a forecast until it expires, then to ask whether
 * it has changed, and to back off when told to.
 */
import { HOUR_MS, MINUTE_MS, SECOND_MS, type AssistantProvider } from '@driver-alert/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Clock } from '../../../parts';
import { ProviderError, request } from './request';

/** About a kilometre: near enough for weather, and too coarse to point at a house. */
const COORDINATE_DECIMALS = 2;
const TIMEOUT_MS = 5 * SECOND_MS;
const MIN_KEEP_MS = MINUTE_MS;
const BACK_OFF_MS = 10 * MINUTE_MS;
const KEPT_FORECASTS = 2000;
const KEPT_HOURS = 24;

const periodSchema = z.object({ summary: z.object({ symbol_code: z.string() }) }).optional();
const stepSchema = z.object({
  time: z.iso.datetime().transform(Date.parse),
  data: z.object({
    instant: z.object({ details: z.object({ air_temperature: z.number().optional() }) }),
    next_1_hours: periodSchema,
  }),
});
const forecastSchema = z.object({ properties: z.object({ timeseries: z.array(stepSchema) }) });

interface Forecast {
  steps: z.infer<typeof stepSchema>[];
  lastModified: string | null;
  expiresAtMs: number;
}

/** Two of the published codes have a stray "s", as in `lightssleetshowersandthunder`. */
const SYMBOL_WORDS =
  /clear|sky|fair|partly|cloudy|fog|light|heavy|rain|sleet|snow|showers|and|thunder/g;

const conditionOf = (symbolCode = '') => symbolCode.split('_')[0]?.match(SYMBOL_WORDS)?.join(' ');

interface MetNorwayOptions {
  url: string;
  /** Where MET Norway can reach the host. */
  contact: string;
  clock: Clock;
  timeoutMs?: number;
}

export function metNorwayWeather({
  url,
  contact,
  clock,
  timeoutMs = TIMEOUT_MS,
}: MetNorwayOptions): AssistantProvider['weather'] {
  let quietUntilMs = 0;

  async function download(address: string, kept: Forecast | undefined): Promise<Forecast> {
    if (clock.now() < quietUntilMs) throw new ProviderError('WEATHER_URL has asked for a pause.');
    const sent = {
      'user-agent': `DriverAlertNavigation ${contact}`,
      ...(kept?.lastModified && { 'if-modified-since': kept.lastModified }),
    };
    const { status, headers, read } = await request(
      'WEATHER_URL',
      new URL(address),
      { headers: sent },
      timeoutMs,
    );
    if (status === 429 || status === 403) quietUntilMs = clock.now() + BACK_OFF_MS;
    if (status === 203)
      process.emitWarning('WEATHER_URL names a version that will soon be withdrawn.');

    const expiresAtMs = Math.max(
      Date.parse(headers.get('expires') ?? '') || 0,
      clock.now() + MIN_KEEP_MS,
    );
    if (status === 304 && kept) return { ...kept, expiresAtMs };
    const { timeseries } = (await read(forecastSchema)).properties;
    return {
      steps: timeseries.slice(0, KEPT_HOURS),
      lastModified: headers.get('last-modified'),
      expiresAtMs,
    };
  }

  const forecasts = new LRUCache({
    max: KEPT_FORECASTS,
    fetchMethod: download,
    noDeleteOnFetchRejection: true,
  });

  return async (lat, lng) => {
    const address = new URL(url);
    address.searchParams.set('lat', lat.toFixed(COORDINATE_DECIMALS));
    address.searchParams.set('lon', lng.toFixed(COORDINATE_DECIMALS));
    const forceRefresh = (forecasts.peek(address.href)?.expiresAtMs ?? 0) <= clock.now();
    const { steps } = await forecasts.forceFetch(address.href, { forceRefresh });

    const { data } = steps.find(({ time }) => Math.abs(clock.now() - time) < HOUR_MS) ?? {};
    const tempC = data?.instant.details.air_temperature;
    const condition = conditionOf(data?.next_1_hours?.summary.symbol_code);
    if (tempC === undefined || !condition)
      throw new ProviderError('WEATHER_URL has nothing for this hour.');
    return { tempC, condition };
  };
}
