import { flagReasonSchema, type FlagTarget } from '@driver-alert/contract';
import { useState } from 'react';
import { useDevice, useWrite } from '../../runtime';
import {
  Banner,
  Button,
  ChipChoice,
  presentSheet,
  Sheet,
  showOutcome,
  Text,
  TextField,
} from '../../ui';

const WORDS: Record<FlagTarget['targetType'], { title: string; reasons: string[] }> = {
  report: { title: 'Flag this report', reasons: ['Never there', 'Wrong type', 'Spam'] },
  item: { title: 'Report listing', reasons: ['Scam', 'Not allowed', 'Offensive', 'Spam'] },
  business: {
    title: 'Report business',
    reasons: ["Doesn't exist", 'Wrong details', 'Offensive', 'Spam'],
  },
  user: { title: 'Report user', reasons: ['Harassment', 'Scam', 'Offensive name', 'Spam'] },
};

function FlagSheet({ target, onClose }: { target: FlagTarget; onClose: () => void }) {
  const { newId } = useDevice();
  const flag = useWrite('flag');
  const [chosen, setChosen] = useState('');
  const [details, setDetails] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { title, reasons } = WORDS[target.targetType];
  const task = target.targetType === 'user' ? 'read your last messages with them' : 'look at it';
  const reason = flagReasonSchema.safeParse([chosen, details.trim()].filter(Boolean).join(': '));
  const error = wasSubmitted ? reason.error?.issues[0]?.message : undefined;

  function submit() {
    setWasSubmitted(true);
    if (!reason.success) return;
    flag.mutate(
      { body: { ...target, id: newId(), reason: reason.data } },
      {
        onSuccess(reply) {
          onClose();
          showOutcome('Sent to the moderators', reply);
        },
      },
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Send to moderators" busy={flag.isPending} onPress={submit} />}
    >
      <Text variant="detail" color="muted">
        A moderator will {task}. Nobody is told who asked.
      </Text>
      <ChipChoice
        label="Reason"
        options={reasons.map((label) => ({ label, value: label }))}
        value={chosen}
        error={details.trim() ? undefined : error}
        onChange={setChosen}
      />
      <TextField
        label="Details"
        placeholder="Optional"
        multiline
        value={details}
        onChangeText={setDetails}
        error={details.trim() ? error : undefined}
      />
      {flag.error && <Banner tone="danger" text={flag.error.message} />}
    </Sheet>
  );
}

export function showFlagSheet(target: FlagTarget): void {
  void presentSheet((close) => <FlagSheet target={target} onClose={() => close()} />);
}
