import { HAZARD_KINDS, SECOND_MS, type HazardType, type Sighting } from '@driver-alert/core';
import { useAccount, useTown, WRITE_RULES } from '../../runtime';
import { Sheet, showFailure, showToast, SymbolDisc, Tile, Tiles } from '../../ui';
import { closeMapSheet } from '../map';

const UNDO_MS = 5 * SECOND_MS;

export function ReportSheet({ sighting }: { sighting: Sighting }) {
  const { device, reports } = useAccount();
  const { hazardTypes } = useTown();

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
      <Tiles>
        {hazardTypes.map((type) => (
          <Tile
            key={type}
            label={HAZARD_KINDS[type].label}
            disc={(size) => <SymbolDisc symbol={HAZARD_KINDS[type]} size={size} />}
            onPress={() => file(type)}
          />
        ))}
      </Tiles>
    </Sheet>
  );
}
