/**
 * Places all that floats over the map. The slots share one flow and none is laid over another, so
 * nothing can cover the maneuver, a banner or the Report button.
 */
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useToastClearance } from '../../ui';
import { MapCredit, setMapCovered } from '../map';

/** In landscape, the cards' share of the width. The car and the controls have the rest. */
const CARD_COLUMN_SHARE = 0.5;
const MAX_CARD_WIDTH = 420;

/** Kept free for the controls, and for the bar under them, however many banners there are. */
const BOTTOM_ROW_DP = 90;
const TOAST_DP = 72;

interface HomeLayoutProps {
  map: ReactNode;
  /** The search pill or the maneuver card. */
  top: ReactNode;
  banners: ReactNode;
  /** These two stand on the controls, at either side, and make way for a sheet. */
  left?: ReactNode;
  right: ReactNode;
  /** The row under the thumb, packed to the right. */
  controls: ReactNode;
  /** Along the bottom edge. It keeps itself clear of the home bar, as a `Sheet` does. */
  bottom: ReactNode;
  /** Takes the place of `bottom`. */
  sheet: ReactNode;
}

export function HomeLayout(slots: HomeLayoutProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = width > height;
  const cardsWidth = isWide
    ? Math.round(Math.min(width * CARD_COLUMN_SHARE, MAX_CARD_WIDTH + insets.left))
    : 0;
  const hasSheet = !!slots.sheet;

  // The gap is where the map shows between the cards and the controls.
  const [gap, setGap] = useState({ y: 0, height: Infinity });
  const top = Math.round(gap.y);
  const bottom = Math.max(0, Math.round(height - gap.y - gap.height));
  useEffect(
    () => setMapCovered({ top, right: 0, bottom, left: cardsWidth }),
    [top, bottom, cardsWidth],
  );
  // With no room in the gap, a toast goes to the bottom edge rather than over a card.
  const liftDp = gap.height < TOAST_DP ? 0 : bottom - insets.bottom;
  const toastsAt = { bottom: liftDp + space.sm, left: cardsWidth };
  useToastClearance(useIsFocused() ? toastsAt : undefined);

  function onGapLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // In a browser, a screen under another has no size.
    if (layout.width > 0) setGap(layout);
  }

  const maxHeight = height - insets.bottom - (isWide ? 1 : 2) * BOTTOM_ROW_DP;
  const cards = (
    <View style={[styles.cards, { paddingTop: insets.top + space.sm, maxHeight }]}>
      {slots.top}
      {slots.banners}
    </View>
  );
  const wideEdges = isWide && {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasSheet ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={styles.screen}>
      {slots.map}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {isWide && (
          <View style={[styles.cardColumn, { width: cardsWidth, paddingLeft: insets.left }]}>
            {cards}
            <View style={styles.panel}>{slots.bottom}</View>
          </View>
        )}
        <View style={[styles.mainColumn, wideEdges]}>
          {!isWide && cards}
          <View style={styles.gap} onLayout={onGapLayout}>
            <View style={[styles.left, hasSheet && styles.hidden]}>{slots.left}</View>
            <View style={[styles.right, hasSheet && styles.hidden]}>{slots.right}</View>
          </View>
          <View style={styles.controls}>{slots.controls}</View>
          <View style={styles.credit}>
            <MapCredit />
          </View>
          {!isWide && <View style={hasSheet ? styles.hidden : styles.panel}>{slots.bottom}</View>}
          {slots.sheet}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Touches that miss the controls reach the map. */
const open = { pointerEvents: 'box-none' } as const;
const side = { ...open, position: 'absolute', bottom: space.md, gap: space.md } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { ...open, flex: 1, flexDirection: 'row' },
  cardColumn: { ...open, justifyContent: 'space-between' },
  mainColumn: { ...open, flex: 1 },
  cards: {
    ...open,
    overflow: 'hidden',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  gap: { ...open, flex: 1, overflow: 'hidden' },
  left: { ...side, left: space.md, alignItems: 'flex-start' },
  right: { ...side, right: space.md, alignItems: 'flex-end' },
  controls: {
    ...open,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  credit: { ...open, paddingHorizontal: space.md, paddingVertical: 2 },
  panel: { ...open, flexShrink: 1 },
  hidden: { display: 'none' },
});
