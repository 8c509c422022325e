import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, radius, Row, space, themedStyles } from '../../ui';

/** One row of controls along the bottom edge. */
export function Bar(props: ViewProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + space.xs, space.md);
  return <Row {...props} gap="sm" style={[styles.bar, { paddingBottom }]} />;
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...floating,
    padding: space.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
}));
