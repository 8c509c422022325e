import { keysOf } from '@driver-alert/core';
import { View } from 'react-native';
import { useSetting, type MapLayerName } from '../../runtime';
import { Chip, ChipStrip, space } from '../../ui';

const LABELS: Record<MapLayerName, string> = {
  hazards: 'Hazards',
  food: 'Food',
  businesses: 'Businesses',
  market: 'Marketplace',
};

export function LayerChips() {
  const [layers, setLayers] = useSetting('layers');
  return (
    <View
      role="group"
      aria-label="Map layers"
      style={{ marginLeft: -space.lg, marginRight: -space.md, marginVertical: -space.xs }}
    >
      <ChipStrip>
        {keysOf(LABELS).map((name) => (
          <Chip
            key={name}
            label={LABELS[name]}
            selected={layers[name]}
            overMap
            onPress={() => setLayers({ ...layers, [name]: !layers[name] })}
          />
        ))}
      </ChipStrip>
    </View>
  );
}
