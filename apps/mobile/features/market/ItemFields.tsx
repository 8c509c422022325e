import { MAX_ITEM_PHOTOS } from '@driver-alert/contract';
import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS } from '@driver-alert/core';
import type { Control } from 'react-hook-form';
import type { ItemDraft } from '../../runtime';
import { ChipChoice, FormTextField, Text, useFormField } from '../../ui';
import { PlaceField } from '../listings';
import { PhotoField } from '../photos';
import type { ItemValues } from './itemForm';

const CATEGORIES = ITEM_CATEGORIES.map((value) => ({ value, label: ITEM_CATEGORY_LABELS[value] }));

interface ItemFieldsProps {
  control: Control<ItemDraft, unknown, ItemValues>;
  currency: string;
}

export function ItemFields({ control, currency }: ItemFieldsProps) {
  return (
    <>
      <PhotoField limit={MAX_ITEM_PHOTOS} {...useFormField(control, 'photos')} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What are you selling?"
      />
      <FormTextField
        control={control}
        name="price"
        label="Price"
        hint="Enter 0 to give it away."
        inputMode="decimal"
        leading={<Text color="muted">{currency}</Text>}
      />
      <ChipChoice label="Category" options={CATEGORIES} {...useFormField(control, 'category')} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Size, age, condition"
        multiline
        style={{ minHeight: 112 }}
      />
      <PlaceField
        label="Pickup location"
        hint="Buyers see a pin some way off. The exact spot stays private until you send it."
        {...useFormField(control, 'location')}
      />
    </>
  );
}
