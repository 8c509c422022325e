import type { Place } from '@driver-alert/contract';
import { BUSINESS_CATEGORIES, BUSINESS_KINDS, type LatLng } from '@driver-alert/core';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAccount, type BusinessDraft } from '../../../runtime';
import { ChipChoice, Field, FormTextField, Segmented, useFormField } from '../../../ui';
import { PlaceField } from '../../listings';
import { PhotoField } from '../../photos';
import type { BusinessValues } from './businessForm';
import { HoursField } from './HoursField';

const CATEGORIES = BUSINESS_CATEGORIES.map((value) => ({
  value,
  label: BUSINESS_KINDS[value].label,
}));
const MOBILITY = [
  { value: false, label: 'Fixed' },
  { value: true, label: 'Mobile' },
];

/** A named place stands for where it is, and may be the business's neighbour. */
const addressOf = ({ category, name, detail }: Place) =>
  ['address', 'street', 'intersection'].includes(category) ? name : detail;

interface BusinessFieldsProps {
  form: UseFormReturn<BusinessDraft, unknown, BusinessValues>;
  isNew: boolean;
  isTracked: boolean;
}

export function BusinessFields({ form, isNew, isTracked }: BusinessFieldsProps) {
  const { control, getValues, setValue } = form;
  const { api } = useAccount();
  const category = useFormField(control, 'category');
  const location = useFormField(control, 'location');
  const { value: isMobile, onChange: setIsMobile } = useFormField(control, 'isMobile');
  const [isMobilityChosen, setIsMobilityChosen] = useState(!isNew);

  /** A pin fills in only a blank address. After that it just moves the marker to the right door. */
  async function place(point: LatLng, found?: Place) {
    location.onChange(point);
    const near = found ?? (await api('describePoint', { query: point }).catch(() => null))?.place;
    if (near && (found || getValues('address') === '')) setValue('address', addressOf(near));
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChipChoice
        label="Category"
        options={CATEGORIES}
        {...category}
        onChange={(chosen) => {
          category.onChange(chosen);
          if (!isMobilityChosen) setIsMobile(chosen === 'food_truck');
        }}
      />
      <Field
        label="Fixed or mobile"
        hint={isMobile ? 'Its marker follows you while you share your live location.' : undefined}
      >
        <Segmented
          label="Fixed or mobile"
          options={MOBILITY}
          value={isMobile}
          onChange={(chosen) => {
            setIsMobile(chosen);
            setIsMobilityChosen(true);
          }}
        />
      </Field>
      {!(isMobile && isTracked) && (
        <PlaceField
          label={isMobile ? 'Usual spot' : 'Location'}
          {...location}
          onChange={(point, found) => void place(point, found)}
        />
      )}
      {!isMobile && location.value && (
        <FormTextField
          control={control}
          name="address"
          label="Address"
          hint="As drivers will read it."
          autoComplete="street-address"
        />
      )}
      <HoursField {...useFormField(control, 'openings')} />
      <PhotoField limit={1} {...useFormField(control, 'photos')} />
    </>
  );
}
