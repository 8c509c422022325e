import type { Business } from '@driver-alert/contract';
import { BUSINESS_KINDS, distanceBetweenM } from '@driver-alert/core';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount, useFormatDistance, useHere, useUser } from '../../runtime';
import { Button, ButtonRow, ListRow, Sheet, SheetRows, SymbolDisc } from '../../ui';
import { useOpenConversation } from '../chats';
import { closeMapSheet } from '../map';
import { showFlagSheet } from '../moderation';
import { useShowRoutes } from '../routes';
import { BusinessPhoto, FactRows, StatusTags } from './BusinessFacts';

function Actions({ business, isOwn }: { business: Business; isOwn: boolean }) {
  const { id: businessId, address } = business;
  const showRoutes = useShowRoutes();
  const { open, isOpening } = useOpenConversation({ businessId });
  return (
    <ButtonRow>
      <Button
        label="Navigate"
        icon={IconNavigation}
        onPress={() => showRoutes({ ...business, businessId, detail: address })}
      />
      {isOwn ? (
        <Button label="Manage" kind="secondary" onPress={() => router.push('/my-business')} />
      ) : (
        <Button
          label="Message"
          icon={IconMessage}
          kind="secondary"
          busy={isOpening}
          onPress={open}
        />
      )}
    </ButtonRow>
  );
}

/** Follows its business as that moves and changes, and closes when it leaves the map. */
export function BusinessSheet({ id }: { id: string }) {
  const { businesses } = useAccount().nearby;
  const business = useStore(businesses, ({ things }) => things.find((each) => each.id === id));
  const isOwn = useUser().id === business?.ownerId;
  const [here, formatDistance] = [useHere(), useFormatDistance()];

  useEffect(() => {
    if (!business) closeMapSheet();
  }, [business]);
  if (!business) return null;

  const kind = BUSINESS_KINDS[business.category];
  return (
    <Sheet
      title={business.name}
      subtitle={`${kind.label} · ${formatDistance(distanceBetweenM(here, business))}`}
      leading={<SymbolDisc symbol={kind} size={48} />}
      footer={<Actions business={business} isOwn={isOwn} />}
      onClose={closeMapSheet}
    >
      <StatusTags business={business} />
      <BusinessPhoto business={business} />
      <SheetRows>
        <FactRows business={business} />
        {!isOwn && (
          <ListRow
            title="Report business"
            icon={IconFlag}
            onPress={() => showFlagSheet({ targetType: 'business', targetId: id })}
          />
        )}
      </SheetRows>
    </Sheet>
  );
}
