import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { MaxTextScale, Text } from './Text';
import { MAX_COLUMN_WIDTH, space } from './theme';
import { themedStyles, useColors } from './useTheme';

const TOP_BAR_DP = 56;
const MAX_TOP_BAR_TEXT_SCALE = 1.2;

/** A screen that a link opened has nothing behind it but the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TopBarProps {
  /** With neither `title` nor `header`, the screen has no top bar and no way back. */
  title?: string;
  /** In place of the title, such as a search field. */
  header?: ReactNode;
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
}

function TopBar({ title, header, actions, isRuled }: TopBarProps & { isRuled: boolean }) {
  const styles = useStyles();
  if (title === undefined && header === undefined) return null;
  return (
    <Row gap="xs" style={[styles.topBar, isRuled && styles.ruled]}>
      <IconButton label="Back" icon={IconChevronLeft} onPress={goBack} />
      <MaxTextScale value={MAX_TOP_BAR_TEXT_SCALE}>
        <Column grow>
          {header ?? (
            <Text variant="title" role="heading" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Column>
        {actions}
      </MaxTextScale>
    </Row>
  );
}

/** Whether the content, past any cover, has scrolled up to the top bar. */
function useIsUnderTopBar() {
  const measures = useRef({ offsetDp: 0, coverDp: TOP_BAR_DP });
  const [isUnder, setIsUnder] = useState(false);
  function measure(change: Partial<typeof measures.current>) {
    const { offsetDp, coverDp } = Object.assign(measures.current, change);
    setIsUnder(offsetDp > coverDp - TOP_BAR_DP);
  }
  return [isUnder, measure] as const;
}

interface ScreenProps extends TopBarProps {
  /** A picture that leads a `grouped` screen. The top bar comes once it has scrolled away. */
  cover?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * `grouped` scrolls its cards on a grey ground. The others are for a list that scrolls by itself:
   * `plain` for rows, and `cards` on that same ground.
   */
  layout?: 'grouped' | 'plain' | 'cards';
  children: ReactNode;
}

/** The frame of every screen but the map. It keeps content clear of notches and the keyboard. */
export function Screen({ cover, footer, layout = 'grouped', children, ...bar }: ScreenProps) {
  const styles = useStyles();
  const ground = { backgroundColor: useColors()[layout === 'plain' ? 'surface' : 'ground'] };
  const homeBarDp = useSafeAreaInsets().bottom;
  const [isScrolled, measure] = useIsUnderTopBar();
  const topBar = <TopBar {...bar} isRuled={isScrolled} />;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard takes the room that is kept for the home bar.
      keyboardVerticalOffset={-homeBarDp}
      style={[styles.screen, ground]}
    >
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.column}>
          {!cover && topBar}
          {!!cover && isScrolled && <View style={[styles.overCover, ground]}>{topBar}</View>}
          {!!cover && !isScrolled && (
            <IconButton
              label="Back"
              icon={IconChevronLeft}
              kind="floating"
              style={styles.backOverCover}
              onPress={goBack}
            />
          )}
          {layout === 'grouped' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={50}
              onScroll={({ nativeEvent }) => measure({ offsetDp: nativeEvent.contentOffset.y })}
              contentContainerStyle={styles.content}
            >
              {!!cover && (
                <View
                  onLayout={({ nativeEvent }) => measure({ coverDp: nativeEvent.layout.height })}
                >
                  {cover}
                </View>
              )}
              <View style={styles.cards}>{children}</View>
            </ScrollView>
          ) : (
            <Column grow>{children}</Column>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1 },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  content: { flexGrow: 1, gap: space.sm },
  cards: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm },
  topBar: {
    minHeight: TOP_BAR_DP,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: 'transparent',
  },
  ruled: { borderBottomColor: colors.hairline },
  overCover: { position: 'absolute', zIndex: 1, width: '100%' },
  backOverCover: { position: 'absolute', zIndex: 1, top: space.md, left: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));
