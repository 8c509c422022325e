import { LIMITS } from '@driver-alert/contract';
import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS, type ItemCategory } from '@driver-alert/core';
import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconPackage from '@tabler/icons-react-native/IconPackage';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconTag from '@tabler/icons-react-native/IconTag';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormatDistance, useUser } from '../../runtime';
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
import { defaultFilters, FilterSheet, type Filters } from './FilterSheet';
import { ItemGrid } from './ItemGrid';
import { SellButton } from './SellButton';

export function MarketScreen() {
  const formatDistance = useFormatDistance();
  const unfiltered = defaultFilters(useUser().units);
  const [keyword, setKeyword] = useState('');
  const [category, setCategory] = useState<ItemCategory>();
  const [filters, setFilters] = useState(unfiltered);

  const q = keyword.trim() || undefined;
  const hasPrice = (filters.minPriceCents ?? filters.maxPriceCents) !== undefined;
  const hasFilters = hasPrice || filters.radiusM !== unfiltered.radiusM;

  async function editFilters() {
    setFilters(
      (await presentSheet<Filters>((close) => <FilterSheet filters={filters} onClose={close} />)) ??
        filters,
    );
  }

  function clear() {
    setKeyword('');
    setCategory(undefined);
    setFilters(unfiltered);
  }

  const empty =
    hasFilters || q || category ? (
      <EmptyState icon={IconSearch} title="Nothing matches">
        <Button label="Show everything" kind="secondary" onPress={clear} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={IconTag}
        title="No items near you — list the first one"
        message="Selling is free, and so is buying."
      />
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
        <Chip
          role="button"
          label={`Within ${formatDistance(filters.radiusM)}${hasPrice ? ' · Price' : ''}`}
          icon={IconAdjustmentsHorizontal}
          selected={hasFilters}
          onPress={() => void editFilters()}
        />
        {ITEM_CATEGORIES.map((each) => (
          <Chip
            key={each}
            label={ITEM_CATEGORY_LABELS[each]}
            selected={each === category}
            onPress={() => setCategory(each === category ? undefined : each)}
          />
        ))}
      </ChipStrip>
      <ItemGrid search={{ ...filters, q, category }} empty={empty} />
    </Screen>
  );
}
