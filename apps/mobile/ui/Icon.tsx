import type { MapSymbol } from '@driver-alert/core';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from './Text';
import { TONES, type ColorName, type Tone } from './theme';
import { useColors } from './useTheme';

export type IconShape = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control or text beside it carries the label. */
export function Icon({ icon: Shape, size = 24, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} />
    </View>
  );
}

interface IconDiscProps {
  icon: IconShape;
  size?: number;
  tone?: Tone;
}

/** An icon on a soft disc, to lead a row or an empty state. */
export function IconDisc({ icon, size = 40, tone = 'neutral' }: IconDiscProps) {
  const { ink, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={{ padding: size / 4.5, borderRadius: size, backgroundColor }}>
      <Icon icon={icon} size={size - size / 2.25} color={ink} />
    </View>
  );
}

/** A person, by the first letter of their name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const backgroundColor = useColors().accentSoft;
  const disc = { width: size, height: size, borderRadius: size, backgroundColor };
  return (
    <View aria-hidden style={[disc, { justifyContent: 'center' }]}>
      <Text
        variant={size > 40 ? 'title' : 'headline'}
        color="accent"
        centred
        maxFontSizeMultiplier={1}
      >
        {/[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

/** A hazard type or business category, as its pin shows it on the map. */
export function SymbolDisc({ symbol, size = 40 }: { symbol: MapSymbol; size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 40 40">
        <Circle cx={12} cy={12} r={20} fill={symbol.color} />
        <Path
          d={symbol.glyph}
          fill="none"
          stroke="white"
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
