import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row } from './Stack';
import { CountBadge } from './Tag';
import { Text } from './Text';
import { floating, radius, space, TONES, touch, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useColors } from './useTheme';

const KINDS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: TONES.accent,
  neutral: { ink: 'text', ground: 'fill' },
  danger: TONES.danger,
  success: TONES.success,
  /** Over the map. */
  floating: { ink: 'text', ground: 'raised' },
  plain: { ink: 'accent', ground: null },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName | null }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconShape;
  kind?: keyof typeof KINDS;
  /** For whatever is touched while driving. */
  driving?: boolean;
}

function useGround(kind: keyof typeof KINDS) {
  const colors = useColors();
  const { ground } = KINDS[kind];
  return [ground && { backgroundColor: colors[ground] }, kind === 'floating' && floating];
}

export function Button({
  label,
  icon,
  kind = 'primary',
  driving,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps & { busy?: boolean }) {
  const colors = useColors();
  const ground = useGround(kind);
  const { ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled === true || busy}
      style={[styles.button, driving && styles.driving, ground, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={driving ? 28 : 20} />
      )}
      <Text variant={driving ? 'title' : 'headline'} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons that share a line's width, and go one above the other where they don't fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="sm" wrap>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </Row>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconShape;
  unreadCount?: number;
}

/** A round button whose `label` is read out and not shown. */
export function IconButton({
  label,
  icon,
  kind = 'plain',
  driving,
  unreadCount = 0,
  style,
  ...rest
}: IconButtonProps) {
  const ground = useGround(kind);
  const size = driving ? touch.driving : touch.rest;
  return (
    <Touchable
      {...rest}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      style={[styles.round, { width: size, height: size }, ground, style]}
    >
      <Icon icon={icon} color={KINDS[kind].ink} size={driving ? 30 : 24} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  driving: { minHeight: touch.driving, minWidth: touch.driving, paddingHorizontal: space.xl },
  label: { flexShrink: 1 },
  share: { flexGrow: 1, flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: -2, right: -2 },
});
