/**
 * Places all that floats over the map. The slots share one flow and none is laid over another, so
 * nothing can cover the maneuver, a banner or the Report button. Only styles differ in landscape,
 * so turning the phone mounts nothing anew.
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
import { arrange, CORNER_DP } from './arrange';

/** The taller column: limit, speed and a button. */
const COLUMN_DP = 3 * touch.driving + 2 * space.md;
const TOAST_DP = 72;
/** A sheet with less room than this, as above a keyboard, takes the corner's too. */
const SHEET_DP = 340;
/** For this much, enough for its head and a field, it cuts the cards short. */
const LEAST_SHEET_DP = 200;

interface HomeLayoutProps {
  map: ReactNode;
  /** The search pill or the maneuver card. */
  top: ReactNode;
  banners: ReactNode;
  /** Two columns with the road between them. They make way for a sheet. */
  left: ReactNode;
  right: ReactNode;
  /** Between the columns, where the car stands while the map follows it. */
  middle: ReactNode;
  /** Under the thumb, at the foot of the right column. It stays above a sheet. */
  corner: ReactNode;
  /** Along the bottom edge. It keeps itself clear of the home bar, as a `Sheet` does. */
  bottom: ReactNode;
  /** It is more than a bar, and in landscape needs the screen's whole height. */
  isBottomTall: boolean;
  /** Takes the place of `bottom`. */
  sheet: ReactNode;
}

function useLayout() {
  const [layout, setLayout] = useState({ y: 0, height: Infinity });
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // In a browser, a screen under another has no size.
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  }
  return [layout, onLayout] as const;
}

export function HomeLayout(slots: HomeLayoutProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSheet = !!slots.sheet;
  const { sideDp, ...places } = arrange({
    width,
    height,
    insets,
    hasSheet,
    isPanelTall: slots.isBottomTall,
  });

  // The gap is what a sheet leaves of the stage: there the map shows.
  const [stage, onStageLayout] = useLayout();
  const [gap, onGapLayout] = useLayout();
  const top = Math.round(stage.y);
  const bottom = Math.max(0, Math.round(height - stage.y - gap.height));
  // With its own margin, this keeps a framed route clear of the columns.
  const columnDp = slots.corner ? touch.driving : 0;
  const [left, right] = [sideDp + columnDp, insets.right + columnDp];
  useEffect(() => setMapCovered({ top, right, bottom, left }), [top, right, bottom, left]);

  // A toast joins the banners or, where it would reach a control from there, takes the bottom edge.
  const fitsToast = gap.height >= TOAST_DP + (slots.left && !hasSheet ? COLUMN_DP : CORNER_DP);
  const toastsAt = {
    top: fitsToast || sideDp > 0 ? Math.max(top, space.sm) : null,
    bottom: space.xs,
    left: sideDp,
    right: insets.right,
  };
  useToastClearance(toastsAt, useIsFocused());

  const makesWay = hasSheet && styles.hidden;

  return (
    <View role="main" style={styles.screen}>
      {slots.map}
      <DrivingText value>
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
          <View style={styles.overlay}>
            <View style={[styles.cards, places.cards]}>
              {slots.top}
              {slots.banners}
            </View>
            <View
              style={[hasSheet ? styles.sheetStage : styles.stage, places.stage]}
              onLayout={onStageLayout}
            >
              <View style={styles.gap} onLayout={onGapLayout}>
                <View style={[styles.left, makesWay]}>{slots.left}</View>
                <View style={[styles.right, makesWay]}>{slots.right}</View>
                <View style={styles.middle}>
                  <View style={makesWay}>{slots.middle}</View>
                  <MapCredit />
                </View>
                <View style={[styles.corner, stage.height < SHEET_DP + CORNER_DP && makesWay]}>
                  {slots.corner}
                </View>
              </View>
              <DrivingText value={false}>{slots.sheet}</DrivingText>
            </View>
            <View style={[styles.panel, places.panel]}>{slots.bottom}</View>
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
  overlay: { ...open, flex: 1 },
  stage: { ...open, flexGrow: 1 },
  sheetStage: { ...open, flex: 1, minHeight: LEAST_SHEET_DP },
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
    bottom: CORNER_DP + space.md,
    width: touch.blind,
    alignItems: 'center',
  },
  corner: { ...open, alignSelf: 'flex-end', margin: space.md, marginTop: space.sm },
  middle: { ...column, bottom: 2, gap: space.xs, alignSelf: 'center' },
  panel: { ...open, flexShrink: 1 },
  hidden: { display: 'none' },
});
