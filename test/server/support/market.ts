import { randomUUID } from 'node:crypto';
import { bboxAround, boxOfCells, cellsIn, movePoint } from '@driver-alert/core';
import sharp from 'sharp';
import { CENTRE } from './standIns';

let spots = 0;
/** A place that no other test of the file has used, in Testville's time zone. */
export const freshSpot = () => movePoint(CENTRE, ++spots * 12_000, 270);

export const picture = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const TINY_JPEG = await picture().jpeg().toBuffer();

export function photoForm(bytes = TINY_JPEG, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes]), 'photo.jpg');
  return form;
}

export const upload = async ({ call }, bytes?) =>
  (await call('uploadPhoto', { form: photoForm(bytes) })).url;

export const itemBody = async (seller, fields = {}) => ({
  id: randomUUID(),
  title: 'Oak desk',
  priceCents: 2500,
  currency: 'USD',
  category: 'furniture',
  description: '',
  photoUrls: fields.photoUrls ?? [await upload(seller)],
  ...CENTRE,
  ...fields,
});

export const sell = async (seller, fields = {}) =>
  (await seller.call('createItem', { body: await itemBody(seller, fields) })).item;

export const daily = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

export const businessBody = (fields = {}) => ({
  id: randomUUID(),
  name: 'Taco Wheels',
  category: 'food_truck',
  isMobile: true,
  address: '',
  hours: daily('09:00', '17:00'),
  photoUrl: null,
  ...CENTRE,
  ...fields,
});

export const listBusiness = async ({ call }, fields = {}) =>
  (await call('createBusiness', { body: businessBody(fields) })).business;

/** A request about one thing. */
export const on = ({ id }, body?) => ({ params: { id }, body });

export const itemsNear = async ({ call }, point, radiusM = 2000) =>
  (await call('listItems', { query: { bbox: bboxAround(point, radiusM) } })).items;

/** As the app asks. */
export const cellsAround = (point) => boxOfCells(cellsIn(bboxAround(point, 200)));

export const businessesNear = async ({ call }, point) =>
  (await call('listBusinesses', { query: { bbox: cellsAround(point) } })).businesses;

export const askAbout = async ({ call }, listing) => {
  const body = 'sellerId' in listing ? { itemId: listing.id } : { businessId: listing.id };
  return (await call('openConversation', { body })).conversation;
};

export const say = async ({ call }, thread, text = 'Still available?', fields = {}) =>
  (await call('sendMessage', on(thread, { id: randomUUID(), text, ...fields }))).message;

export const flag = ({ call }, targetType, { id }, reason = 'Spam') =>
  call('flag', { body: { id: randomUUID(), targetType, targetId: id, reason } });

export const moderate = async ({ call }, action, targetType, { id }, fields = {}) => {
  const body = { id: randomUUID(), action, targetType, targetId: id, ...fields };
  return (await call('moderate', { body })).case;
};

/** The same person, on the server that this number falls to. */
export const via = (person, index) => ({ ...person, call: person.via(index) });
