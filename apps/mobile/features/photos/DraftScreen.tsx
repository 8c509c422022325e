import type { ReactNode } from 'react';
import { Banner, Button, confirm, goBack, Screen } from '../../ui';
import { UploadProgress } from './UploadProgress';

const DISCARD_QUESTION = {
  title: 'Discard this draft?',
  message: 'What you entered will be lost.',
  confirmLabel: 'Discard draft',
  danger: true,
};

interface DraftScreenProps {
  title: string;
  saveLabel: string;
  save: { isPending: boolean; error: Error | null };
  progress: number | null;
  fieldErrors: object;
  onSave: () => void;
  /** Left out while nothing has been entered. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** The frame of an editor that keeps a draft, and uploads its photos on saving. */
export function DraftScreen(props: DraftScreenProps) {
  const { title, saveLabel, save, progress, fieldErrors, onSave, onDiscard, children } = props;

  async function askAndDiscard() {
    if (!(await confirm(DISCARD_QUESTION))) return;
    onDiscard?.();
    goBack();
  }

  // The field itself may have scrolled out of view.
  const trouble =
    Object.keys(fieldErrors).length > 0
      ? 'Check the marked fields.'
      : save.error && `${save.error.message} Your draft is kept.`;
  return (
    <Screen
      title={title}
      actions={
        onDiscard && (
          <Button
            label="Discard"
            kind="plain"
            disabled={save.isPending}
            onPress={() => void askAndDiscard()}
          />
        )
      }
      footer={
        <>
          {!!trouble && <Banner tone="danger" text={trouble} />}
          <UploadProgress progress={progress} />
          <Button label={saveLabel} busy={save.isPending} onPress={onSave} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
