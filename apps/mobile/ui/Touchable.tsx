import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { touch } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        { minWidth: touch.rest, minHeight: touch.rest },
        style,
        pressed && { opacity: 0.6 },
        rest.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
