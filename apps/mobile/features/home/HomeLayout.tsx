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
import { DrivingText, space, touch, useToastClearance } from '../../ui';
import { MapCredit, setMapCovered } from '../map';

/** In landscape, the cards' share of the width. The car and the controls have the rest. */
const CARD_COLUMN_SHARE = 0.5;
const MAX_CARD_WIDTH = 420;

/** Kept free for the corner, and for the bar under it, however many banners there are. */
const BOTTOM_ROW_DP = touch.blind + space.md;
const TOAST_DP = 72;

interface HomeLayoutProps {
  map: ReactNode;
  /** The search pill or the maneuver card. */
  top: ReactNode;
  banners: ReactNode;
  /** Two columns with the road between them. They make way for a sheet. */
  left: ReactNode;
  right: ReactNode;
  /** Under the thumb, at the foot of the right column. It stays above a sheet. */
  corner: ReactNode;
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

  // The gap is where the map shows between the cards and the bottom panel.
  const [gap, setGap] = useState({ y: 0, height: Infinity });
  const top = Math.round(gap.y);
  const bottom = Math.max(0, Math.round(height - gap.y - gap.height));
  // With its own margin, this keeps a framed route clear of the columns.
  const side = slots.corner ? touch.driving : 0;
  useEffect(
    () => setMapCovered({ top, right: side, bottom, left: cardsWidth + side }),
    [top, side, bottom, cardsWidth],
  );
  // A toast joins the banners or, where it would reach the corner from there, takes the bottom edge.
  const fitsToast = gap.height >= TOAST_DP + BOTTOM_ROW_DP;
  const toastsAt = {
    top: fitsToast ? Math.max(top, space.sm) : null,
    bottom: space.sm,
    left: cardsWidth,
  };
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
      <DrivingText value>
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
              <View style={styles.credit}>
                <MapCredit />
              </View>
              <View style={styles.corner}>{slots.corner}</View>
            </View>
            {!isWide && <View style={hasSheet ? styles.hidden : styles.panel}>{slots.bottom}</View>}
            <DrivingText value={false}>{slots.sheet}</DrivingText>
          </View>
        </KeyboardAvoidingView>
      </DrivingText>
    </View>
  );
}

/** Touches that miss the controls reach the map. */
const open = { pointerEvents: 'box-none' } as const;
const column = { ...open, position: 'absolute', gap: space.md } as const;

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
  gap: { ...open, flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  left: { ...column, left: space.md, bottom: space.md, alignItems: 'flex-start' },
  right: {
    ...column,
    right: space.md,
    bottom: BOTTOM_ROW_DP + space.md,
    width: touch.blind,
    alignItems: 'center',
  },
  corner: { ...open, alignSelf: 'flex-end', margin: space.md, marginTop: space.sm },
  credit: { position: 'absolute', bottom: 2, alignSelf: 'center' },
  panel: { ...open, flexShrink: 1 },
  hidden: { display: 'none' },
});
