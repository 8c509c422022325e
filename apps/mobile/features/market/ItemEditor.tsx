import { router } from 'expo-router';
import { useStore } from 'zustand';
import { NEW_ITEM, useAccount, type ItemDraft } from '../../runtime';
import { goBack } from '../../ui';
import { DraftScreen, useDraftSave } from '../photos';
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
  const { control, getValues, handleSubmit, formState } = useItemForm(
    draftKey,
    untouched,
    currency,
  );
  const hasDraft = useStore(itemDrafts.store, (drafts) => draftKey in drafts);
  const isNew = draftKey === NEW_ITEM;

  const save = useDraftSave<ItemFormValues>(
    getValues('id'),
    isNew ? 'Your item is on the map' : 'Changes saved',
    ({ id, price, pickup, ...words }, photoUrls) => {
      const fields = { ...words, ...pickup, priceCents: price, currency, photoUrls };
      return isNew
        ? outbox.submit('createItem', { body: { id, ...fields } }, { id })
        : outbox.submit('updateItem', { params: { id }, body: fields }, { id });
    },
  );

  const submit = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: (reply) => (isNew && reply ? router.replace(`/market/${values.id}`) : goBack()),
    }),
  );

  return (
    <DraftScreen
      title={title}
      saveLabel={isNew ? 'Publish' : 'Save'}
      save={save}
      fieldErrors={formState.errors}
      onSave={() => void submit()}
      onDiscard={hasDraft ? () => itemDrafts.discard(draftKey) : undefined}
    >
      <ItemFields control={control} currency={currency} />
    </DraftScreen>
  );
}
