import { METRES_PER_MILE, priceToText, type Units } from '@driver-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  useDevice,
  useFormatDistance,
  useTown,
  useUser,
  USUAL_RADIUS_M,
  type ItemSearch,
} from '../../runtime';
import { Button, ChipChoice, Column, FormTextField, Row, Sheet, useFormField } from '../../ui';
import { priceField } from './price';

export type Filters = Pick<ItemSearch, 'radiusM' | 'minPriceCents' | 'maxPriceCents'>;

const RADII_M: Record<Units, number[]> = {
  metric: [2, 5, 10, 25, 50, 100].map((km) => km * 1000),
  imperial: [1, 3, 5, 15, 30, 60].map((miles) => miles * METRES_PER_MILE),
};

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
      radiusM: filters.radiusM ?? USUAL_RADIUS_M[units],
      minPriceCents: toText(filters.minPriceCents),
      maxPriceCents: toText(filters.maxPriceCents),
    },
  });
  const apply = handleSubmit(({ radiusM, ...prices }) =>
    onClose(radiusM === USUAL_RADIUS_M[units] ? prices : { radiusM, ...prices }),
  );

  return (
    <Sheet
      title="Filters"
      onClose={() => onClose()}
      footer={
        <Row gap="sm">
          <Button label="Reset" kind="neutral" onPress={() => onClose({})} />
          <Column grow>
            <Button label="Show items" onPress={() => void apply()} />
          </Column>
        </Row>
      }
    >
      <ChipChoice
        label="Within"
        options={RADII_M[units].map((value) => ({ value, label: formatDistance(value) }))}
        {...useFormField(control, 'radiusM')}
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
