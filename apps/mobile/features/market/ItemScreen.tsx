import { isRefusal, type Item } from '@driver-alert/contract';
import {
  distanceBetweenM,
  formatAge,
  ITEM_CATEGORY_LABELS,
  PIN_MAX_OFFSET_M,
  PIN_REUSE_M,
  SECOND_MS,
} from '@driver-alert/core';
import IconTagOff from '@tabler/icons-react-native/IconTagOff';
import IconUser from '@tabler/icons-react-native/IconUser';
import { useLocalSearchParams } from 'expo-router';
import {
  useAccount,
  useEndpoint,
  useFormatDistance,
  useHere,
  useNowMs,
  useUser,
} from '../../runtime';
import {
  Banner,
  Column,
  EmptyState,
  IconDisc,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
} from '../../ui';
import { MapPreview } from '../map';
import { Gallery } from './Gallery';
import { ItemStateTag, useFormatPrice, useItemState } from './item';
import { BuyerButtons, DeleteItemRow, FlagItemRow, SellerButtons } from './ItemActions';

/** For an item that lies beyond the map's cells, of which nothing is pushed. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

function ItemDetails({ item, isOwn }: { item: Item; isOwn: boolean }) {
  const formatPrice = useFormatPrice();
  const state = useItemState(item);
  const distance = useFormatDistance()(distanceBetweenM(useHere(), item));
  const age = formatAge(useNowMs() - Date.parse(item.createdAt));
  return (
    <>
      {(state === 'hidden' || state === 'removed') && (
        <Banner tone="warning" text={`A moderator has ${state} this item. Buyers can't see it.`} />
      )}
      <Column gap="lg">
        <Gallery urls={item.photoUrls} title={item.title} />
        <Column gap="xs">
          <Row gap="md" wrap>
            <Text variant="display">{formatPrice(item)}</Text>
            {state !== 'active' && <ItemStateTag item={item} />}
          </Row>
          <Text variant="title" role="heading" aria-level={2}>
            {item.title}
          </Text>
          <Text variant="detail" color="muted">
            {ITEM_CATEGORY_LABELS[item.category]} · {distance} away · {age}
          </Text>
        </Column>
        {item.description !== '' && <Text selectable>{item.description}</Text>}
      </Column>
      <Column gap="sm">
        <MapPreview
          label="Roughly where the item is"
          point={item}
          radiusM={PIN_MAX_OFFSET_M + PIN_REUSE_M}
        />
        <Text variant="caption" color="muted">
          The pin is approximate. {isOwn ? 'You' : 'The seller'} can send the exact pickup point in
          a message.
        </Text>
      </Column>
      <Section footnote="There are no fees. Payment is arranged between buyer and seller.">
        <ListRow
          title={item.sellerName}
          detail={isOwn ? 'You' : 'Seller'}
          leading={<IconDisc icon={IconUser} />}
        />
        {isOwn ? <DeleteItemRow item={item} /> : <FlagItemRow item={item} />}
      </Section>
    </>
  );
}

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { nearby } = useAccount();
  const userId = useUser().id;
  const query = useEndpoint(
    'getItem',
    { params: { id } },
    {
      refetchInterval: REFETCH_INTERVAL_MS,
      // The map's copy shows at once, and with no connection.
      initialData() {
        const item = nearby.items.getState().things.find((each) => each.id === id);
        return item && { item };
      },
    },
  );

  if (isRefusal(query.error, 'not_found')) {
    return (
      <Screen title="Item">
        <EmptyState icon={IconTagOff} title="This item is no longer listed" />
      </Screen>
    );
  }

  const item = query.data?.item;
  const isOwn = item?.sellerId === userId;
  const footer = isOwn
    ? item.state !== 'removed' && <SellerButtons item={item} />
    : item?.state === 'active' && <BuyerButtons item={item} />;
  return (
    <Screen title="Item" footer={footer}>
      <Loaded query={query}>{(reply) => <ItemDetails item={reply.item} isOwn={isOwn} />}</Loaded>
    </Screen>
  );
}
