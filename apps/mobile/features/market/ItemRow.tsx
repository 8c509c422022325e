import type { Item } from '@driver-alert/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { Thumbnail } from '../photos';
import { openItem, useFormatPrice } from './item';

export function ItemRow({ item, trailing }: { item: Item; trailing?: ReactNode }) {
  const formatPrice = useFormatPrice();
  return (
    <ListRow
      title={item.title}
      detail={formatPrice(item)}
      lines={2}
      leading={<Thumbnail url={item.photoUrls[0]} />}
      trailing={trailing}
      chevron={!trailing}
      onPress={() => openItem(item.id)}
    />
  );
}
