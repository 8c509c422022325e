import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { space, touch } from './theme';
import { Touchable } from './Touchable';

/** On a shorter screen, two rows of larger tiles would not fit under the maneuver and an alert. */
const TALL_DP = 760;
const DISC_DP = { short: 56, tall: 70 };

interface TileProps {
  label: string;
  disc: (sizeDp: number) => ReactNode;
  onPress: () => void;
}

/** One of a few things to choose from at a glance: a disc over a word or two. */
export function Tile({ label, disc, onPress }: TileProps) {
  const isShort = useWindowDimensions().height < TALL_DP;
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      {disc(isShort ? DISC_DP.short : DISC_DP.tall)}
      <Text variant="label" centred maxFontSizeMultiplier={isShort ? 1 : undefined}>
        {label}
      </Text>
    </Touchable>
  );
}

export const Tiles = ({ children }: { children: ReactNode }) => (
  <View style={styles.tiles}>{children}</View>
);

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: space.sm,
  },
  tile: { width: '25%', minHeight: touch.driving, alignItems: 'center', gap: space.xs },
});
