import type { Business } from '@driver-alert/contract';
import { BUSINESS_KINDS } from '@driver-alert/core';
import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAccount, useEndpoint, writesTo } from '../../runtime';
import {
  Banner,
  Button,
  Card,
  Column,
  confirm,
  EmptyState,
  ListRow,
  Loaded,
  OutdatedNote,
  Row,
  Screen,
  Section,
  SymbolDisc,
  Text,
} from '../../ui';
import { UnsavedNote } from '../listings';
import { useToldWrite } from '../writes';
import { BusinessPhoto, FactRows, StatusTags } from './BusinessFacts';
import { LiveSwitches } from './LiveSwitches';

const MODERATED = {
  hidden: 'A moderator has hidden your business. See your inbox.',
  removed: 'A moderator has removed your business. See your inbox.',
};

const openEditor = () => router.push('/my-business/edit');

function NoBusiness() {
  const isWaiting = useStore(
    useAccount().outbox.store,
    ({ pending }) => writesTo('createBusiness', pending).length > 0,
  );
  if (isWaiting) {
    return (
      <EmptyState
        icon={IconCloudUpload}
        title="Waiting for a connection"
        message="Your business goes on the map once you're connected."
      />
    );
  }
  return (
    <EmptyState
      icon={IconBuildingStore}
      title="Put your business on the map"
      message="It's free. Drivers see when you are open and serving, and a food truck shows wherever it goes."
    >
      <Button label="List your business" onPress={openEditor} />
    </EmptyState>
  );
}

function DeleteRow({ business: { id, name } }: { business: Business }) {
  const remove = useToldWrite('deleteBusiness');
  async function askAndDelete() {
    const question = {
      title: `Delete ${name}?`,
      message: 'It leaves the map, and its conversations close.',
      confirmLabel: 'Delete',
      danger: true,
    };
    if (await confirm(question)) await remove.send({ params: { id } }, 'Your business is deleted');
  }
  return (
    <ListRow title="Delete business" icon={IconTrash} danger onPress={() => void askAndDelete()} />
  );
}

function Overview({ business }: { business: Business }) {
  const { name, category, isMobile, state } = business;
  const { drafts } = useAccount();
  const kind = BUSINESS_KINDS[category];
  return (
    <>
      {state !== 'active' && <Banner text={MODERATED[state]} icon={IconEyeOff} tone="warning" />}
      <UnsavedNote shelf={drafts.businesses} listingId={business.id} />
      <Card>
        <Row gap="md">
          <SymbolDisc symbol={kind} size={48} />
          <Column grow>
            <Text variant="title" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="detail" color="muted">
              {kind.label} · {isMobile ? 'Mobile' : 'Fixed'}
            </Text>
          </Column>
        </Row>
        <StatusTags business={business} />
      </Card>
      {state !== 'removed' && <LiveSwitches business={business} />}
      <Section>
        <FactRows business={business} />
      </Section>
      <BusinessPhoto business={business} />
      <Section>
        <DeleteRow business={business} />
      </Section>
    </>
  );
}

export function MyBusinessScreen() {
  const query = useEndpoint('getMyBusiness', {});
  const { state = 'removed' } = query.data?.business ?? {};
  return (
    <Screen
      title="My business"
      actions={state !== 'removed' && <Button label="Edit" kind="plain" onPress={openEditor} />}
    >
      {query.data && <OutdatedNote query={query} />}
      <Loaded query={query}>
        {({ business }) => (business ? <Overview business={business} /> : <NoBusiness />)}
      </Loaded>
    </Screen>
  );
}
