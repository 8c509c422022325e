import { businessFieldsSchema, pointSchema, type Business } from '@driver-alert/contract';
import { joinAtMidnight, splitAtMidnight } from '@driver-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, type BusinessDraft } from '../../../runtime';

export const USUAL_OPENING = { open: '09:00', close: '17:00' };
const WEEKDAYS = [1, 2, 3, 4, 5];

const { name, category, isMobile, address } = businessFieldsSchema.shape;

const formSchema = z
  .object({
    id: z.string(),
    photos: z.custom<BusinessDraft['photos']>(),
    name,
    category: category.nullable().pipe(category),
    isMobile,
    point: pointSchema.nullable().pipe(z.object(pointSchema.shape, 'Choose where it is')),
    address,
    openings: z.custom<BusinessDraft['openings']>(),
  })
  .transform(({ point, openings, ...fields }) => ({
    ...fields,
    ...point,
    address: fields.isMobile ? '' : fields.address,
    hours: splitAtMidnight(openings),
  }));

export type BusinessValues = z.output<typeof formSchema>;
export type BusinessForm = ReturnType<typeof useBusinessForm>;

const toDraft = ({ lat, lng, photoUrl, hours, ...business }: Business): BusinessDraft => ({
  id: business.id,
  photos: photoUrl === null ? [] : [{ url: photoUrl }],
  name: business.name,
  category: business.category,
  isMobile: business.isMobile,
  point: { lat, lng },
  address: business.address,
  openings: joinAtMidnight(hours),
});

/** It has no point at first: where the owner happens to be may well be their home. */
const blankDraft = (id: string): BusinessDraft => ({
  id,
  photos: [],
  name: '',
  category: null,
  isMobile: false,
  point: null,
  address: '',
  openings: WEEKDAYS.map((day) => ({ day, ...USUAL_OPENING })),
});

/** A form that starts from its draft, if there is one, and writes each change to it. */
export function useBusinessForm(business: Business | null) {
  const {
    businessDraft: { store },
    device,
  } = useAccount();
  const form = useForm<BusinessDraft, unknown, BusinessValues>({
    resolver: zodResolver(formSchema),
    defaultValues:
      store.getState().draft ?? (business ? toDraft(business) : blankDraft(device.newId())),
  });
  const { subscribe } = form;
  useEffect(() => {
    const callback = ({ values }: { values: BusinessDraft }) => store.setState({ draft: values });
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, store]);
  return form;
}
