import { MAP_IMAGES, type Business } from '@driver-alert/contract';
import { BUSINESS_KINDS, businessStatus } from '@driver-alert/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useAccount, useNowMs, useSetting } from '../../runtime';
import { useColors } from '../../ui';
import { LABEL_FONT, openMapSheet, Pins, type PinLook } from '../map';
import { BusinessSheet } from './BusinessSheet';
import { useGliding } from './useGliding';
import { describeStatus } from './words';

function toMarker(business: Business, nowMs: number) {
  const { id, lat, lng, name, category, lastPositionAt } = business;
  const status = businessStatus(business, nowMs);
  const note = status === 'open' ? '' : `\n${describeStatus(status, lastPositionAt, nowMs)}`;
  return { id, lat, lng, status, image: MAP_IMAGES.business(category, status), label: name + note };
}

/** The same array for as long as no marker changes, so that a tick of the clock redraws nothing. */
function useMarkers(areMobile: boolean) {
  const [layers] = useSetting('layers');
  const nowMs = useNowMs();
  const businesses = useStore(
    useAccount().nearby.businesses,
    useShallow(({ things }) =>
      things.filter(
        ({ isMobile, category }) =>
          isMobile === areMobile && layers[BUSINESS_KINDS[category].layer],
      ),
    ),
  );
  const [kept, keep] = useState<ReturnType<typeof toMarker>[]>([]);
  const markers = useMemo(
    () =>
      replaceEqualDeep(
        kept,
        businesses.map((business) => toMarker(business, nowMs)),
      ),
    [kept, businesses, nowMs],
  );
  if (markers !== kept) keep(markers);
  return markers;
}

function Markers({ id, markers }: { id: string; markers: ReturnType<typeof toMarker>[] }) {
  const { text, muted, success, surface } = useColors();
  const look = useMemo(
    (): PinLook => ({
      layout: {
        'icon-image': ['get', 'image'],
        'icon-allow-overlap': true,
        'text-field': ['get', 'label'],
        'text-font': LABEL_FONT,
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 1.5],
        'text-max-width': 12,
        'text-optional': true,
      },
      paint: {
        'icon-opacity': ['match', ['get', 'status'], 'closed', 0.7, 1],
        'text-color': ['match', ['get', 'status'], 'serving', success, 'open', text, muted],
        'text-halo-color': surface,
        'text-halo-width': 2,
      },
    }),
    [text, muted, success, surface],
  );
  return (
    <Pins
      id={id}
      pins={markers}
      look={look}
      clusterColor={BUSINESS_KINDS.shop.color}
      onPress={(pressed) => openMapSheet(<BusinessSheet key={pressed} id={pressed} />)}
    />
  );
}

const FixedMarkers = () => <Markers id="businesses" markers={useMarkers(false)} />;
const MobileMarkers = () => <Markers id="trucks" markers={useGliding(useMarkers(true))} />;

/** The Food and Businesses layers. Those that move are drawn apart, so a move redraws few. */
export const BusinessMarkers = () => (
  <>
    <FixedMarkers />
    <MobileMarkers />
  </>
);
