import { isMoving, SECOND_MS } from '@driver-alert/core';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useSetting, type MapLayerName } from '../../runtime';
import { floating, radius, Row, space, Text, themedStyles, Touchable } from '../../ui';

const LABELS: Record<MapLayerName, string> = {
  hazards: 'Hazards',
  food: 'Food',
  businesses: 'Businesses',
  market: 'Marketplace',
};

/** Long enough that the chips don't blink in stop-and-go traffic. */
const AT_REST_MS = 20 * SECOND_MS;

function useIsUnderWay(): boolean {
  const { drive, device } = useAccount();
  const moves = useStore(drive.car, (car) => car !== null && isMoving(car));
  const [hasMoved, setHasMoved] = useState(moves);
  if (moves && !hasMoved) setHasMoved(true);
  useEffect(() => {
    if (hasMoved && !moves) return device.clock.every(AT_REST_MS, () => setHasMoved(false));
  }, [device, hasMoved, moves]);
  return hasMoved;
}

function LayerChip({ name }: { name: MapLayerName }) {
  const styles = useStyles();
  const [layers, setLayers] = useSetting('layers');
  const isOn = layers[name];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => setLayers({ ...layers, [name]: !isOn })}
      style={styles.target}
    >
      <Row gap="xs" style={styles.chip}>
        <View style={[styles.lamp, isOn && styles.lit]} />
        <Text variant="caption" color={isOn ? 'text' : 'muted'}>
          {LABELS[name]}
        </Text>
      </Row>
    </Touchable>
  );
}

/** They are too small to touch while driving, so they then leave their room to the road. */
export function LayerChips() {
  const styles = useStyles();
  if (useIsUnderWay()) return null;
  // In pairs, so that where one line is too short no chip stands alone on the next.
  return (
    <Row wrap role="group" aria-label="Map layers" style={styles.chips}>
      <Row gap="xs" style={styles.pair}>
        <LayerChip name="hazards" />
        <LayerChip name="food" />
      </Row>
      <Row gap="xs" style={styles.pair}>
        <LayerChip name="businesses" />
        <LayerChip name="market" />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { columnGap: space.xs, marginVertical: -6, pointerEvents: 'box-none' },
  pair: { flexGrow: 1 },
  target: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    ...floating,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  lamp: {
    width: 8,
    height: 8,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.outline,
  },
  lit: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
