import type { LatLng } from '@driver-alert/core';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useEndpoint, useHere } from '../../runtime';
import { Field, ListRow, Section } from '../../ui';
import { pickPoint } from '../map';
import { pickAddress } from '../search';

const LABEL = 'Pickup location';

interface PickupFieldProps {
  point: LatLng | null;
  error?: string;
  onChange: (point: LatLng) => void;
}

export function PickupField({ point, error, onChange }: PickupFieldProps) {
  const here = useHere();
  const place = useEndpoint('describePoint', { query: point ?? here }, { enabled: point !== null })
    .data?.place;
  const name = place ? `Near ${place.name}` : 'The spot on the map';

  async function choose() {
    const chosen = await pickPoint(LABEL, point ?? here);
    if (chosen) onChange(chosen);
  }

  async function search() {
    const found = await pickAddress();
    if (found) onChange({ lat: found.lat, lng: found.lng });
  }

  return (
    <Field
      label={LABEL}
      hint="Buyers see a pin some way off. The exact spot stays private until you send it."
      error={error}
    >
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
