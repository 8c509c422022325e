import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { NEW_ITEM, useAccount, type ItemDraft } from '../../runtime';
import { goBack, showOutcome } from '../../ui';
import { usePermission } from '../permissions';
import { DraftScreen, usePhotoUpload } from '../photos';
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

  return (
    <DraftScreen
      title={title}
      saveLabel={isNew ? 'Publish' : 'Save'}
      save={save}
      progress={progress}
      fieldErrors={formState.errors}
      onSave={() => void submit()}
      onDiscard={hasDraft ? () => itemDrafts.discard(draftKey) : undefined}
    >
      <ItemFields control={control} currency={currency} />
    </DraftScreen>
  );
}
