import { SECOND_MS, type LatLng } from '@driver-alert/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_MS = SECOND_MS;

/** The same pins, each on its way from where it was last shown to where it now is. */
export function useGliding<Pin extends LatLng & { id: string }>(pins: Pin[]): Pin[] {
  const isStill = useReducedMotion();
  const [shown, setShown] = useState(pins);
  const shownNow = useEffectEvent(() => new Map(shown.map((pin) => [pin.id, pin])));

  useEffect(() => {
    const before = shownNow();
    const moves = pins.map((to) => ({ from: before.get(to.id) ?? to, to }));
    const glides =
      !isStill && moves.some(({ from, to }) => from.lat !== to.lat || from.lng !== to.lng);
    const startMs = performance.now();
    let frame = requestAnimationFrame(function draw() {
      const share = (performance.now() - startMs) / GLIDE_MS;
      if (!glides || share >= 1) {
        setShown(pins);
        return;
      }
      const mix = (from: number, to: number) => from + (to - from) * share * (2 - share);
      setShown(
        moves.map(({ from, to }) => ({
          ...to,
          lat: mix(from.lat, to.lat),
          lng: mix(from.lng, to.lng),
        })),
      );
      frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [pins, isStill]);

  return shown;
}
