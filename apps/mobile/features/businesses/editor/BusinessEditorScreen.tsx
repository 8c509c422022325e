import type { Business } from '@driver-alert/contract';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAccount, useEndpoint } from '../../../runtime';
import { NotLoaded, Screen } from '../../../ui';
import { DraftScreen, StillSavingScreen, useDraftSave, useIsStillSaving } from '../../photos';
import { BusinessFields } from './BusinessFields';
import { useBusinessForm, type BusinessValues } from './useBusinessForm';

function BusinessEditor({ business }: { business: Business | null }) {
  const { businessDraft, outbox } = useAccount();
  const form = useBusinessForm(business);
  const hasDraft = useStore(businessDraft.store, ({ draft }) => draft !== null);

  const save = useDraftSave<BusinessValues>(
    form.getValues('id'),
    business ? 'Changes saved' : 'Your business is on the map',
    ({ id, ...fields }, [photoUrl = null]) => {
      const body = { ...fields, photoUrl };
      return business
        ? outbox.submit('updateBusiness', { params: { id: business.id }, body }, { id })
        : outbox.submit('createBusiness', { body: { id, ...body } }, { id });
    },
  );

  const submit = form.handleSubmit((values) =>
    save.mutate(values, { onSuccess: () => router.dismissTo('/my-business') }),
  );

  return (
    <DraftScreen
      title={business ? 'Edit business' : 'New business'}
      saveLabel={business ? 'Save' : 'Publish'}
      save={save}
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
  const draftId = useStore(useAccount().businessDraft.store, ({ draft }) => draft?.id);
  if (useIsStillSaving(draftId)) return <StillSavingScreen title="My business" />;
  if (query.data) return <BusinessEditor business={query.data.business} />;
  return (
    <Screen title="My business">
      <NotLoaded query={query} />
    </Screen>
  );
}
