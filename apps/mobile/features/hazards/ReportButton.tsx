import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useAccount } from '../../runtime';
import { floating, Icon, radius, showToast, Text, themedStyles, touch, Touchable } from '../../ui';
import { openMapSheet, useMapSheet } from '../map';
import { useAskForLocation } from '../permissions';
import { ReportSheet } from './ReportSheet';

/** The first of a report's two taps, which fixes where the hazard is. */
export function ReportButton() {
  const styles = useStyles();
  const { device, drive } = useAccount();
  const askForLocation = useAskForLocation();
  const isSheetOpen = useMapSheet()?.type === ReportSheet;

  async function open() {
    if (!(await askForLocation())) return;
    const sighting = drive.sighting();
    device.haptic('tap');
    if (sighting) openMapSheet(<ReportSheet sighting={sighting} />);
    else showToast('Waiting for GPS', { detail: 'A report needs your position.' });
  }

  // The sheet stands in for the button, and needs its room on a small screen.
  if (isSheetOpen) return null;
  return (
    <Touchable onPress={() => void open()} style={styles.button}>
      <Icon icon={IconAlertTriangle} size={32} color="onReport" />
      <Text variant="label" color="onReport">
        Report
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...floating,
    width: touch.blind,
    height: touch.blind,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.report,
  },
}));
