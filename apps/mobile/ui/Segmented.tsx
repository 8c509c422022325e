import { View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
import { themedStyles } from './useTheme';

/** Four choices still share a small phone's line. */
const MAX_LABEL_SCALE = 1.3;

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={chosen ? 'accent' : 'text'}
              centred
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.surface },
}));
