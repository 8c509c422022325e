import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Gives the value at each share of the way from one to another, or null where nothing moves. */
type Glide<Value> = (from: Value, to: Value) => ((share: number) => Value) | null;

/** Moves from whatever is shown to each new `to`, frame by frame. `glide` must stay the same. */
export function useGlide<Value>(to: Value, durationMs: number, glide: Glide<Value>): Value {
  const jumps = useReducedMotion();
  const [shown, setShown] = useState(to);
  const shownNow = useEffectEvent(() => shown);

  useEffect(() => {
    const at = jumps ? null : glide(shownNow(), to);
    const startMs = performance.now();
    let frame = requestAnimationFrame(function draw() {
      const elapsedMs = performance.now() - startMs;
      if (at && elapsedMs < durationMs) {
        setShown(at(elapsedMs / durationMs));
        frame = requestAnimationFrame(draw);
      } else setShown(to);
    });
    return () => cancelAnimationFrame(frame);
  }, [to, durationMs, glide, jumps]);

  return shown;
}
