import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type Resolver } from 'react-hook-form';
import { useStore } from 'zustand';
import { UNLISTED, useAccount, type Draft, type DraftShelf } from '../../runtime';
import { showFailure, showOutcome } from '../../ui';
import { usePermission } from '../permissions';
import { usePhotoUpload } from './usePhotoUpload';

const savingOf = (draftId: string | undefined) => ({ mutationKey: ['saveDraft', draftId] });

interface DraftEditorOptions<Kind extends Draft, Values> {
  shelf: DraftShelf<Kind>;
  draftKey: string;
  /** Its fields stand in the form's order. */
  untouched: Kind;
  resolver: Resolver<Kind, unknown, Values>;
  /** Submits to the outbox, under the draft's id. */
  write: (values: Omit<Values, 'photos'>, photoUrls: string[]) => Promise<object | null>;
  published: string;
  /** Called only while the editor is still open. */
  onSaved: (id: string, isWaiting: boolean) => void;
}

/**
 * A form that starts from its draft, if there is one, and writes each change to it. Saving uploads
 * its photos first. It goes on, and tells its end, if the user leaves.
 */
export function useDraftEditor<Kind extends Draft, Values extends Pick<Draft, 'photos'>>(
  options: DraftEditorOptions<Kind, Values>,
) {
  const { shelf, draftKey, untouched, resolver, write, published, onSaved } = options;
  const navigation = useNavigation();
  const { offer: offerNotifications } = usePermission('notifications');
  const { uploadThen, progress } = usePhotoUpload();
  const [first] = useState(shelf.store.getState()[draftKey] ?? untouched);
  const form = useForm({ resolver, defaultValues: first as DefaultValues<Kind> });
  const hasDraft = useStore(shelf.store, (drafts) => draftKey in drafts);
  const isNew = draftKey === UNLISTED;

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => shelf.store.setState({ [draftKey]: values }),
      }),
    [subscribe, shelf, draftKey],
  );

  // A save closes the editor, and the question would go with it.
  const isSaved = useRef(false);
  useEffect(
    () => () => {
      if (isSaved.current) void offerNotifications();
    },
    [offerNotifications],
  );

  const { mutate, isPending, error } = useMutation({
    ...savingOf(first.id),
    async mutationFn({ photos, ...values }: Values) {
      const reply = await uploadThen(photos, (urls) => write(values, urls));
      showOutcome(isNew ? published : 'Changes saved', reply);
      isSaved.current = true;
      return reply;
    },
    onError(cause) {
      if (!navigation.isFocused()) showFailure('Not saved, but your draft is kept', cause);
    },
  });
  const save = form.handleSubmit((values) =>
    mutate(values, { onSuccess: (reply) => onSaved(first.id, reply === null) }),
  );

  return {
    form,
    isNew,
    wrongFields: Object.keys(untouched).filter((name) => name in form.formState.errors),
    saving: { isPending, error, progress },
    onSave: () => void save(),
    onDiscard: hasDraft ? () => shelf.discard(draftKey) : undefined,
  };
}

export function useDraftState<Kind extends Draft>(shelf: DraftShelf<Kind>, draftKey: string) {
  const { store } = useAccount().outbox;
  const draftId = useStore(shelf.store, (drafts) => drafts[draftKey]?.id);
  const isQueued = useStore(store, ({ pending }) => pending.some(({ id }) => id === draftId));
  const isUploading = useIsMutating({ ...savingOf(draftId), exact: true }) > 0;
  if (draftId === undefined) return 'none';
  return isQueued || isUploading ? 'saving' : 'unsaved';
}

/**
 * Whether a save of this draft was under way as the screen opened, and still is. Its end takes the
 * draft away, and with it whatever would be typed meanwhile.
 */
export function useIsStillSaving<Kind extends Draft>(shelf: DraftShelf<Kind>, draftKey: string) {
  const isSaving = useDraftState(shelf, draftKey) === 'saving';
  const [wasSaving, setWasSaving] = useState(isSaving);
  if (wasSaving && !isSaving) setWasSaving(false);
  return wasSaving;
}
