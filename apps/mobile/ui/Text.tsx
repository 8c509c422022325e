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
/** What is read while driving is large to begin with, and must leave the road in view. */
export const DRIVING_TEXT_SCALE = 1.3;

export function typeStyle(variant: TextVariant): TextStyle {
  const { size, line, weight } = TYPE_SCALE[variant];
  return { fontSize: textSize(size), lineHeight: textSize(line), fontWeight: weight };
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
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[
        typeStyle(variant),
        { color: colors[color] },
        centred && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
