import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, type DraftPhoto } from '../../runtime';
import { showFailure, showOutcome } from '../../ui';
import { usePermission } from '../permissions';
import { usePhotoUpload } from './usePhotoUpload';

const keyOf = (draftId: string | undefined) => ['saveDraft', draftId];

/** Uploads a draft's photos, then writes it. It goes on, and tells its end, if the user leaves. */
export function useDraftSave<Values extends { photos: DraftPhoto[] }>(
  draftId: string,
  done: string,
  write: (values: Omit<Values, 'photos'>, photoUrls: string[]) => Promise<object | null>,
) {
  const navigation = useNavigation();
  const notifications = usePermission('notifications');
  const { uploadThen, progress } = usePhotoUpload();
  const { mutate, isPending, error } = useMutation({
    mutationKey: keyOf(draftId),
    mutationFn: ({ photos, ...values }: Values) =>
      uploadThen(photos, (urls) => write(values, urls)),
    onSuccess(reply) {
      showOutcome(done, reply);
      void notifications.offer();
    },
    onError(cause) {
      if (!navigation.isFocused()) showFailure('Not saved, but your draft is kept', cause);
    },
  });
  return { mutate, isPending, error, progress };
}

/**
 * Whether a save of this draft was under way as the screen opened, and still is. Its end takes the
 * draft away, and with it whatever would be typed meanwhile.
 */
export function useIsStillSaving(draftId: string | undefined): boolean {
  const { store } = useAccount().outbox;
  const isQueued = useStore(store, ({ pending }) => pending.some(({ id }) => id === draftId));
  const isSaving = useIsMutating({ mutationKey: keyOf(draftId), exact: true }) > 0 || isQueued;
  const [wasSaving, setWasSaving] = useState(isSaving);
  if (wasSaving && !isSaving) setWasSaving(false);
  return wasSaving;
}
