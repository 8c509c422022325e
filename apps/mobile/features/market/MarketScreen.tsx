import { LIMITS } from '@driver-alert/contract';
import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS, type ItemCategory } from '@driver-alert/core';
import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconPackage from '@tabler/icons-react-native/IconPackage';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconTag from '@tabler/icons-react-native/IconTag';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormatDistance, useTown, useUser, USUAL_RADIUS_M } from '../../runtime';
import {
  Button,
  Chip,
  ChipStrip,
  Column,
  EmptyState,
  IconButton,
  presentSheet,
  Screen,
  SearchField,
  space,
} from '../../ui';
import { FilterSheet, type Filters } from './FilterSheet';
import { useFormatPrice } from './item';
import { ItemGrid } from './ItemGrid';
import { sell, SellButton } from './SellButton';

function FilterChips({ filters, onPress }: { filters: Filters; onPress: () => void }) {
  const { currency } = useTown();
  const { units } = useUser();
  const formatDistance = useFormatDistance();
  const formatPrice = useFormatPrice();
  const [lowest, highest] = [filters.minPriceCents, filters.maxPriceCents].map((priceCents) =>
    priceCents === undefined ? undefined : formatPrice({ priceCents, currency }),
  );
  const bound = lowest ? `From ${lowest}` : highest && `Up to ${highest}`;
  const prices = lowest && highest ? `${lowest} – ${highest}` : bound;
  return (
    <>
      <Chip
        role="button"
        label={`Within ${formatDistance(filters.radiusM ?? USUAL_RADIUS_M[units])}`}
        icon={IconAdjustmentsHorizontal}
        selected={filters.radiusM !== undefined}
        onPress={onPress}
      />
      <Chip
        role="button"
        label={(filters.maxPriceCents === 0 ? highest : prices) ?? 'Price'}
        selected={prices !== undefined}
        onPress={onPress}
      />
    </>
  );
}

export function MarketScreen() {
  const [keyword, setKeyword] = useState('');
  const [category, setCategory] = useState<ItemCategory>();
  const [filters, setFilters] = useState<Filters>({});

  const search = { ...filters, q: keyword.trim() || undefined, category };
  const isNarrowed = Object.values(search).some((value) => value !== undefined);

  async function editFilters() {
    setFilters(
      (await presentSheet<Filters>((close) => <FilterSheet filters={filters} onClose={close} />)) ??
        filters,
    );
  }

  function clear() {
    setKeyword('');
    setCategory(undefined);
    setFilters({});
  }

  const empty = isNarrowed ? (
    <EmptyState icon={IconSearch} title="Nothing matches">
      <Button label="Show everything" kind="secondary" onPress={clear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={IconTag}
      title="No items near you — list the first one"
      message="Selling is free, and so is buying."
    >
      <Button label="Sell an item" kind="secondary" onPress={sell} />
    </EmptyState>
  );

  return (
    <Screen
      title="Marketplace"
      layout="plain"
      actions={
        <>
          <IconButton
            label="My items"
            icon={IconPackage}
            onPress={() => router.push('/my-items')}
          />
          <SellButton />
        </>
      }
    >
      <Column style={{ paddingHorizontal: space.lg }}>
        <SearchField
          label="Search items"
          maxLength={LIMITS.queryLength}
          value={keyword}
          onChangeText={setKeyword}
        />
      </Column>
      <ChipStrip>
        <FilterChips filters={filters} onPress={() => void editFilters()} />
        {ITEM_CATEGORIES.map((each) => (
          <Chip
            key={each}
            label={ITEM_CATEGORY_LABELS[each]}
            selected={each === category}
            onPress={() => setCategory(each === category ? undefined : each)}
          />
        ))}
      </ChipStrip>
      <ItemGrid search={search} empty={empty} />
    </Screen>
  );
}
