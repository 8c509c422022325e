import { Switch as NativeSwitch, View } from 'react-native';
import { useColors } from './useTheme';

/** The system's own switch, for show: the row around it takes the press. */
export function Switch({ isOn }: { isOn: boolean }) {
  const { accent, outline, onInverse } = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <NativeSwitch
        value={isOn}
        trackColor={{ true: accent, false: outline }}
        thumbColor={onInverse}
        ios_backgroundColor={outline}
      />
    </View>
  );
}
