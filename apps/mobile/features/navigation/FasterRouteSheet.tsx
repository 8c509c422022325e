import { formatDuration, HAZARD_KINDS } from '@driver-alert/core';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../runtime';
import { Button, Row, Sheet, SymbolDisc } from '../../ui';

/** Left unanswered, the offer lapses and the route stays as it is. */
export function FasterRouteSheet({ savedS, roadName }: { savedS: number; roadName: string }) {
  const { answerOffer } = useAccount().drive;
  return (
    <Sheet
      title={`Save ${formatDuration(savedS)}`}
      subtitle={roadName ? `Avoid the crash via ${roadName}` : 'Avoid the crash ahead'}
      leading={<SymbolDisc symbol={HAZARD_KINDS.crash} size={48} />}
    >
      <Row gap="sm" wrap>
        <Button
          label="Stay"
          kind="neutral"
          driving
          style={styles.answer}
          onPress={() => answerOffer(false)}
        />
        <Button label="Take it" driving style={styles.answer} onPress={() => answerOffer(true)} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
