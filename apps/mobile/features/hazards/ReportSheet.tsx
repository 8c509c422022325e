import {
  HAZARD_KINDS,
  isMoving,
  SECOND_MS,
  type HazardType,
  type Sighting,
} from '@driver-alert/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useTown, WRITE_RULES } from '../../runtime';
import { Sheet, showFailure, showToast, space, SymbolDisc, Text, touch, Touchable } from '../../ui';
import { closeMapSheet } from '../map';

const UNDO_MS = 5 * SECOND_MS;

/** In a moving car, a sheet that is left open would hide the road. */
const AUTO_CLOSE_MS = 15 * SECOND_MS;

function useAutoClose() {
  const { drive, clock } = useAccount();
  useEffect(() => {
    const closeAtMs = clock.steadyMs() + AUTO_CLOSE_MS;
    return drive.car.subscribe((car) => {
      if (car && isMoving(car) && clock.steadyMs() >= closeAtMs) closeMapSheet();
    });
  }, [drive, clock]);
}

export function ReportSheet({ sighting }: { sighting: Sighting }) {
  const { device, reports } = useAccount();
  const { hazardTypes } = useTown();
  useAutoClose();

  function file(type: HazardType) {
    const kind = HAZARD_KINDS[type];
    const { id, outcome } = reports.file(type, sighting);
    closeMapSheet();
    device.haptic('success');
    const dismissToast = showToast(`${kind.label} reported`, {
      detail: device.network.online.get() ? undefined : 'Waiting for a signal',
      leading: <SymbolDisc symbol={kind} size={36} />,
      action: { label: 'Undo', onPress: () => reports.undo(id) },
      durationMs: UNDO_MS,
    });
    outcome.catch((error: unknown) => {
      dismissToast();
      showFailure(WRITE_RULES.reportHazard.failure, error);
    });
  }

  return (
    <Sheet title="What do you see?" driving onClose={closeMapSheet}>
      <View style={styles.tiles}>
        {hazardTypes.map((type) => (
          <Touchable key={type} onPress={() => file(type)} style={styles.tile}>
            <SymbolDisc symbol={HAZARD_KINDS[type]} size={56} />
            <Text variant="label" centred>
              {HAZARD_KINDS[type].label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.sm },
  tile: {
    width: '25%',
    minHeight: touch.driving,
    alignItems: 'center',
    gap: space.xs,
  },
});
