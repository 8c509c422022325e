import type { Place } from '@driver-alert/contract';
import type { LatLng } from '@driver-alert/core';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useAccount, useHere } from '../../../runtime';
import { Button, ButtonRow, Field } from '../../../ui';
import { MapPreview, pickPoint } from '../../map';
import { pickAddress } from '../../search';

interface PlaceFieldProps {
  label: string;
  point: LatLng | null;
  error?: string;
  onChange: (point: LatLng) => void;
  onAddress: (address: string) => void;
}

/** A named place stands for where it is, and may be the business's neighbour. */
const addressOf = ({ category, name, detail }: Place) =>
  ['address', 'street', 'intersection'].includes(category) ? name : detail;

export function PlaceField({ label, point, error, onChange, onAddress }: PlaceFieldProps) {
  const { api } = useAccount();
  const here = useHere();

  async function search() {
    const place = await pickAddress();
    if (!place) return;
    onChange({ lat: place.lat, lng: place.lng });
    onAddress(addressOf(place));
  }

  /** Only a first pin fills in the address. A later one just moves the marker to the right door. */
  async function pin() {
    const chosen = await pickPoint('Where is it?', point ?? here);
    if (!chosen) return;
    onChange(chosen);
    if (point) return;
    const found = await api('describePoint', { query: chosen }).catch(() => null);
    if (found?.place) onAddress(addressOf(found.place));
  }

  return (
    <Field label={label} error={error}>
      {point && <MapPreview label={label} point={point} />}
      <ButtonRow>
        <Button
          label="Find address"
          icon={IconSearch}
          kind="secondary"
          onPress={() => void search()}
        />
        <Button
          label={point ? 'Move pin' : 'Place a pin'}
          icon={IconMapPin}
          kind="secondary"
          onPress={() => void pin()}
        />
      </ButtonRow>
    </Field>
  );
}
