import { SECOND_MS, type LatLng } from '@driver-alert/core';
import { useGlide } from '../map';

type Pin = LatLng & { id: string };

function glidePins<Each extends Pin>(shown: Each[], pins: Each[]) {
  const before = new Map(shown.map((pin) => [pin.id, pin]));
  const moves = pins.map((to) => ({ from: before.get(to.id) ?? to, to }));
  if (moves.every(({ from, to }) => from.lat === to.lat && from.lng === to.lng)) return null;
  return (share: number): Each[] => {
    const mix = (from: number, to: number) => from + (to - from) * share * (2 - share);
    return moves.map(({ from, to }) => ({
      ...to,
      lat: mix(from.lat, to.lat),
      lng: mix(from.lng, to.lng),
    }));
  };
}

/** The same pins, each on its way from where it was last shown to where it now is. */
export const useGliding = <Each extends Pin>(pins: Each[]): Each[] =>
  useGlide(pins, SECOND_MS, glidePins);
