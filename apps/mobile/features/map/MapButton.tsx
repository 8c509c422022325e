import {
  floating,
  Icon,
  radius,
  space,
  Text,
  themedStyles,
  touch,
  Touchable,
  type ColorName,
  type IconShape,
  type TouchableProps,
} from '../../ui';

interface MapButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconShape;
  color: ColorName;
}

/** A control on the map whose icon needs its word. */
export function MapButton({ label, icon, color, ...rest }: MapButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.button, rest['aria-checked'] && styles.on]}>
      <Icon icon={icon} size={28} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...floating,
    minWidth: touch.driving,
    minHeight: touch.driving,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
  },
  on: { backgroundColor: colors.successSoft },
}));
