import { pointSchema, type Place } from '@driver-alert/contract';
import type { LatLng } from '@driver-alert/core';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { z } from 'zod';
import { useEndpoint, useHere } from '../../runtime';
import { Field, ListRow, Section } from '../../ui';
import { pickPoint } from '../map';
import { pickAddress } from '../search';

export const locationField = (whenMissing: string) =>
  pointSchema.nullable().pipe(z.object(pointSchema.shape, whenMissing));

interface PlaceFieldProps {
  label: string;
  hint?: string;
  value: LatLng | null;
  error?: string;
  /** With the place, where the user searched for it. */
  onChange: (point: LatLng, found?: Place) => void;
}

export function PlaceField({ value: point, onChange, ...field }: PlaceFieldProps) {
  const here = useHere();
  const place = useEndpoint('describePoint', { query: point ?? here }, { enabled: point !== null })
    .data?.place;
  const name = place ? `Near ${place.name}` : 'The spot on the map';

  async function choose() {
    const chosen = await pickPoint(field.label, point ?? here);
    if (chosen) onChange(chosen);
  }

  async function search() {
    const found = await pickAddress();
    if (found) onChange({ lat: found.lat, lng: found.lng }, found);
  }

  return (
    <Field {...field}>
      <Section>
        <ListRow
          title={point ? name : 'Choose on the map'}
          detail={point ? 'Change on the map' : undefined}
          icon={IconMapPin}
          chevron
          onPress={() => void choose()}
        />
        <ListRow title="Find address" icon={IconSearch} chevron onPress={() => void search()} />
      </Section>
    </Field>
  );
}
