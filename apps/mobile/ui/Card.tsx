import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { floating, radius, space, TONES, touch, type Tone } from './theme';
import { useAnnounced } from './useAnnounced';
import { themedStyles, useColors } from './useTheme';

export function Card({ overMap, style, ...rest }: ViewProps & { overMap?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, overMap && styles.overMap, style]} />;
}

interface BannerProps {
  text: string;
  icon?: IconShape;
  tone?: Tone;
  overMap?: boolean;
  /** Buttons at its end. */
  children?: ReactNode;
}

/** A line about the state of things, which stays while that state does. */
export function Banner({ text, icon, tone = 'neutral', overMap, children }: BannerProps) {
  const styles = useStyles();
  const { ink, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  useAnnounced(tone === 'danger' ? text : undefined);
  return (
    <Row
      gap="sm"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, overMap && floating]}
    >
      {icon && <Icon icon={icon} size={20} color={ink} />}
      <Text variant="label" color={ink} style={styles.bannerText}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  overMap: { ...floating, backgroundColor: colors.raised },
  banner: { minHeight: touch.rest, paddingHorizontal: space.md, borderRadius: radius.md },
  bannerText: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
}));
