import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[gap && { gap: space[gap] }, grow && { flex: 1 }, style]} />;
}

/** Side by side, centred on one line, or on several with `wrap`. */
export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...rest}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
