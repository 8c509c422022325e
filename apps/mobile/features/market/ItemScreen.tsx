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
  Avatar,
  Banner,
  Column,
  EmptyState,
  ListRow,
  NotLoaded,
  OutdatedNote,
  Row,
  Screen,
  Section,
  Text,
} from '../../ui';
import { UnsavedNote } from '../listings';
import { MapPreview } from '../map';
import { Gallery } from '../photos';
import { ItemStateTag, useFormatPrice, useItemState } from './item';
import { BuyerButtons, DeleteItemRow, FlagItemRow, SellerButtons } from './ItemActions';

/** For an item that lies beyond the map's cells, of which nothing is pushed. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

function ItemDetails({ item, isOwn }: { item: Item; isOwn: boolean }) {
  const { drafts } = useAccount();
  const formatPrice = useFormatPrice();
  const state = useItemState(item);
  const distance = useFormatDistance()(distanceBetweenM(useHere(), item));
  const age = formatAge(useNowMs() - Date.parse(item.createdAt));
  return (
    <>
      {(state === 'hidden' || state === 'removed') && (
        <Banner tone="warning" text={`A moderator has ${state} this item. Buyers can't see it.`} />
      )}
      <UnsavedNote shelf={drafts.items} listingId={item.id} />
      <Column gap="md">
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
      <Section footnote="There are no fees. Payment is arranged between buyer and seller.">
        <ListRow
          title={item.sellerName}
          detail={isOwn ? 'You' : 'Seller'}
          leading={<Avatar name={item.sellerName} />}
        />
      </Section>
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
      <Section>{isOwn ? <DeleteItemRow item={item} /> : <FlagItemRow item={item} />}</Section>
    </>
  );
}

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { market } = useAccount();
  const userId = useUser().id;
  const query = useEndpoint(
    'getItem',
    { params: { id } },
    {
      refetchInterval: REFETCH_INTERVAL_MS,
      initialData() {
        const item = market.knownItem(id);
        return item && { item };
      },
    },
  );

  const isGone = isRefusal(query.error, 'not_found');
  if (isGone || !query.data) {
    return (
      <Screen title="Item">
        {isGone ? (
          <EmptyState icon={IconTagOff} title="This item is no longer listed" />
        ) : (
          <NotLoaded query={query} />
        )}
      </Screen>
    );
  }

  const { item } = query.data;
  const isOwn = item.sellerId === userId;
  const footer = isOwn
    ? item.state !== 'removed' && <SellerButtons item={item} />
    : item.state === 'active' && <BuyerButtons item={item} />;
  return (
    <Screen
      title={item.title}
      cover={<Gallery urls={item.photoUrls} title={item.title} />}
      footer={footer}
    >
      <OutdatedNote query={query} />
      <ItemDetails item={item} isOwn={isOwn} />
    </Screen>
  );
}
