import type { VoiceMode } from '@driver-alert/core';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import { useSetting } from '../../runtime';
import { IconButton, showToast, type IconShape } from '../../ui';

const MODES: Record<VoiceMode, { label: string; icon: IconShape; next: VoiceMode }> = {
  all: { label: 'Voice on', icon: IconVolume, next: 'alerts' },
  alerts: { label: 'Voice for alerts only', icon: IconBellRinging, next: 'off' },
  off: { label: 'Voice off', icon: IconVolumeOff, next: 'all' },
};

const TOAST_MS = 1500;

export function VoiceModeButton() {
  const [mode, setMode] = useSetting('voice');
  const { label, icon, next } = MODES[mode];
  function cycle() {
    setMode(next);
    showToast(MODES[next].label, { topic: 'voice', durationMs: TOAST_MS });
  }
  return <IconButton label={label} icon={icon} kind="floating" driving onPress={cycle} />;
}
