import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Banner, Button, Column, confirm, EmptyState, goBack, Screen, Text } from '../../ui';
import { useIsAddingPhotos } from '../photos';
import { UploadProgress } from './UploadProgress';

const DISCARD_QUESTION = {
  title: 'Discard this draft?',
  message: 'What you entered will be lost.',
  confirmLabel: 'Discard draft',
  danger: true,
};

interface DraftScreenProps {
  title: string;
  isNew: boolean;
  saving: { isPending: boolean; error: Error | null; progress: number | null };
  wrongFields: string[];
  onSave: () => void;
  /** Left out while nothing has been entered. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** The frame of an editor that keeps a draft, and uploads its photos on saving. */
export function DraftScreen(props: DraftScreenProps) {
  const { title, isNew, saving, wrongFields, onSave, onDiscard, children } = props;
  const isAddingPhotos = useIsAddingPhotos();

  async function askAndDiscard() {
    if (!(await confirm(DISCARD_QUESTION))) return;
    onDiscard?.();
    goBack();
  }

  return (
    <Screen
      title={title}
      actions={
        onDiscard && (
          <Button
            label="Discard"
            kind="plain"
            disabled={saving.isPending}
            onPress={() => void askAndDiscard()}
          />
        )
      }
      footer={
        <>
          {wrongFields.length > 0 ? (
            // The field itself may have scrolled out of view.
            <Text variant="caption" color="danger" centred>
              Check the {wrongFields.join(', ').replace(/, (?=\w+$)/, ' and ')}.
            </Text>
          ) : (
            saving.error && (
              <Banner tone="danger" text={`${saving.error.message} Your draft is kept.`} />
            )
          )}
          <UploadProgress progress={saving.progress} />
          <Button
            label={isNew ? 'Publish' : 'Save'}
            busy={saving.isPending}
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
      <Column gap="xl" style={saving.isPending && { pointerEvents: 'none', opacity: 0.5 }}>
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
