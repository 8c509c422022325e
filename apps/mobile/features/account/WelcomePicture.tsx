import { HAZARD_KINDS, type MapSymbol } from '@driver-alert/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius, useColors } from '../../ui';

function Pin({ symbol, x, y }: { symbol: MapSymbol; x: number; y: number }) {
  return (
    <G transform={`translate(${x - 12} ${y - 12})`} stroke="white">
      <Circle cx={12} cy={12} r={21} fill={symbol.color} strokeWidth={3} />
      <Path d={symbol.glyph} strokeWidth={2} />
    </G>
  );
}

/** A few streets, a route through them, and what other drivers have seen on it. */
export function WelcomePicture() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={360} height={360} fill={colors.hairline} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M150 212L248 194L262 274L164 292Z" fill={colors.successSoft} />
          <Path d="M-10 176L48 166L34 86L-10 94Z" fill={colors.successSoft} />
          <Path
            d="M-20 96L380 24M-20 178L380 106M-20 243L380 171M-20 325L380 253M15-20L85 380M109-20L179 380M211-20L281 380M300-20L370 380"
            stroke={colors.surface}
            strokeWidth={16}
          />
          <Path d="M62 228L150 212L139 149L380 106" stroke={colors.accent} strokeWidth={9} />
          <Circle cx={62} cy={228} r={19} fill="white" />
          <Path d="M75 226L51 220L57 229L55 239Z" fill={colors.accent} />
          <Pin symbol={HAZARD_KINDS.pothole} x={144} y={178} />
          <Pin symbol={HAZARD_KINDS.crash} x={238} y={134} />
          <Pin symbol={HAZARD_KINDS.police} x={298} y={188} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes the room that the form leaves, so it gives way to the keyboard.
  frame: { flexGrow: 1, maxHeight: 560, borderRadius: radius.xl, overflow: 'hidden' },
});
