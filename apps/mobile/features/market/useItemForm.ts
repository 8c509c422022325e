import { itemFieldsSchema, PHOTO_NEEDED, pointSchema } from '@driver-alert/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, type ItemDraft } from '../../runtime';
import { priceField } from './price';

const drafted = <Field extends keyof ItemDraft>() => z.custom<ItemDraft[Field]>();

const itemForm = (currency: string, locale: string) =>
  itemFieldsSchema.pick({ title: true, description: true }).extend({
    id: z.string(),
    photos: drafted<'photos'>().refine((photos) => photos.length > 0, PHOTO_NEEDED),
    price: priceField(currency, locale),
    category: drafted<'category'>().pipe(itemFieldsSchema.shape.category),
    pickup: drafted<'pickup'>().pipe(z.object(pointSchema.shape, 'Choose a pickup location')),
  });

export type ItemFormValues = z.output<ReturnType<typeof itemForm>>;

/** A form that starts from its draft, if there is one, and writes each change to it. */
export function useItemForm(draftKey: string, untouched: ItemDraft, currency: string) {
  const { itemDrafts, device } = useAccount();
  const form = useForm<ItemDraft, unknown, ItemFormValues>({
    resolver: zodResolver(itemForm(currency, device.locale)),
    defaultValues: itemDrafts.store.getState()[draftKey] ?? untouched,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => itemDrafts.store.setState({ [draftKey]: values }),
      }),
    [subscribe, itemDrafts, draftKey],
  );
  return form;
}
