import IconX from '@tabler/icons-react-native/IconX';
import { use, useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { DrivingText, Text } from './Text';
import { floating, MAX_COLUMN_WIDTH, radius, space } from './theme';
import { useIsCramped } from './useIsCramped';
import { themedStyles } from './useTheme';

const RISE_DP = 120;
const DRAG_START_DP = 8;
const DRAG_CLOSE_DP = 80;

const settle = (drop: Animated.Value) =>
  Animated.spring(drop, {
    toValue: 0,
    speed: 20,
    bounciness: 0,
    useNativeDriver: Platform.OS !== 'web',
  }).start();

/** The sheet rises as it appears, and follows a finger that drags its head down to close it. */
function useSheetMotion(onClose: (() => void) | undefined) {
  const still = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(still ? 0 : RISE_DP));
  useEffect(() => settle(drop), [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(onClose !== undefined)
    .activeOffsetY(DRAG_START_DP)
    .onUpdate(({ translationY }) => drop.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_CLOSE_DP) onClose?.();
      settle(drop);
    });
  return { drop, drag };
}

interface SheetProps extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Sizes the close button and the text for a driver. */
  driving?: boolean;
  onClose?: () => void;
}

/** A panel for the bottom edge. Its parent places it and bounds its height; its content scrolls. */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  driving,
  onClose,
  onLayout,
  style,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { drop, drag } = useSheetMotion(onClose);
  const isOverRoad = use(DrivingText);
  const isDrivingText = driving ?? isOverRoad;
  const headLines = useIsCramped() && isDrivingText ? 1 : undefined;
  const placement = {
    paddingBottom: Math.max(insets.bottom + space.xs, space.lg),
    transform: [{ translateY: drop }],
  };
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onLayout={onLayout}
      style={[styles.sheet, placement, style]}
    >
      <DrivingText value={isDrivingText}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={[styles.handle, !onClose && styles.noHandle]} />
            <Row gap="md" style={styles.head}>
              {leading}
              <Column grow>
                <Text variant="title" role="heading" aria-level={2} numberOfLines={headLines}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="detail" color="muted" numberOfLines={headLines}>
                    {subtitle}
                  </Text>
                )}
              </Column>
              {onClose && (
                <IconButton
                  label="Close"
                  icon={IconX}
                  kind="neutral"
                  driving={driving}
                  onPress={onClose}
                />
              )}
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </DrivingText>
    </Animated.View>
  );
}

/** Lets list rows reach the sheet's edges. */
export const SheetRows = ({ children }: { children: ReactNode }) => (
  <View style={{ marginHorizontal: -space.lg }}>{children}</View>
);

const useStyles = themedStyles((colors) => ({
  sheet: {
    ...floating,
    flexShrink: 1,
    // Above a keyboard in landscape it is the head that overflows, and not the field in the footer.
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  noHandle: { opacity: 0 },
  head: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
