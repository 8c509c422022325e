import { METRES_PER_MILE, priceToText, type Units } from '@driver-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDevice, useFormatDistance, useTown, useUser } from '../../runtime';
import { Button, ChipChoice, Column, FormTextField, Row, Sheet } from '../../ui';
import { priceField } from './price';

export interface Filters {
  radiusM: number;
  minPriceCents?: number;
  maxPriceCents?: number;
}

const RADII_M: Record<Units, number[]> = {
  metric: [2, 5, 10, 25, 50, 100].map((km) => km * 1000),
  imperial: [1, 3, 5, 15, 30, 60].map((miles) => miles * METRES_PER_MILE),
};

export const defaultFilters = (units: Units): Filters => ({
  radiusM: units === 'metric' ? 25_000 : 15 * METRES_PER_MILE,
});

function filtersForm(currency: string, locale: string) {
  const bound = z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(priceField(currency, locale).optional());
  return z
    .object({ radiusM: z.number(), minPriceCents: bound, maxPriceCents: bound })
    .refine(({ minPriceCents = 0, maxPriceCents = Infinity }) => minPriceCents <= maxPriceCents, {
      error: 'This is below the lowest price',
      path: ['maxPriceCents'],
    });
}

interface FilterSheetProps {
  filters: Filters;
  onClose: (filters?: Filters) => void;
}

export function FilterSheet({ filters, onClose }: FilterSheetProps) {
  const { locale } = useDevice();
  const { currency } = useTown();
  const { units } = useUser();
  const formatDistance = useFormatDistance();
  const toText = (cents?: number) =>
    cents === undefined ? '' : priceToText(cents, currency, locale);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(filtersForm(currency, locale)),
    defaultValues: {
      radiusM: filters.radiusM,
      minPriceCents: toText(filters.minPriceCents),
      maxPriceCents: toText(filters.maxPriceCents),
    },
  });

  return (
    <Sheet
      title="Filters"
      onClose={() => onClose()}
      footer={
        <Row gap="sm">
          <Button label="Reset" kind="neutral" onPress={() => onClose(defaultFilters(units))} />
          <Column grow>
            <Button
              label="Show items"
              onPress={() => void handleSubmit((chosen) => onClose(chosen))()}
            />
          </Column>
        </Row>
      }
    >
      <Controller
        control={control}
        name="radiusM"
        render={({ field: { value, onChange } }) => (
          <ChipChoice
            label="Within"
            options={RADII_M[units].map((radiusM) => ({
              value: radiusM,
              label: formatDistance(radiusM),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <FormTextField
            control={control}
            name="minPriceCents"
            label="Lowest price"
            placeholder={currency}
            inputMode="decimal"
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="maxPriceCents"
            label="Highest price"
            placeholder={currency}
            inputMode="decimal"
          />
        </Column>
      </Row>
    </Sheet>
  );
}
