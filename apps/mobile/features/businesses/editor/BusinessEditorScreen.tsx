import type { Business } from '@driver-alert/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { UNLISTED, useAccount, useEndpoint, type BusinessDraft } from '../../../runtime';
import { NotLoaded, Screen } from '../../../ui';
import { DraftScreen, StillSavingScreen, useDraftEditor, useIsStillSaving } from '../../listings';
import { BusinessFields } from './BusinessFields';
import { blankDraft, businessForm, toDraft, type BusinessValues } from './businessForm';

function BusinessEditor({ business }: { business: Business | null }) {
  const { device, drafts, outbox } = useAccount();
  const { form, ...editor } = useDraftEditor<BusinessDraft, BusinessValues>({
    shelf: drafts.businesses,
    draftKey: business?.id ?? UNLISTED,
    untouched: business ? toDraft(business) : blankDraft(device.newId()),
    resolver: zodResolver(businessForm),
    write({ id, ...fields }, [photoUrl = null]) {
      const body = { ...fields, photoUrl };
      return business
        ? outbox.submit('updateBusiness', { params: { id: business.id }, body }, { id })
        : outbox.submit('createBusiness', { body: { id, ...body } }, { id });
    },
    published: 'Your business is on the map',
    onSaved: () => router.dismissTo('/my-business'),
  });
  return (
    <DraftScreen title={business ? 'Edit business' : 'New business'} {...editor}>
      <BusinessFields form={form} isNew={!business} isTracked={business?.trackingOn ?? false} />
    </DraftScreen>
  );
}

export function BusinessEditorScreen() {
  const { drafts } = useAccount();
  const query = useEndpoint('getMyBusiness', {});
  const isStillSaving = useIsStillSaving(drafts.businesses, query.data?.business?.id ?? UNLISTED);
  if (isStillSaving) return <StillSavingScreen title="My business" />;
  if (query.data) return <BusinessEditor business={query.data.business} />;
  return (
    <Screen title="My business">
      <NotLoaded query={query} />
    </Screen>
  );
}
