/**
 * Sheets that wait for an answer, over any screen. They share one native modal, because iOS
 * drops a modal that is presented while another is up.
 */
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { shieldLastTap, TapShield } from './TapShield';
import { space } from './theme';
import { themedStyles } from './useTheme';

interface OpenSheet {
  key: number;
  content: ReactNode;
  dismiss: () => void;
}

const openSheets = createStore<OpenSheet[]>(() => []);
let nextKey = 0;

/** Shows a `Sheet`, and resolves with what it passes to `close`: nothing, if it is dismissed. */
export function presentSheet<Answer = never>(
  render: (close: (answer?: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  // A sheet makes way only for a keyboard that opens after it.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = nextKey++;
    const close = (answer?: Answer) => {
      openSheets.setState((sheets) => sheets.filter((sheet) => sheet.key !== key), true);
      resolve(answer);
    };
    const sheet = { key, content: render(close), dismiss: () => close() };
    openSheets.setState((sheets) => [...sheets, sheet], true);
  });
}

const dismissAll = () => openSheets.getState().forEach((sheet) => sheet.dismiss());

/**
 * Mounted once, inside every provider that a sheet may need. Its sheets go when it does, or when
 * another screen comes to the front. One that a screen presents as it unmounts is the next one's.
 */
export function ModalSheets({ screenKey }: { screenKey: string | undefined }) {
  const styles = useStyles();
  const { top: notch, bottom: homeBar } = useSafeAreaInsets();
  const sheets = useStore(openSheets);
  useLayoutEffect(() => dismissAll, [screenKey]);
  const front = sheets.at(-1);
  useLayoutEffect(shieldLastTap, [front]);
  if (!front) return null;
  // A tap that is meant to put the keyboard away must not lose what was typed.
  const onPressOutside = () => (Keyboard.isVisible() ? Keyboard.dismiss() : front.dismiss());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Question"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={front.dismiss}
    >
      <GestureHandlerRootView>
        <TapShield>
          <KeyboardAvoidingView
            behavior="padding"
            // A sheet keeps room for the home bar, which the keyboard covers.
            keyboardVerticalOffset={Math.min(0, space.md - homeBar)}
            style={[styles.scrim, { paddingTop: notch + space.lg }]}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onPressOutside} style={styles.outside} />
            {sheets.map((sheet) => (
              <View key={sheet.key} style={sheet === front ? styles.front : styles.behind}>
                {sheet.content}
              </View>
            ))}
          </KeyboardAvoidingView>
        </TapShield>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  // A browser gives it the focus as the modal opens, and would ring the whole screen.
  outside: { ...StyleSheet.absoluteFill, outlineWidth: 0, outlineStyle: 'solid' },
  front: { flexShrink: 1, pointerEvents: 'box-none' },
  behind: { display: 'none' },
}));
