import { businessFieldsSchema, type Business } from '@driver-alert/contract';
import { joinAtMidnight, splitAtMidnight } from '@driver-alert/core';
import { z } from 'zod';
import type { BusinessDraft } from '../../../runtime';
import { locationField } from '../../listings';

export const USUAL_OPENING = { open: '09:00', close: '17:00' };
const WEEKDAYS = [1, 2, 3, 4, 5];

const { name, category, isMobile, address } = businessFieldsSchema.shape;

export const businessForm = z
  .object({
    id: z.string(),
    photos: z.custom<BusinessDraft['photos']>(),
    name,
    category: category.nullable().pipe(category),
    isMobile,
    location: locationField('Choose where it is'),
    address,
    openings: z.custom<BusinessDraft['openings']>(),
  })
  .transform(({ location, openings, ...fields }) => ({
    ...fields,
    ...location,
    address: fields.isMobile ? '' : fields.address,
    hours: splitAtMidnight(openings),
  }));

export type BusinessValues = z.output<typeof businessForm>;

export const toDraft = ({ lat, lng, photoUrl, hours, ...business }: Business): BusinessDraft => ({
  id: business.id,
  name: business.name,
  category: business.category,
  isMobile: business.isMobile,
  location: { lat, lng },
  address: business.address,
  openings: joinAtMidnight(hours),
  photos: photoUrl === null ? [] : [{ url: photoUrl }],
});

/** It has no location at first: where the owner happens to be may well be their home. */
export const blankDraft = (id: string): BusinessDraft => ({
  id,
  name: '',
  category: null,
  isMobile: false,
  location: null,
  address: '',
  openings: WEEKDAYS.map((day) => ({ day, ...USUAL_OPENING })),
  photos: [],
});
