import { LIMITS, type FlagTarget, type ModerationAction } from '@driver-alert/contract';
import { useState, type ComponentProps } from 'react';
import { useDevice, useWrite } from '../../runtime';
import { Banner, Button, Sheet, showOutcome, Text, TextField } from '../../ui';

interface Decision {
  label: string;
  done: string;
  kind: ComponentProps<typeof Button>['kind'];
  effect: string;
  effectOnUser?: string;
}

export const DECISIONS: Record<ModerationAction, Decision> = {
  dismiss: {
    label: 'Dismiss',
    done: 'Dismissed',
    kind: 'neutral',
    effect: 'The flags are closed, and nothing else changes.',
  },
  hide: {
    label: 'Hide',
    done: 'Hidden',
    kind: 'secondary',
    effect: 'Others stop seeing it, and its owner is told.',
    effectOnUser: "Their listings leave the map, and they can't report, list or write.",
  },
  remove: {
    label: 'Remove',
    done: 'Removed',
    kind: 'danger',
    effect: 'Others stop seeing it. Its owner is told, and loses trust.',
    effectOnUser:
      "Their listings leave the map, they can't report, list or write, and they lose trust.",
  },
  restore: {
    label: 'Restore',
    done: 'Restored',
    kind: 'success',
    effect: 'Everyone sees it again, and its owner is told.',
    effectOnUser: 'Their listings come back, and they can take part again.',
  },
};

interface DecisionSheetProps {
  target: FlagTarget;
  action: ModerationAction;
  onClose: () => void;
}

export function DecisionSheet({
  target: { targetType, targetId },
  action,
  onClose,
}: DecisionSheetProps) {
  const { newId } = useDevice();
  const moderate = useWrite('moderate');
  const [note, setNote] = useState('');
  const { label, done, effect, effectOnUser = effect } = DECISIONS[action];
  const object = action === 'dismiss' ? 'flags' : targetType;

  const decide = () =>
    moderate.mutate(
      { body: { id: newId(), targetType, targetId, action, note } },
      {
        onSuccess(reply) {
          onClose();
          showOutcome(done, reply);
        },
      },
    );

  return (
    <Sheet
      title={`${label} the ${object}?`}
      onClose={onClose}
      footer={
        <Button
          label={`${label} ${object}`}
          kind={action === 'remove' ? 'danger' : 'primary'}
          busy={moderate.isPending}
          onPress={decide}
        />
      }
    >
      <Text variant="detail" color="muted">
        {targetType === 'user' ? effectOnUser : effect}
      </Text>
      <TextField
        label="Note"
        hint={
          action === 'dismiss'
            ? 'Optional. Kept with the decision.'
            : 'Optional. The owner reads it too.'
        }
        multiline
        maxLength={LIMITS.reasonLength}
        value={note}
        onChangeText={setNote}
      />
      {moderate.error && <Banner tone="danger" text={moderate.error.message} />}
    </Sheet>
  );
}
