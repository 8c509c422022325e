import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, touch } from './theme';
import { Touchable } from './Touchable';

export const TILE_DISC_DP = 56;

/** One of a few things to choose from at a glance: a disc over a word or two. */
export function Tile(props: { label: string; onPress: () => void; children: ReactNode }) {
  return (
    <Touchable onPress={props.onPress} style={styles.tile}>
      {props.children}
      <Text variant="label" centred>
        {props.label}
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
