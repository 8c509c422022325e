import { MAP_PATHS } from '@driver-alert/contract';
import { Linking } from 'react-native';
import type { MapSourceProps, MapViewProps } from '../../device';
import { useAccount, useDevice, useTown } from '../../runtime';
import { radius, space, Text, themedStyles, useThemeName } from '../../ui';

export const OPENSTREETMAP_URL = 'https://www.openstreetmap.org/copyright';

/** The town's map in the current theme. */
export function TownMap(props: Omit<MapViewProps, 'styleUrl'>) {
  const { View } = useDevice().map;
  const styleUrl = useAccount().serverUrl + MAP_PATHS.style(useTown().regionId, useThemeName());
  // On a change of style, Android would put the sources back in no particular order.
  return <View key={styleUrl} styleUrl={styleUrl} {...props} />;
}

export function MapSource(props: MapSourceProps) {
  const { Source } = useDevice().map;
  return <Source {...props} />;
}

/** Belongs on every map, by the licence of its data. */
export function MapCredit() {
  const styles = useStyles();
  return (
    <Text
      role="link"
      color="muted"
      maxFontSizeMultiplier={1}
      onPress={() => void Linking.openURL(OPENSTREETMAP_URL)}
      style={styles.credit}
    >
      © OpenStreetMap
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  credit: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    fontSize: 11,
    lineHeight: 16,
    backgroundColor: `${colors.surface}CC`,
  },
}));
