import { createContext, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { textSize } from './textSize';
import { TYPE_SCALE, type ColorName, type TextVariant } from './theme';
import { useColors } from './useTheme';

/** Twice the size, as WCAG asks. Past that the map would be all labels. */
export const MAX_TEXT_SCALE = 2;
const DRIVING_GROWTH_DP = 3;

/** Text that is read while driving is large to begin with. It grows little, to leave the road in view. */
export const DrivingText = createContext(false);

/** How far the text inside may grow, where it shares one line with buttons. */
export const MaxTextScale = createContext(MAX_TEXT_SCALE);

export function typeStyle(variant: TextVariant, maxScale = MAX_TEXT_SCALE): TextStyle {
  const { size, line, weight } = TYPE_SCALE[variant];
  return {
    fontSize: textSize(size, maxScale),
    lineHeight: textSize(line, maxScale),
    fontWeight: weight,
  };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
  /** For figures that change in place, so that they don't jitter. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centred,
  tabular,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  const usualMax = use(DrivingText)
    ? 1 + DRIVING_GROWTH_DP / TYPE_SCALE[variant].size
    : use(MaxTextScale);
  const maxScale = maxFontSizeMultiplier ?? usualMax;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[
        typeStyle(variant, maxScale),
        { color: colors[color] },
        centred && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
