import { View } from 'react-native';
import { radius } from './theme';
import { themedStyles } from './useTheme';

/** Drawn, since the browser's is an input, which may not stand inside the row that takes the press. */
export function Switch({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 51, padding: 2, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.onInverse },
}));
