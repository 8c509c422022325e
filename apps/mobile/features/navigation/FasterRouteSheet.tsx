import { formatDuration, HAZARD_KINDS } from '@driver-alert/core';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../runtime';
import { Button, Column, Row, Sheet, space, SymbolDisc, Text, useIsCramped } from '../../ui';
import { Bar } from './Bar';

/** Left unanswered, the offer lapses and the route stays as it is. */
export function FasterRouteSheet({ savedS, roadName }: { savedS: number; roadName: string }) {
  const { answerOffer } = useAccount().drive;
  const isCramped = useIsCramped();
  const saving = `Save ${formatDuration(savedS)}`;
  const style = isCramped ? styles.narrow : styles.wide;
  const answers = (
    <>
      <Button
        label="Stay"
        kind="neutral"
        driving
        style={style}
        onPress={() => answerOffer(false)}
      />
      <Button label="Take it" driving style={style} onPress={() => answerOffer(true)} />
    </>
  );

  // Under the maneuver and the crash's own alert, a short screen has room for one row.
  if (isCramped) {
    return (
      <Bar role="dialog" aria-label={saving}>
        <Column grow>
          <Text variant="headline">{saving}</Text>
        </Column>
        {answers}
      </Bar>
    );
  }
  return (
    <Sheet
      title={saving}
      subtitle={roadName ? `Avoid the crash via ${roadName}` : 'Avoid the crash ahead'}
      leading={<SymbolDisc symbol={HAZARD_KINDS.crash} size={48} />}
    >
      <Row gap="sm">{answers}</Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1 },
  narrow: { paddingHorizontal: space.lg },
});
