import type { Business } from '@driver-alert/contract';
import { bboxAround, BUSINESS_KINDS, distanceBetweenM, type LatLng } from '@driver-alert/core';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useFormatDistance, useHere, useUser } from '../../runtime';
import { Button, ButtonRow, ListRow, Sheet, SheetRows, SymbolDisc, useIsCramped } from '../../ui';
import { useOpenConversation } from '../chats';
import { closeMapSheet, useClosesWhen, useMapFrame } from '../map';
import { showFlagSheet } from '../moderation';
import { useShowRoutes } from '../routes';
import { BusinessPhoto, FactRows, StatusTags } from './BusinessFacts';

/** So close that the marker stays out of a cluster, also in a small phone's strip of map. */
const IN_VIEW_M = 45;
const MAX_SCREEN_SHARE = 0.58;

function Actions({ business, isOwn }: { business: Business; isOwn: boolean }) {
  const { id: businessId, address, name, ownerId, photoUrl } = business;
  const showRoutes = useShowRoutes();
  const { open, isOpening } = useOpenConversation({
    about: { businessId },
    ownerId,
    subject: name,
    photoUrl,
    counterpartName: 'Owner',
  });
  // With no icons the two share a line, also in large type.
  const isCramped = useIsCramped();
  return (
    <ButtonRow>
      <Button
        label="Navigate"
        icon={isCramped ? undefined : IconNavigation}
        onPress={() => showRoutes({ ...business, businessId, detail: address })}
      />
      {isOwn ? (
        <Button label="Manage" kind="secondary" onPress={() => router.push('/my-business')} />
      ) : (
        <Button
          label="Message"
          icon={isCramped ? undefined : IconMessage}
          kind="secondary"
          busy={isOpening}
          onPress={open}
        />
      )}
    </ButtonRow>
  );
}

/** The map shows the business above its sheet, unless a drive needs the camera. */
function useInView({ lat, lng }: Partial<LatLng> = {}) {
  const { trip, preview } = useAccount().drive;
  const isOnTrip = useStore(trip, ({ isOn }) => isOn);
  const isFree = useStore(preview, ({ destination }) => destination === null) && !isOnTrip;
  const frame = useMemo(
    () => (lat === undefined || lng === undefined ? null : bboxAround({ lat, lng }, IN_VIEW_M)),
    [lat, lng],
  );
  useMapFrame(isFree ? frame : null);
}

/** Follows its business as that moves and changes, and closes when it leaves the map. */
export function BusinessSheet({ id }: { id: string }) {
  const { businesses } = useAccount().nearby;
  const business = useStore(businesses, ({ things }) => things.find((each) => each.id === id));
  const isOwn = useUser().id === business?.ownerId;
  const [here, formatDistance] = [useHere(), useFormatDistance()];
  const { width, height } = useWindowDimensions();
  useInView(business);
  useClosesWhen(!business);
  if (!business) return null;

  const kind = BUSINESS_KINDS[business.category];
  return (
    <Sheet
      title={business.name}
      subtitle={`${kind.label} · ${formatDistance(distanceBetweenM(here, business))}`}
      leading={<SymbolDisc symbol={kind} size={48} />}
      footer={<Actions business={business} isOwn={isOwn} />}
      style={height > width && { maxHeight: height * MAX_SCREEN_SHARE }}
      onClose={closeMapSheet}
    >
      <StatusTags business={business} />
      <SheetRows>
        <FactRows business={business} />
      </SheetRows>
      <BusinessPhoto business={business} />
      {!isOwn && (
        <SheetRows>
          <ListRow
            title="Report business"
            icon={IconFlag}
            onPress={() => showFlagSheet({ targetType: 'business', targetId: id })}
          />
        </SheetRows>
      )}
    </Sheet>
  );
}
