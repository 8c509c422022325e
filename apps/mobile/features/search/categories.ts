import IconBed from '@tabler/icons-react-native/IconBed';
import IconBuildingCommunity from '@tabler/icons-react-native/IconBuildingCommunity';
import IconBuildingHospital from '@tabler/icons-react-native/IconBuildingHospital';
import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconChargingPile from '@tabler/icons-react-native/IconChargingPile';
import IconCoffee from '@tabler/icons-react-native/IconCoffee';
import IconGasStation from '@tabler/icons-react-native/IconGasStation';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconParking from '@tabler/icons-react-native/IconParking';
import IconPill from '@tabler/icons-react-native/IconPill';
import IconRoad from '@tabler/icons-react-native/IconRoad';
import IconShoppingCart from '@tabler/icons-react-native/IconShoppingCart';
import IconToolsKitchen2 from '@tabler/icons-react-native/IconToolsKitchen2';
import type { IconShape } from '../../ui';

/** A `shortcut` is a word that the server takes for the kind, offered before anything is typed. */
const KINDS: { icon: IconShape; categories: string[]; shortcut?: string }[] = [
  { icon: IconGasStation, categories: ['fuel'], shortcut: 'Gas' },
  {
    icon: IconToolsKitchen2,
    categories: ['restaurant', 'fast_food', 'food_truck', 'food_court'],
    shortcut: 'Food',
  },
  { icon: IconParking, categories: ['parking'], shortcut: 'Parking' },
  { icon: IconCoffee, categories: ['cafe'], shortcut: 'Coffee' },
  { icon: IconShoppingCart, categories: ['supermarket', 'convenience'], shortcut: 'Groceries' },
  { icon: IconPill, categories: ['pharmacy'], shortcut: 'Pharmacy' },
  { icon: IconChargingPile, categories: ['charging_station'], shortcut: 'Charging' },
  { icon: IconBuildingHospital, categories: ['hospital', 'clinic'], shortcut: 'Hospital' },
  { icon: IconBed, categories: ['hotel', 'motel', 'hostel', 'guest_house'] },
  { icon: IconBuildingStore, categories: ['shop', 'service', 'mall'] },
  { icon: IconBuildingCommunity, categories: ['town', 'postal_code'] },
  { icon: IconRoad, categories: ['street', 'intersection', 'motorway_junction'] },
];

export const SHORTCUTS = KINDS.flatMap(({ icon, shortcut }) =>
  shortcut === undefined ? [] : { icon, word: shortcut },
);

export const iconOfCategory = (category: string): IconShape =>
  KINDS.find(({ categories }) => categories.includes(category))?.icon ?? IconMapPin;
