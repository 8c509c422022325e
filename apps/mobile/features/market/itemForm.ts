import { itemFieldsSchema, PHOTO_NEEDED, type Item } from '@driver-alert/contract';
import { priceToText, type LatLng } from '@driver-alert/core';
import { z } from 'zod';
import type { DraftPhoto, ItemDraft } from '../../runtime';
import { locationField } from '../listings';
import { priceField } from './price';

const { title, category, description } = itemFieldsSchema.shape;

export const itemForm = (currency: string, locale: string) =>
  z.object({
    id: z.string(),
    photos: z.array(z.custom<DraftPhoto>()).min(1, PHOTO_NEEDED),
    title,
    price: priceField(currency, locale),
    category: category.nullable().pipe(category),
    description,
    location: locationField('Choose a pickup location'),
  });

export type ItemValues = z.output<ReturnType<typeof itemForm>>;

export const blankDraft = (id: string, car: LatLng | null): ItemDraft => ({
  id,
  photos: [],
  title: '',
  price: '',
  category: null,
  description: '',
  location: car && { lat: car.lat, lng: car.lng },
});

export const toDraft = (item: Item, pickup: LatLng, locale: string): ItemDraft => ({
  id: item.id,
  photos: item.photoUrls.map((url) => ({ url })),
  title: item.title,
  price: priceToText(item.priceCents, item.currency, locale),
  category: item.category,
  description: item.description,
  location: pickup,
});
