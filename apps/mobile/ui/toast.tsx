import { SECOND_MS } from '@driver-alert/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { createStore, useStore } from 'zustand';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { floating, MAX_COLUMN_WIDTH, radius, space, touch } from './theme';
import { Touchable } from './Touchable';
import { themedStyles } from './useTheme';

interface ToastOptions {
  detail?: string;
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** Enough to clear a screen's footer. */
const DEFAULT_CLEARANCE = { bottom: 84, left: 0 };
const clearance = createStore(() => DEFAULT_CLEARANCE);

function ToastCard({ text, detail, leading, action }: ToastOptions & { text: string }) {
  const styles = useStyles();
  const { left } = useStore(clearance);
  return (
    <View style={[styles.frame, left > 0 && { maxWidth: '100%', paddingLeft: left }]}>
      <Row gap="md" role="status" style={styles.card}>
        {leading}
        <Column grow style={styles.words}>
          <Text variant="headline" color="onInverse">
            {text}
          </Text>
          {!!detail && (
            <Text variant="detail" color="mutedOnInverse" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="headline" color="accentOnInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

/** Returns a function that takes the toast away early. */
export function showToast(
  text: string,
  { action, durationMs = 4 * SECOND_MS, ...rest }: ToastOptions = {},
): () => void {
  const actAndDismiss = action && {
    label: action.label,
    onPress() {
      toast.dismiss(id);
      action.onPress();
    },
  };
  const id: string | number = toast.custom(
    <ToastCard text={text} action={actAndDismiss} {...rest} />,
    { duration: durationMs },
  );
  AccessibilityInfo.announceForAccessibility(text);
  return () => toast.dismiss(id);
}

/** Says that a write is done or, if it has no reply yet, that it waits in the outbox. */
export function showOutcome(done: string, reply: object | null): void {
  showToast(reply ? done : "It will be sent once you're connected");
}

/** Says what failed, and why. */
export function showFailure(what: string, error: unknown): void {
  showToast(what, {
    detail: error instanceof Error ? error.message : undefined,
    leading: <Icon icon={IconAlertCircle} color="report" />,
    durationMs: 6 * SECOND_MS,
  });
}

/** Keeps toasts this far from the bottom of the safe area and from the left edge, in dp. */
export function useToastClearance({ bottom, left } = DEFAULT_CLEARANCE): void {
  useEffect(() => {
    clearance.setState({ bottom, left });
    return () => clearance.setState(DEFAULT_CLEARANCE);
  }, [bottom, left]);
}

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** Mounted once, inside the gesture and safe-area roots. */
export function Toasts() {
  const clearDp = Math.max(useStore(clearance).bottom, useKeyboardHeight() + space.sm);
  const offset = useSafeAreaInsets().bottom + clearDp;
  return (
    <Toaster
      position="bottom-center"
      offset={offset}
      visibleToasts={2}
      gap={space.sm}
      swipeToDismissDirection="left"
      // iOS's overlay is modal: VoiceOver would reach nothing else while a toast is up.
      fullWindowOverlay={false}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  card: {
    ...floating,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
  },
  words: { paddingVertical: space.md },
  action: {
    minHeight: touch.driving,
    minWidth: touch.driving,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    marginRight: -space.lg,
  },
}));
