import { randomUUID } from 'node:crypto';
import { DAY_NAMES, splitAtMidnight, type BusinessCategory } from '@driver-alert/core';
import type { Demo } from '../content';
import { foodTruck, shopFront } from './businessPictures';
import { besideDrive, unlessRefused, uploadPicture, type Roadside } from './listing';

interface DemoBusiness {
  owner: string;
  name: string;
  category: BusinessCategory;
  daily: [open: string, close: string];
  picture: string;
  at: Roadside;
  servingNow?: boolean;
}

const SHOPS: DemoBusiness[] = [
  {
    owner: 'Lucía',
    name: 'Café del Sol',
    category: 'restaurant',
    daily: ['07:00', '20:00'],
    picture: shopFront('restaurant', '#B5452E'),
    at: [40, 240],
    servingNow: true,
  },
  {
    owner: 'Mateo',
    name: 'La Parrilla de Mateo',
    category: 'restaurant',
    daily: ['19:00', '02:00'],
    picture: shopFront('restaurant', '#3B2F4F'),
    at: [600, -40],
  },
  {
    owner: 'Sofía',
    name: 'Page One Books',
    category: 'shop',
    daily: ['10:00', '19:00'],
    picture: shopFront('shop', '#2F7464'),
    at: [110, -45],
  },
  {
    owner: 'Carla',
    name: 'Quick Fix Cycles',
    category: 'service',
    daily: ['09:00', '18:00'],
    picture: shopFront('service', '#2C5C9C'),
    at: [1100, 40],
  },
  // It stays parked until Diego signs in and shares his own location.
  {
    owner: 'Diego',
    name: "Diego's Tacos",
    category: 'food_truck',
    daily: ['11:00', '23:00'],
    picture: foodTruck('#F4B72E'),
    at: [20, -170],
  },
];

/** Lists a business, unless its owner has one from the last time. */
export async function placeBusiness(
  demo: Demo,
  { owner, daily, picture, at, servingNow, ...words }: DemoBusiness,
) {
  const { call } = await demo.signIn(owner);
  const { business } = await call('getMyBusiness', {});
  if (business) return { call, id: business.id };

  const [id, point, [open, close]] = [randomUUID(), besideDrive(demo, at), daily];
  const isMobile = words.category === 'food_truck';
  const { place } = await call('describePoint', { query: point });
  const address = isMobile ? '' : (place?.name ?? '');
  const hours = splitAtMidnight(DAY_NAMES.map((_, day) => ({ day, open, close })));
  const photoUrl = await uploadPicture(call, picture);
  await call('createBusiness', {
    body: { ...words, ...point, id, isMobile, address, hours, photoUrl },
  });
  await call('updateBusiness', { params: { id }, body: { servingNow } });
  return { call, id };
}

export async function placeShops(demo: Demo): Promise<void> {
  await Promise.all(SHOPS.map((shop) => placeBusiness(demo, shop).catch(unlessRefused)));
}
