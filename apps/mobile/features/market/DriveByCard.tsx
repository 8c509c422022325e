import IconX from '@tabler/icons-react-native/IconX';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Card, Column, IconButton, space, Text, Touchable } from '../../ui';
import { Thumbnail } from '../photos';
import { openItem, useFormatPrice } from './item';

/** What the driver passed. The drive holds it back until the car has stopped. */
export function DriveByCard() {
  const { driveBy } = useAccount().drive;
  const ids = useStore(driveBy.cards);
  const item = useStore(
    driveBy.log,
    ({ notices }) => notices.find((notice) => notice.item.id === ids[0])?.item,
  );
  const formatPrice = useFormatPrice();
  if (!item) return null;

  const open = () => {
    driveBy.dismiss(ids);
    if (ids.length === 1) openItem(item.id);
    else router.push('/inbox');
  };

  return (
    <Card overMap role="status" style={styles.card}>
      <Touchable onPress={open} style={styles.item}>
        <Thumbnail url={item.photoUrls[0]} size={64} />
        <Column grow>
          <Text variant="caption" color="muted">
            For sale nearby{ids.length > 1 && ` · and ${ids.length - 1} more`}
          </Text>
          <Text variant="headline" numberOfLines={1}>
            {item.title}
          </Text>
          <Text variant="detail">{formatPrice(item)}</Text>
        </Column>
      </Touchable>
      <IconButton
        label="Dismiss"
        icon={IconX}
        kind="neutral"
        driving
        onPress={() => driveBy.dismiss(ids)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
