import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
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
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="muted" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

interface RowListProps<Entry> {
  rows: readonly Entry[];
  renderRow: (row: Entry) => ReactElement;
  empty: ReactElement;
}

/** Fills a `plain` screen with rows, however many. */
export function RowList<Entry extends { id: string }>({
  rows,
  renderRow,
  empty,
}: RowListProps<Entry>) {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={empty}
      contentContainerStyle={{ flexGrow: 1 }}
    />
  );
}

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconShape;
  /** In place of the icon: a disc or a photo. */
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
  /** Cuts the title and the detail short, each after this many lines. */
  lines?: number;
}

function RowContent({ title, detail, icon, leading, trailing, danger, lines }: RowContentProps) {
  return (
    <>
      {icon ? <Icon icon={icon} color={danger ? 'danger' : 'accent'} /> : leading}
      <Column grow>
        <Text color={danger ? 'danger' : 'text'} numberOfLines={lines}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" color="muted" numberOfLines={lines}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Shows that the row opens another screen. */
  chevron?: boolean;
}

export function ListRow({ onPress, chevron, ...content }: ListRowProps) {
  const styles = useStyles();
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {chevron && <Icon icon={IconChevronRight} size={20} color="outline" />}
    </Touchable>
  );
}

/** A row that holds a control of its own, such as `Segmented`, under its title. */
export function ControlRow({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Column grow gap="sm">
        {title !== undefined && <Text>{title}</Text>}
        {children}
      </Column>
    </View>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'detail' | 'icon' | 'leading'> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, disabled, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  aside: { paddingHorizontal: space.lg },
  card: { borderRadius: radius.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  // Each row draws the line under it; this pushes the last one out of the card.
  rows: { marginBottom: -StyleSheet.hairlineWidth },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  track: { width: 51, padding: 2, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.onInverse },
}));
