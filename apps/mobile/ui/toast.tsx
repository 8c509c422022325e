import { SECOND_MS } from '@driver-alert/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { createStore, useStore } from 'zustand';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { shieldLastTap } from './TapShield';
import { DrivingText, Text } from './Text';
import { floating, MAX_COLUMN_WIDTH, radius, space, touch } from './theme';
import { Touchable } from './Touchable';
import { themedStyles } from './useTheme';

interface ToastOptions {
  detail?: string;
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
  /** A toast takes the place of one on the same topic, which by default is its text. */
  topic?: string;
}

/** In dp. */
interface Clearance {
  /** From the screen's top edge. With null, toasts stand at the bottom. */
  top: number | null;
  /** From the bottom of the safe area. */
  bottom: number;
  left: number;
  right: number;
}

/** Enough to clear a screen's footer. */
const DEFAULT_CLEARANCE: Clearance = { top: null, bottom: 84, left: 0, right: 0 };
const clearance = createStore(() => DEFAULT_CLEARANCE);

function ToastCard({ text, detail, leading, action }: ToastOptions & { text: string }) {
  const styles = useStyles();
  const place = useStore(clearance);
  const { left, right } = place;
  const isOverMap = place !== DEFAULT_CLEARANCE;
  return (
    <View
      style={[
        styles.frame,
        left > 0 && { maxWidth: '100%', paddingLeft: left, paddingRight: right + space.md },
      ]}
    >
      <DrivingText value={isOverMap}>
        <Row gap="md" role="status" style={[styles.card, !isOverMap && styles.onScreen]}>
          {leading}
          <Column grow={isOverMap} style={styles.words}>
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
      </DrivingText>
    </View>
  );
}

/** Returns a function that takes the toast away early. */
export function showToast(
  text: string,
  { action, durationMs = 4 * SECOND_MS, topic: id = text, ...rest }: ToastOptions = {},
): () => void {
  const actAndDismiss = action && {
    label: action.label,
    onPress() {
      toast.dismiss(id);
      shieldLastTap();
      action.onPress();
    },
  };
  toast.custom(<ToastCard text={text} action={actAndDismiss} {...rest} />, {
    id,
    duration: durationMs,
  });
  AccessibilityInfo.announceForAccessibility(text);
  return () => toast.dismiss(id);
}

/** Says that a write is done or, if it has no reply yet, that it waits in the outbox. */
export function showOutcome(done: string, reply: object | null): void {
  showToast(reply ? done : "It will be sent once you're connected", { topic: 'outcome' });
}

/** Says what failed, and why. */
export function showFailure(what: string, error: unknown): void {
  showToast(what, {
    detail: error instanceof Error ? error.message : undefined,
    leading: <Icon icon={IconAlertCircle} color="report" />,
    durationMs: 6 * SECOND_MS,
  });
}

/** Places the toasts among what floats over the map, while that is in view. */
export function useToastClearance(
  { top, bottom, left, right }: Clearance,
  isInView: boolean,
): void {
  useEffect(() => {
    if (!isInView) return;
    clearance.setState({ top, bottom, left, right });
    return () => clearance.setState(DEFAULT_CLEARANCE, true);
  }, [top, bottom, left, right, isInView]);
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
  const { top, bottom } = useStore(clearance);
  const clearDp = Math.max(bottom, useKeyboardHeight() + space.sm);
  const offset = useSafeAreaInsets().bottom + clearDp;
  return (
    <Toaster
      position={top === null ? 'bottom-center' : 'top-center'}
      offset={top ?? offset}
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
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
  },
  onScreen: { alignSelf: 'center', maxWidth: '100%', backgroundColor: colors.inverseOnScreen },
  words: { flexShrink: 1, paddingVertical: space.sm },
  action: {
    minHeight: touch.driving,
    minWidth: touch.driving,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    marginRight: -space.lg,
  },
}));
