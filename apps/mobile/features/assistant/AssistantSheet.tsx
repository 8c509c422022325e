import type { Reply } from '@driver-alert/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount, type AssistantPhase } from '../../runtime';
import { Sheet, Text } from '../../ui';
import { closeMapSheet, useClosesWhen } from '../map';
import { Microphone } from './Microphone';
import { PlaceChoices } from './PlaceChoices';
import { RequestField } from './RequestField';

const TITLES: Partial<Record<AssistantPhase, string>> = {
  listening: 'Listening…',
  thinking: 'One moment…',
  unheard: 'Nothing heard',
  deaf: "Can't listen now",
};

function Answer({ reply }: { reply: Reply | null }) {
  if (!reply) {
    return (
      <Text color="muted">Try “nearest gas station”, “report a pothole” or “take me home”.</Text>
    );
  }
  if (reply.question?.kind === 'whichPlace') return <PlaceChoices places={reply.question.places} />;
  return (
    <>
      <Text variant="headline">{reply.text}</Text>
      {reply.isWeather && (
        <Text variant="caption" color="muted">
          Weather from MET Norway, CC BY 4.0
        </Text>
      )}
    </>
  );
}

export function AssistantSheet() {
  const { assistant } = useAccount();
  const { phase, transcript, reply, takesText } = useStore(assistant.store);
  // The sheet and the conversation end together, whichever of them is ended first.
  useEffect(() => assistant.close, [assistant]);
  useClosesWhen(phase === 'closed');
  return (
    <Sheet
      title={TITLES[phase] ?? 'Assistant'}
      driving
      leading={<Microphone isListening={phase === 'listening'} />}
      footer={takesText && <RequestField />}
      onClose={closeMapSheet}
    >
      {!!transcript && <Text color={reply ? 'muted' : 'text'}>“{transcript}”</Text>}
      {(reply !== null || !transcript) && <Answer reply={reply} />}
    </Sheet>
  );
}
