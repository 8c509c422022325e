/** Where the three parts over the map go: the cards, the bottom panel, and the stage that they leave. */
import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { space, touch } from '../../ui';

/** In landscape, the side column's share of the width. The car and the controls have the rest. */
const SIDE_SHARE = 0.5;
const SIDE_DP = { min: 280, max: 420 };

/** Kept free for the corner, and for the bar under it, however many banners there are. */
export const CORNER_DP = touch.blind + space.md;
const BAR_DP = touch.driving + space.lg;

interface Arrangement extends Record<'cards' | 'stage' | 'panel', ViewStyle> {
  sideDp: number;
}

interface Room {
  width: number;
  height: number;
  insets: EdgeInsets;
  hasSheet: boolean;
  isPanelTall: boolean;
}

export function arrange({ width, height, insets, hasSheet, isPanelTall }: Room): Arrangement {
  const { top, right, left } = insets;
  const cards = { paddingTop: top + space.sm, maxHeight: height - insets.bottom - BAR_DP };
  if (width <= Math.max(height, SIDE_DP.min / SIDE_SHARE)) {
    return {
      sideDp: 0,
      cards: { ...cards, maxHeight: cards.maxHeight - CORNER_DP, flexShrink: hasSheet ? 1 : 0 },
      stage: {},
      panel: hasSheet ? { display: 'none' } : {},
    };
  }

  const sideDp = Math.round(Math.min(width * SIDE_SHARE, SIDE_DP.max + left));
  const bottom = hasSheet ? 0 : insets.bottom;
  const atSide = { width: sideDp - left, marginLeft: left };
  // A tall panel has the side to itself, and the cards go over the stage.
  if (isPanelTall) {
    const beside = { marginLeft: sideDp, marginRight: right };
    return {
      sideDp,
      cards: { ...cards, ...beside },
      stage: { ...beside, marginBottom: bottom },
      panel: { ...atSide, position: 'absolute', top, bottom: 0, justifyContent: 'flex-end' },
    };
  }
  return {
    sideDp,
    cards: { ...cards, ...atSide },
    stage: { position: 'absolute', top, right, bottom, left: sideDp, minHeight: 0 },
    panel: { ...atSide, marginTop: 'auto', paddingRight: space.xs },
  };
}
