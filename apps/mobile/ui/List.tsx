import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './Stack';
import { Switch } from './Switch';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { themedStyles } from './useTheme';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows. */
export function Section({ title, footnote, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {children}
        <View style={styles.lastLine} />
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="muted" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

interface RowFrameProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** A disc or a photo. The line under the row starts after it. */
  leading?: ReactNode;
  children: ReactNode;
}

function RowFrame({ leading, children, ...touchable }: RowFrameProps) {
  const styles = useStyles();
  const content = (
    <Row gap="md" style={styles.row}>
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <Row grow gap="sm" style={styles.ruled}>
        {children}
      </Row>
    </Row>
  );
  return touchable.onPress ? <Touchable {...touchable}>{content}</Touchable> : content;
}

interface ListRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  /** At the end of the title's line, or under it where there is no room. */
  value?: string;
  detail?: string;
  /** In place of `leading`. */
  icon?: IconShape;
  trailing?: ReactNode;
  danger?: boolean;
  /** Cuts the title and the detail short, each after this many lines. */
  lines?: number;
  /** Shows that the row opens another screen. */
  chevron?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, value, detail, icon, leading, trailing, danger, lines, chevron, ...frame } = props;
  const styles = useStyles();
  return (
    <RowFrame
      {...frame}
      leading={icon ? <Icon icon={icon} color={danger ? 'danger' : 'accent'} /> : leading}
    >
      <Column grow>
        <Row wrap style={styles.titleLine}>
          <Text color={danger ? 'danger' : 'text'} numberOfLines={lines} style={styles.shrinks}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="muted" style={styles.shrinks}>
              {value}
            </Text>
          )}
        </Row>
        {!!detail && (
          <Text variant="detail" color="muted" numberOfLines={lines}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
      {chevron && frame.onPress && <Icon icon={IconChevronRight} size={20} color="outline" />}
    </RowFrame>
  );
}

/** A row that holds a control of its own, such as `Segmented`, under its title. */
export function ControlRow({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <RowFrame>
      <Column grow gap="sm">
        {title !== undefined && <Text>{title}</Text>}
        {children}
      </Column>
    </RowFrame>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      trailing={<Switch isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

interface NewsRowProps extends Pick<RowFrameProps, 'leading' | 'onPress'> {
  title: string;
  age: string;
  subject?: string;
  text: string;
  /** Set while it is unread. */
  badge?: ReactNode;
  /** For words that can be read nowhere else. Others are cut short. */
  isWhole?: boolean;
}

/** Who wrote what, and when. */
export function NewsRow({ title, age, subject, text, badge, isWhole, ...frame }: NewsRowProps) {
  const styles = useStyles();
  const lines = subject === undefined ? 2 : 1;
  const cut = { numberOfLines: isWhole ? undefined : lines, style: styles.shrinks };
  return (
    <RowFrame {...frame}>
      <Column grow>
        <Row style={[styles.titleLine, styles.onBaseline]}>
          <Text variant="headline" {...cut}>
            {title}
          </Text>
          <Text variant="caption" color={badge ? 'accent' : 'muted'} style={styles.whole}>
            {age}
          </Text>
        </Row>
        {subject !== undefined && (
          <Text variant="detail" {...cut}>
            {subject}
          </Text>
        )}
        <Row style={styles.titleLine}>
          <Text variant="detail" color={badge ? 'text' : 'muted'} {...cut}>
            {text}
          </Text>
          {badge}
        </Row>
      </Column>
    </RowFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  aside: { paddingHorizontal: space.lg },
  card: { borderRadius: radius.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  // Each row draws the line under it; this covers the last one.
  lastLine: { height: 1, marginTop: -1, backgroundColor: colors.surface },
  row: { paddingLeft: space.lg },
  leading: { paddingVertical: space.sm },
  ruled: {
    alignSelf: 'stretch',
    minHeight: 52,
    paddingRight: space.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  titleLine: { justifyContent: 'space-between', columnGap: space.sm },
  onBaseline: { alignItems: 'baseline' },
  whole: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
}));
