import { HAZARD_KINDS, ROAD_WARNING_KINDS, type HazardType } from '@driver-alert/core';
import { router } from 'expo-router';
import { useAccount, useFormatDistance, useSetting, useTown, useUser } from '../../runtime';
import {
  ControlRow,
  ListRow,
  Screen,
  Section,
  Segmented,
  SwitchRow,
  SymbolDisc,
  Text,
} from '../../ui';

/** Round in miles too: 0.3, 0.5, 1 and 1.5. */
const ALERT_DISTANCES_M = [500, 800, 1600, 2400];

const VOICE_MODES = [
  { value: 'all', label: 'All' },
  { value: 'alerts', label: 'Alerts only' },
  { value: 'off', label: 'Off' },
] as const;

export function AlertSection() {
  const { preferences } = useAccount();
  const { alertPrefs } = useUser();
  const { hazardTypes } = useTown();
  const formatDistance = useFormatDistance();
  const [voice, setVoice] = useSetting('voice');
  const [driveBy, setDriveBy] = useSetting('driveByAlerts');
  const onCount = hazardTypes.filter((type) => alertPrefs.types.includes(type)).length;

  return (
    <Section title="While driving">
      <ListRow
        title="Alert types"
        trailing={
          <Text color="muted">
            {onCount === hazardTypes.length ? 'All' : `${onCount} of ${hazardTypes.length}`}
          </Text>
        }
        chevron
        onPress={() => router.push('/alert-types')}
      />
      <ControlRow title="Alert distance">
        <Segmented
          label="Alert distance"
          options={ALERT_DISTANCES_M.map((value) => ({ value, label: formatDistance(value) }))}
          value={alertPrefs.distanceM}
          onChange={(distanceM) => preferences.update({ alertPrefs: { ...alertPrefs, distanceM } })}
        />
      </ControlRow>
      <ControlRow title="Voice">
        <Segmented label="Voice" options={VOICE_MODES} value={voice} onChange={setVoice} />
      </ControlRow>
      <SwitchRow
        title="Drive-by alerts"
        detail="Items for sale that you pass"
        value={driveBy}
        onChange={setDriveBy}
      />
    </Section>
  );
}

export function AlertTypesScreen() {
  const { preferences } = useAccount();
  const { alertPrefs } = useUser();
  const { hazardTypes } = useTown();
  const [roadWarnings, setRoadWarnings] = useSetting('roadWarnings');

  function switchType(type: HazardType, isOn: boolean) {
    const others = alertPrefs.types.filter((each) => each !== type);
    preferences.update({ alertPrefs: { ...alertPrefs, types: isOn ? [...others, type] : others } });
  }

  return (
    <Screen title="Alert types">
      <Section title="Reported by drivers" footnote="A type that is off still shows on the map.">
        {hazardTypes.map((type) => (
          <SwitchRow
            key={type}
            title={HAZARD_KINDS[type].label}
            leading={<SymbolDisc symbol={HAZARD_KINDS[type]} size={34} />}
            value={alertPrefs.types.includes(type)}
            onChange={(isOn) => switchType(type, isOn)}
          />
        ))}
      </Section>
      <Section title="From the map">
        <SwitchRow
          title="Fixed cameras and crossings"
          leading={<SymbolDisc symbol={ROAD_WARNING_KINDS.speed_camera} size={34} />}
          value={roadWarnings}
          onChange={setRoadWarnings}
        />
      </Section>
    </Screen>
  );
}
