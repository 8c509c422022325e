import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { MAX_COLUMN_WIDTH, space } from './theme';
import { themedStyles } from './useTheme';

/** A screen that a link opened has nothing behind it but the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const CARD_SPACING = { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm };

interface ScreenProps {
  /** With neither `title` nor `header`, the screen has no top bar and no way back. */
  title?: string;
  /** In place of the title, such as a search field. */
  header?: ReactNode;
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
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
export function Screen({
  title,
  header,
  actions,
  footer,
  layout = 'grouped',
  children,
}: ScreenProps) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles[layout]}>
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.column}>
          {(title !== undefined || header !== undefined) && (
            <Row gap="xs" style={styles.topBar}>
              <IconButton label="Back" icon={IconChevronLeft} onPress={goBack} />
              <Column grow>
                {header ?? (
                  <Text
                    variant="title"
                    role="heading"
                    numberOfLines={1}
                    // Beside buttons it has no room to grow, and is large as it is.
                    maxFontSizeMultiplier={actions ? 1 : undefined}
                  >
                    {title}
                  </Text>
                )}
              </Column>
              {actions}
            </Row>
          )}
          {layout === 'grouped' ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CARD_SPACING}>
              {children}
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
  grouped: { flex: 1, backgroundColor: colors.ground },
  cards: { flex: 1, backgroundColor: colors.ground },
  plain: { flex: 1, backgroundColor: colors.surface },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  topBar: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));
