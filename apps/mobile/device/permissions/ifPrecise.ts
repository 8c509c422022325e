import { PermissionStatus, type PermissionResponse } from 'expo';
import type { LocationPermissionResponse } from 'expo-location';

/** An approximate position is kilometres off, as reports and alerts would be: it counts as refused. */
export const ifPrecise = (answer: LocationPermissionResponse): PermissionResponse =>
  answer.granted && (answer.ios?.accuracy === 'reduced' || answer.android?.accuracy === 'coarse')
    ? { ...answer, status: PermissionStatus.DENIED, granted: false, canAskAgain: false }
    : answer;
