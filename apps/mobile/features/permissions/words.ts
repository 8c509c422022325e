import IconBell from '@tabler/icons-react-native/IconBell';
import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconLocation from '@tabler/icons-react-native/IconLocation';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import type { PermissionName } from '../../device';
import type { IconShape } from '../../ui';

interface PermissionWords {
  name: string;
  icon: IconShape;
  /** What the app asks, and why, before the system does. */
  question: string;
  reason: string;
  /** What a refusal costs. */
  without: string;
}

export const PERMISSION_WORDS: Record<PermissionName, PermissionWords> = {
  location: {
    name: 'Location',
    icon: IconLocation,
    question: 'Use your location?',
    reason: 'It puts you on the map, guides you, and warns you of hazards ahead.',
    without: 'No alerts, reports or guidance',
  },
  backgroundLocation: {
    name: 'Location all the time',
    icon: IconLock,
    question: 'Keep going with the screen locked?',
    reason:
      'Allow location all the time, and alerts, guidance and a shared business position go on while the app is closed. It is used only during a drive or while you share.',
    without: 'Alerts work only while the app is open',
  },
  notifications: {
    name: 'Notifications',
    icon: IconBell,
    question: 'Turn on notifications?',
    reason: "They tell you of new messages and of items that you pass while you're in another app.",
    without: 'Alerts show only in the app',
  },
  microphone: {
    name: 'Microphone',
    icon: IconMicrophone,
    question: 'Use the microphone?',
    reason: 'The assistant listens only when you open it, so your hands can stay on the wheel.',
    without: 'You type to the assistant',
  },
  camera: {
    name: 'Camera',
    icon: IconCamera,
    question: 'Use the camera?',
    reason: 'It takes the photos for your listing.',
    without: 'Photos come from your library',
  },
};
