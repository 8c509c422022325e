import type { ModerationCase } from '@driver-alert/contract';
import { useState } from 'react';
import { Bubble, Button, Column, Text } from '../../ui';

const SHOWN_AT_FIRST = 4;

interface ExchangeProps {
  messages: ModerationCase['flags'][number]['messages'];
  flaggedName: string;
}

/** What a flagged user and their flagger last wrote each other, as the flagger saw it. */
export function Exchange({ messages, flaggedName }: ExchangeProps) {
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? messages : messages.slice(-SHOWN_AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <Column>
      {shown.length < messages.length && (
        <Button label="Earlier messages" kind="plain" onPress={() => setIsWhole(true)} />
      )}
      {shown.map(({ id, text, isFromFlagged }, index) => {
        const endsTurn = shown[index + 1]?.isFromFlagged !== isFromFlagged;
        return (
          <Bubble key={id} text={text} isOwn={!isFromFlagged} hasTail={endsTurn}>
            {endsTurn && (
              <Text variant="caption" color="muted">
                {isFromFlagged ? flaggedName : 'The flagger'}
              </Text>
            )}
          </Bubble>
        );
      })}
    </Column>
  );
}
