import IconPackage from '@tabler/icons-react-native/IconPackage';
import { useEndpoint } from '../../runtime';
import { EmptyState, Loaded, RowList, Screen } from '../../ui';
import { ItemStateTag } from './item';
import { ItemRow } from './ItemRow';
import { SellButton } from './SellButton';

export function MyItemsScreen() {
  const query = useEndpoint('listMyItems', {});
  return (
    <Screen title="My items" layout="plain" actions={<SellButton />}>
      <Loaded query={query}>
        {({ items }) => (
          <RowList
            rows={items}
            renderRow={(item) => <ItemRow item={item} trailing={<ItemStateTag item={item} />} />}
            empty={
              <EmptyState
                icon={IconPackage}
                title="You have no items yet"
                message="List one, and drivers who pass by will hear of it."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
