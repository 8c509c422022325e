import IconSearch from '@tabler/icons-react-native/IconSearch';
import { router } from 'expo-router';
import { floating, Icon, radius, space, Text, themedStyles, Touchable } from '../../ui';

export function SearchPill() {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push('/search')} style={styles.pill}>
      <Icon icon={IconSearch} color="accent" />
      <Text variant="headline" color="muted">
        Where to?
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    ...floating,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
}));
