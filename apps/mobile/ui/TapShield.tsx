/**
 * On a rough road a thumb lands twice. Where the first tap puts another control under it, such as
 * a report tile or End, a small shield takes the second.
 */
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

/** A little over the 300 ms within which Android counts a double tap. */
const SHIELD_MS = 350;
const SHIELD_DP = 96;

type Corner = { left: number; top: number } | null;

let lastTap: Corner = null;
const shield = createStore<Corner>(() => null);

function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
  lastTap = { left: pageX - SHIELD_DP / 2, top: pageY - SHIELD_DP / 2 };
  return false;
}

/** Call it when what lies under the last tap has changed. */
export const shieldLastTap = (): void => shield.setState(lastTap, true);

function Shield() {
  const corner = useStore(shield);
  useEffect(() => {
    if (!corner) return;
    const timer = setTimeout(() => shield.setState(null, true), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [corner]);
  return corner && <View collapsable={false} style={[styles.shield, corner]} />;
}

/** Goes around all that a window holds. A modal is a window of its own. */
export function TapShield({ children }: { children: ReactNode }) {
  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={noteTap}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: SHIELD_DP, height: SHIELD_DP },
});
