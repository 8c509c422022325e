import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Banner, Button, Column, confirm, EmptyState, goBack, Screen } from '../../ui';
import { ADDING_PHOTOS } from './PhotoField';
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
  save: { isPending: boolean; error: Error | null; progress: number | null };
  fieldErrors: object;
  onSave: () => void;
  /** Left out while nothing has been entered. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** The frame of an editor that keeps a draft, and uploads its photos on saving. */
export function DraftScreen(props: DraftScreenProps) {
  const { title, saveLabel, save, fieldErrors, onSave, onDiscard, children } = props;
  const isAddingPhotos = useIsMutating(ADDING_PHOTOS) > 0;

  async function askAndDiscard() {
    if (!(await confirm(DISCARD_QUESTION))) return;
    onDiscard?.();
    goBack();
  }

  // The field itself may have scrolled out of view.
  const wrong = Object.keys(fieldErrors).map((name) => (name === 'point' ? 'location' : name));
  const trouble =
    wrong.length > 0
      ? `Check the ${wrong.join(', ').replace(/, (?=\w+$)/, ' and ')}.`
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
          <UploadProgress progress={save.progress} />
          <Button
            label={saveLabel}
            busy={save.isPending}
            disabled={isAddingPhotos}
            onPress={() => {
              Keyboard.dismiss();
              onSave();
            }}
          />
        </>
      }
    >
      {/* A change during the save would be lost with the draft. */}
      <Column gap="xl" style={save.isPending && { pointerEvents: 'none', opacity: 0.5 }}>
        {children}
      </Column>
    </Screen>
  );
}

export const StillSavingScreen = ({ title }: { title: string }) => (
  <Screen title={title}>
    <EmptyState
      icon={IconCloudUpload}
      title="Still saving"
      message="What you last saved goes out first. That needs a connection."
    />
  </Screen>
);
