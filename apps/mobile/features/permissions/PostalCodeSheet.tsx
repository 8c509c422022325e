import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../runtime';
import { Button, presentSheet, Sheet, Text, TextField } from '../../ui';
import { recentre } from '../map';
import { findPostalCode } from './postalCodes';
import { usePermission } from './usePermission';

const loadUsTable = async () => (await import('./usPostalCodes.generated')).US_POSTAL_CODES;

function PostalCodeSheet({ onClose }: { onClose: () => void }) {
  const { postalCodes, whereabouts } = useAccount();
  const { turnOn } = usePermission('location');
  const [typed, setTyped] = useState(whereabouts.getState().postalCode ?? '');

  const centre = useMutation({
    async mutationFn() {
      if (typed.trim() === '') throw new Error('Enter a postal code.');
      const found = await findPostalCode(typed, await postalCodes.list(), loadUsTable);
      if (!found) throw new Error("This postal code isn't known here. Try one nearby.");
      whereabouts.setState({ here: { lat: found.lat, lng: found.lng }, postalCode: found.code });
      recentre();
      onClose();
    },
  });

  return (
    <Sheet
      title="Location is off"
      onClose={onClose}
      // The field stays out of the part that scrolls, where a keyboard could push it from view.
      footer={
        <>
          <TextField
            label="Postal code"
            value={typed}
            onChangeText={setTyped}
            error={centre.error?.message}
            autoComplete="postal-code"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => centre.mutate()}
          />
          <Button label="Show on map" busy={centre.isPending} onPress={() => centre.mutate()} />
        </>
      }
    >
      <Text variant="detail" color="muted">
        Alerts, reports and guidance need your precise location
        {turnOn ? '' : ", which you can allow in the browser's settings for this site"}. You can
        still look around from a postal code.
      </Text>
      {turnOn && (
        <Button
          label="Turn on location"
          kind="secondary"
          onPress={() => {
            onClose();
            turnOn();
          }}
        />
      )}
    </Sheet>
  );
}

/** What a user without location can do: name a place for the map, or think again. */
export const showPostalCodeSheet = (): void =>
  void presentSheet((close) => <PostalCodeSheet onClose={() => close()} />);
