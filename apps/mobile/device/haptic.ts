import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { bestEffort } from './bestEffort';
import type { HapticKind } from './types';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptic = (kind: HapticKind): void => void bestEffort(HAPTICS[kind]());
