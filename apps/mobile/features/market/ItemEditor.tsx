import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { NEW_ITEM, useAccount, type ItemDraft } from '../../runtime';
import { Banner, Button, confirm, goBack, Screen, showOutcome } from '../../ui';
import { usePermission } from '../permissions';
import { UploadProgress, usePhotoUpload } from '../photos';
import { ItemFields } from './ItemFields';
import { useItemForm, type ItemFormValues } from './useItemForm';

interface ItemEditorProps {
  title: string;
  draftKey: string;
  untouched: ItemDraft;
  currency: string;
}

export function ItemEditor({ title, draftKey, untouched, currency }: ItemEditorProps) {
  const { itemDrafts, outbox } = useAccount();
  const notifications = usePermission('notifications');
  const { uploadThen, progress } = usePhotoUpload();
  const { control, handleSubmit, formState } = useItemForm(draftKey, untouched, currency);
  const hasDraft = useStore(itemDrafts.store, (drafts) => draftKey in drafts);
  const isNew = draftKey === NEW_ITEM;

  const save = useMutation({
    mutationFn: ({ id, photos, price, pickup, ...words }: ItemFormValues) =>
      uploadThen(photos, (photoUrls) => {
        const fields = { ...words, ...pickup, priceCents: price, currency, photoUrls };
        return isNew
          ? outbox.submit('createItem', { body: { id, ...fields } }, { id })
          : outbox.submit('updateItem', { params: { id }, body: fields }, { id });
      }),
  });

  const submit = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess(reply) {
        showOutcome(isNew ? 'Your item is on the map' : 'Changes saved', reply);
        if (isNew && reply) router.replace(`/market/${values.id}`);
        else goBack();
        void notifications.offer();
      },
    }),
  );

  async function askAndDiscard() {
    const question = {
      title: 'Discard this draft?',
      message: 'What you entered will be lost.',
      confirmLabel: 'Discard draft',
      danger: true,
    };
    if (!(await confirm(question))) return;
    itemDrafts.discard(draftKey);
    goBack();
  }

  // The field itself may have scrolled out of view.
  const [fieldError] = Object.values(formState.errors);
  const trouble = fieldError
    ? 'Check the marked fields.'
    : save.error && `${save.error.message} Your draft is kept.`;
  return (
    <Screen
      title={title}
      actions={
        hasDraft && (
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
          <Button
            label={isNew ? 'Publish' : 'Save'}
            busy={save.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <ItemFields control={control} currency={currency} />
    </Screen>
  );
}
