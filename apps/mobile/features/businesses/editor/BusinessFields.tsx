import { BUSINESS_CATEGORIES, BUSINESS_KINDS } from '@driver-alert/core';
import { useController } from 'react-hook-form';
import { ChipChoice, Field, FormTextField, Segmented } from '../../../ui';
import { PhotoField } from '../../photos';
import { HoursField } from './HoursField';
import { PlaceField } from './PlaceField';
import type { BusinessForm } from './useBusinessForm';

const CATEGORIES = BUSINESS_CATEGORIES.map((value) => ({
  value,
  label: BUSINESS_KINDS[value].label,
}));
const MOBILITY = [
  { value: false, label: 'Fixed' },
  { value: true, label: 'Mobile' },
];

export function BusinessFields({ form, isTracked }: { form: BusinessForm; isTracked: boolean }) {
  const { control, setValue } = form;
  const category = useController({ control, name: 'category' });
  const point = useController({ control, name: 'point' });
  const { value: isMobile, onChange: setIsMobile } = useController({
    control,
    name: 'isMobile',
  }).field;
  const { value: photos, onChange: setPhotos } = useController({ control, name: 'photos' }).field;
  const { value: openings, onChange: setOpenings } = useController({
    control,
    name: 'openings',
  }).field;
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChipChoice
        label="Category"
        options={CATEGORIES}
        value={category.field.value}
        error={category.fieldState.error?.message}
        onChange={category.field.onChange}
      />
      <Field
        label="Fixed or mobile"
        hint={isMobile ? 'Its marker follows you while you share your live location.' : undefined}
      >
        <Segmented
          label="Fixed or mobile"
          options={MOBILITY}
          value={isMobile}
          onChange={setIsMobile}
        />
      </Field>
      {!(isMobile && isTracked) && (
        <PlaceField
          label={isMobile ? 'Usual spot' : 'Location'}
          point={point.field.value}
          error={point.fieldState.error?.message}
          onChange={point.field.onChange}
          onAddress={(address) => setValue('address', address)}
        />
      )}
      {!isMobile && point.field.value && (
        <FormTextField
          control={control}
          name="address"
          label="Address"
          hint="As drivers will read it."
          autoComplete="street-address"
        />
      )}
      <HoursField openings={openings} onChange={setOpenings} />
      <PhotoField photos={photos} limit={1} onChange={setPhotos} />
    </>
  );
}
