import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Field } from './Field';
import { Icon, type IconShape } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

interface ChipProps {
  label: string;
  icon?: IconShape;
  selected?: boolean;
  /** A toggle, one choice among several, or an action. */
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

export function Chip({ label, icon, selected = false, role = 'checkbox', onPress }: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'accent' : 'text';
  const look = selected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.chip, look]}>
        {icon && <Icon icon={icon} size={18} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

/** A form's field for one choice among more than `Segmented` has room for. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  error,
  onChange,
}: ChipChoiceProps<Value>) {
  return (
    <Field label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.choices}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  choices: { columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
