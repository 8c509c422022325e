import type { Business } from '@driver-alert/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAccount, useEndpoint } from '../../../runtime';
import { NotLoaded, Screen, showOutcome } from '../../../ui';
import { usePermission } from '../../permissions';
import { DraftScreen, usePhotoUpload } from '../../photos';
import { BusinessFields } from './BusinessFields';
import { useBusinessForm, type BusinessValues } from './useBusinessForm';

function BusinessEditor({ business }: { business: Business | null }) {
  const { businessDraft, outbox } = useAccount();
  const form = useBusinessForm(business);
  const hasDraft = useStore(businessDraft.store, ({ draft }) => draft !== null);
  const notifications = usePermission('notifications');
  const { uploadThen, progress } = usePhotoUpload();

  const save = useMutation({
    mutationFn: ({ id, photos, ...fields }: BusinessValues) =>
      uploadThen(photos, ([photoUrl = null]) => {
        const body = { ...fields, photoUrl };
        return business
          ? outbox.submit('updateBusiness', { params: { id: business.id }, body }, { id })
          : outbox.submit('createBusiness', { body: { id, ...body } }, { id });
      }),
  });

  const submit = form.handleSubmit((values) =>
    save.mutate(values, {
      onSuccess(reply) {
        showOutcome(business ? 'Changes saved' : 'Your business is on the map', reply);
        router.dismissTo('/my-business');
        void notifications.offer();
      },
    }),
  );

  return (
    <DraftScreen
      title={business ? 'Edit business' : 'New business'}
      saveLabel={business ? 'Save' : 'Publish'}
      save={save}
      progress={progress}
      fieldErrors={form.formState.errors}
      onSave={() => void submit()}
      onDiscard={hasDraft ? businessDraft.discard : undefined}
    >
      <BusinessFields form={form} isTracked={business?.trackingOn ?? false} />
    </DraftScreen>
  );
}

export function BusinessEditorScreen() {
  const query = useEndpoint('getMyBusiness', {});
  if (query.data) return <BusinessEditor business={query.data.business} />;
  return (
    <Screen title="My business">
      <NotLoaded query={query} />
    </Screen>
  );
}
