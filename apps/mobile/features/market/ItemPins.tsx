import { MAP_IMAGES, type Item } from '@driver-alert/contract';
import { counted } from '@driver-alert/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSetting } from '../../runtime';
import { PALETTES, Sheet, SheetRows } from '../../ui';
import { closeMapSheet, LABEL_FONT, openMapSheet, Pins, type PinLook } from '../map';
import { openItem, useFormatPrice } from './item';
import { ItemRow } from './ItemRow';

const PRICE_TAG: PinLook = {
  layout: {
    'icon-image': MAP_IMAGES.priceTag,
    'icon-text-fit': 'both',
    'icon-allow-overlap': true,
    'text-field': ['get', 'price'],
    'text-font': LABEL_FONT,
    'text-size': 13,
    'text-allow-overlap': true,
  },
  // The tag is white by night too.
  paint: { 'text-color': PALETTES.day.text },
};

/** The Marketplace layer. */
export function ItemPins() {
  const [{ market: isShown }] = useSetting('layers');
  const { drive, nearby } = useAccount();
  const items = useStore(nearby.items, ({ things }) => things);
  const formatPrice = useFormatPrice();
  const spots = useMemo(() => bySpot(isShown ? items : []), [items, isShown]);

  const pins = useMemo(
    () =>
      spots.map(([first, ...others]) => ({
        id: first.id,
        lat: first.lat,
        lng: first.lng,
        price: formatPrice(first) + (others.length > 0 ? ` +${others.length}` : ''),
      })),
    [spots, formatPrice],
  );

  function open(id: string) {
    const spot = spots.find(([first]) => first.id === id) ?? [];
    // On a trip, a brush of the finger must not put a whole screen over the road.
    if (spot.length === 1 && !drive.trip.getState().isOn) openItem(id);
    else if (spot.length > 0) {
      openMapSheet(
        <Sheet title={`${counted(spot.length, 'item')} here`} onClose={closeMapSheet}>
          <SheetRows>
            {spot.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </SheetRows>
        </Sheet>,
      );
    }
  }

  return (
    <Pins
      id="items"
      pins={pins}
      look={PRICE_TAG}
      clusterColor={PALETTES.day.muted}
      onPress={open}
    />
  );
}

/** A seller's items at one pickup point share their pin. */
function bySpot(items: readonly Item[]) {
  const spots = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = `${item.lat},${item.lng}`;
    spots.set(key, [item, ...(spots.get(key) ?? [])]);
  }
  return [...spots.values()];
}
