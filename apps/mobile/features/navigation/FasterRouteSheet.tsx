import { formatDuration, HAZARD_KINDS } from '@driver-alert/core';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../runtime';
import { Button, Row, Sheet, SymbolDisc, useIsCramped } from '../../ui';
import { Bar } from './Bar';

/** Left unanswered, the offer lapses and the route stays as it is. */
export function FasterRouteSheet({ savedS, roadName }: { savedS: number; roadName: string }) {
  const { answerOffer } = useAccount().drive;
  const saving = `Save ${formatDuration(savedS)}`;
  const answers = (accept: string) => (
    <>
      <Button
        label="Stay"
        kind="neutral"
        driving
        style={styles.answer}
        onPress={() => answerOffer(false)}
      />
      <Button label={accept} driving style={styles.answer} onPress={() => answerOffer(true)} />
    </>
  );

  // Under the maneuver and the crash's own alert, a short screen has room for one row.
  if (useIsCramped()) {
    return (
      <Bar role="dialog" aria-label="Faster route">
        {answers(saving)}
      </Bar>
    );
  }
  return (
    <Sheet
      title={saving}
      subtitle={roadName ? `Avoid the crash via ${roadName}` : 'Avoid the crash ahead'}
      leading={<SymbolDisc symbol={HAZARD_KINDS.crash} size={48} />}
    >
      <Row gap="sm">{answers('Take it')}</Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
