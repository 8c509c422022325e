import { View } from 'react-native';
import { Column, radius, Text, themedStyles } from '../../ui';

/** Shows nothing while no upload is under way. */
export function UploadProgress({ progress }: { progress: number | null }) {
  const styles = useStyles();
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label="Uploading photos"
      aria-valuenow={percent}
    >
      <Text variant="caption" color="muted" tabular>
        Uploading photos · {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
