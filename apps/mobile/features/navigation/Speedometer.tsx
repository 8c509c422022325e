import { isSpeeding, KPH_PER_MPS, SPEED_UNIT, speedInUnits } from '@driver-alert/core';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../runtime';
import { Column, floating, radius, Text, themedStyles } from '../../ui';
import { LimitSign, SIGN_DP } from './LimitSign';
import { useGuidance } from './useGuidance';

/** The speed, and above it the limit where the route knows one. Shown during any trip. */
export function Speedometer() {
  const styles = useStyles();
  const { drive } = useAccount();
  const { units } = useUser();
  const isOnTrip = useStore(drive.trip, ({ isOn }) => isOn);
  const limitKph = useGuidance((guidance) => guidance.limitKph);
  const isGpsLost = useGuidance(({ status }) => status === 'gpsLost');
  const speed = useStore(drive.car, (car) =>
    car && isOnTrip && !isGpsLost ? speedInUnits(car.speedMps * KPH_PER_MPS, units) : null,
  );
  const isOver = useStore(
    drive.car,
    (car) => !!car && !isGpsLost && limitKph !== null && isSpeeding(car.speedMps, limitKph),
  );
  if (!isOnTrip) return null;
  return (
    <Column style={styles.cluster}>
      <Column
        accessible
        role="img"
        aria-label={speed === null ? 'Speed unknown' : `Speed ${speed} ${SPEED_UNIT[units]}`}
        style={styles.speed}
      >
        <Text variant="title" color={isOver ? 'danger' : 'text'} tabular>
          {speed ?? '–'}
        </Text>
        <Text variant="caption" color="muted">
          {SPEED_UNIT[units]}
        </Text>
      </Column>
      {limitKph !== null && <LimitSign limit={speedInUnits(limitKph, units)} isOver={isOver} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  cluster: {
    ...floating,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    padding: 2,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  speed: {
    minWidth: SIGN_DP,
    minHeight: SIGN_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
