import { MAX_ITEM_PHOTOS } from '@driver-alert/contract';
import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS } from '@driver-alert/core';
import { Controller, type Control } from 'react-hook-form';
import type { ItemDraft } from '../../runtime';
import { ChipChoice, FormTextField, Text } from '../../ui';
import { PhotoField } from '../photos';
import { PickupField } from './PickupField';
import type { ItemFormValues } from './useItemForm';

const CATEGORIES = ITEM_CATEGORIES.map((value) => ({ value, label: ITEM_CATEGORY_LABELS[value] }));

interface ItemFieldsProps {
  control: Control<ItemDraft, unknown, ItemFormValues>;
  currency: string;
}

export function ItemFields({ control, currency }: ItemFieldsProps) {
  return (
    <>
      <Controller
        control={control}
        name="photos"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PhotoField
            photos={value}
            limit={MAX_ITEM_PHOTOS}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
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
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <ChipChoice
            label="Category"
            options={CATEGORIES}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Size, age, condition"
        multiline
        style={{ minHeight: 112 }}
      />
      <Controller
        control={control}
        name="pickup"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PickupField point={value} error={error?.message} onChange={onChange} />
        )}
      />
    </>
  );
}
